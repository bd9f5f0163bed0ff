import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconCircle, ListGroup, ListRow, Section, Text } from "@/components";
import { downloadedEventStore } from "@/stores/attendeeLists";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";

/** Links to the scanner of each event whose attendee list is on this phone. It uses no query. */
export const DownloadedEventList = (): ReactElement | null => {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormatter();
  const now = useNow();
  const events = [...downloadedEventStore.useStore().records.values()]
    .filter(({ status }) => status !== "cancelled")
    .sort((first, second) => Date.parse(first.arrivalAt) - Date.parse(second.arrivalAt));

  if (events.length === 0) {
    return null;
  }
  return (
    <Section title={t("checkIn.scanner.readyOffline")}>
      <ListGroup>
        {events.map((event) => (
          <ListRow
            key={event.id}
            leading={<IconCircle icon={ScanLine} />}
            title={event.title}
            subtitle={formatDateTime(event.arrivalAt)}
            onPress={() => router.navigate(`/events/${event.id}/scanner`)}
          >
            <Text variant="caption">
              {t("checkIn.scanner.listAge", { age: formatAge(event.downloadedAt, now) })}
            </Text>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
};
