import { router } from "expo-router";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Pencil from "lucide-react-native/icons/pencil";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEvent } from "@/api/events";
import type { Event } from "@/api/schema";
import {
  Button,
  NotFoundState,
  Pressable,
  QueryView,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StaleDataNotice,
  radii,
} from "@/components";
import { hasErrorCode } from "@/models/errors";
import { downloadedEventStore } from "@/stores/attendeeLists";
import { useFormatter } from "@/utils/formatter";
import { EventBanner } from "@/views/event/EventBanner";
import { EventStatusNotice } from "@/views/event/EventStatusNotice";
import { EventRemovalActions } from "./EventRemovalActions";
import { EventQuickActions, EventToolList } from "./EventTools";

const ScannerButton = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Button
      flex
      icon={ScanLine}
      title={t("organize.scanner")}
      onPress={() => router.navigate(`/events/${eventId}/scanner`)}
    />
  );
};

const PrimaryAction = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();

  if (event.status === "draft") {
    return (
      <Button
        flex
        icon={Pencil}
        title={t("organize.editAndPublish")}
        onPress={() => router.navigate(`/events/${event.id}/edit`)}
      />
    );
  }
  if (event.status === "published") {
    return <ScannerButton eventId={event.id} />;
  }
  return (
    <Button
      flex
      icon={CopyPlus}
      title={t("organize.duplicateToDate")}
      onPress={() => router.navigate(`/events/${event.id}/duplicate`)}
    />
  );
};

export const ManageEventScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate, formatTimeRange } = useFormatter();
  const eventQuery = useEvent(eventId);
  const canScanOffline = downloadedEventStore.useStore(
    ({ records }) => records.get(eventId)?.status === "published",
  );

  const isDeleted = hasErrorCode(eventQuery.error, "not_found");

  if (isDeleted || (eventQuery.data && eventQuery.data.viewerRole !== "organizer")) {
    return (
      <Screen title={t("organize.manageEvent")}>
        <NotFoundState />
      </Screen>
    );
  }

  return (
    <Screen title={t("organize.manageEvent")}>
      <QueryView query={eventQuery}>
        {(event) => (
          <>
            <ScreenScrollView onRefresh={eventQuery.refetch}>
              <StaleDataNotice query={eventQuery} />
              <Pressable
                onPress={() => router.navigate(`/events/${eventId}`)}
                style={{ overflow: "hidden", borderRadius: radii.group }}
              >
                <EventBanner
                  event={event}
                  overline={`${formatLongDate(event.arrivalAt)} · ${formatTimeRange(event.arrivalAt, event.endAt)}`}
                />
              </Pressable>
              <EventStatusNotice event={event} />
              {event.status === "published" && <EventQuickActions event={event} />}
              {event.status !== "draft" && <EventToolList event={event} />}
              <EventRemovalActions event={event} />
            </ScreenScrollView>
            <ScreenFooter>
              <PrimaryAction event={event} />
            </ScreenFooter>
          </>
        )}
      </QueryView>
      {!eventQuery.data && canScanOffline && (
        <ScreenFooter>
          <ScannerButton eventId={eventId} />
        </ScreenFooter>
      )}
    </Screen>
  );
};
