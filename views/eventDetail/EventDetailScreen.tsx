import Share from "lucide-react-native/icons/share";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidateResources } from "@/api/queryClient";
import type { Event } from "@/api/schema";
import { useEventWithOfflineCopy } from "@/api/tickets";
import {
  CoverScreen,
  IconButton,
  ListSkeleton,
  type QueryState,
  ErrorState,
  Screen,
  ScreenScrollView,
  SkeletonBlock,
  StaleDataNotice,
} from "@/components";
import { useFormatter } from "@/utils/formatter";
import { RegistrationFooter } from "@/views/registration/RegistrationFooter";
import { EventCoverHeader } from "./EventCoverHeader";
import { EventSections } from "./EventSections";
import { useEventSharing } from "./useEventSharing";

interface EventDetailProps {
  event: Event;
  query: QueryState<Event>;
}

const EventDetail = ({ event, query }: EventDetailProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { shareEvent } = useEventSharing(event);

  const handleRefresh = (): Promise<unknown> => {
    void invalidateResources("weather", "teams");
    return query.refetch();
  };

  const renderShareButton = (variant: "cover" | "secondary"): ReactElement | null =>
    event.status === "draft" ? null : (
      <IconButton variant={variant} icon={Share} label={t("common.share")} onPress={shareEvent} />
    );

  return (
    <CoverScreen
      isCoverDark
      title={event.title}
      subtitle={formatLongDate(event.arrivalAt)}
      actions={renderShareButton("secondary")}
      footer={<RegistrationFooter event={event} />}
      onRefresh={handleRefresh}
    >
      <EventCoverHeader event={event} action={renderShareButton("cover")} />
      <StaleDataNotice query={query} />
      <EventSections event={event} />
    </CoverScreen>
  );
};

export const EventDetailScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const query = useEventWithOfflineCopy(eventId);

  if (query.data) {
    return <EventDetail event={query.data} query={query} />;
  }
  return (
    <Screen>
      <ScreenScrollView>
        {query.error ? (
          <ErrorState query={query} />
        ) : (
          <>
            <SkeletonBlock height={140} />
            <ListSkeleton rowCount={6} imageSize={30} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
