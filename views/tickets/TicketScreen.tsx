import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import ScrollText from "lucide-react-native/icons/scroll-text";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlayerRegistration } from "@/api/schema";
import { useMyRegistrations } from "@/api/tickets";
import {
  ErrorState,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  NotFoundState,
  type QueryState,
  Row,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
  StaleDataNotice,
  Text,
} from "@/components";
import { useEventSharing } from "@/views/eventDetail/useEventSharing";
import { TicketCard } from "./TicketCard";

interface TicketProps {
  registration: PlayerRegistration;
  query: QueryState<unknown>;
}

const Ticket = ({ registration, query }: TicketProps): ReactElement => {
  const { t } = useTranslation();
  const { addToCalendar } = useEventSharing(registration.event);

  return (
    <Screen
      kind="modal"
      title={t("tickets.ticket")}
      actions={
        registration.event.status === "published" && (
          <IconButton
            icon={CalendarPlus}
            label={t("eventDetail.addToCalendar")}
            onPress={addToCalendar}
          />
        )
      }
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <TicketCard registration={registration} />
        {/* Below the ticket, a failed refetch cannot move the QR code during a scan. */}
        {query.error ? (
          <StaleDataNotice query={query} />
        ) : (
          <Row gap="sm" justify="center">
            <Icon icon={WifiOff} color="textSecondary" size={15} />
            <Text variant="caption">{t("tickets.worksOffline")}</Text>
          </Row>
        )}
        <ListGroup>
          <ListRow
            icon={ScrollText}
            title={t("tickets.scheduleAndRules")}
            onPress={() => router.navigate(`/events/${registration.eventId}`)}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
};

export const TicketScreen = ({ registrationId }: { registrationId: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useMyRegistrations();
  const registration = query.data?.find(({ id }) => id === registrationId);

  if (registration) {
    return <Ticket registration={registration} query={query} />;
  }
  const stateAfterSync = query.error ? <ErrorState query={query} /> : <NotFoundState />;
  return (
    <Screen kind="modal" title={t("tickets.ticket")}>
      <ScreenScrollView>
        {query.isSyncing ? (
          <Skeleton>
            <SkeletonBlock height={128} />
            <SkeletonBlock height={360} />
          </Skeleton>
        ) : (
          stateAfterSync
        )}
      </ScreenScrollView>
    </Screen>
  );
};
