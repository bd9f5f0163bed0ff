import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCheckInHistory } from "@/api/checkIns";
import type { CheckInHistoryEntry, CheckInTotals } from "@/api/schema";
import {
  Button,
  Card,
  Column,
  EmptyState,
  ListRow,
  QueryList,
  Row,
  SectionHeader,
  Sheet,
  Text,
  spacing,
} from "@/components";
import { selectSummaryReading } from "@/models/chrono";
import { useFormatter } from "@/utils/formatter";
import { OverLimitBadge } from "./CheckInBadges";
import { ReadingList } from "./ReadingList";
import { formatMeasurement } from "./checkInText";

const Total = ({ value, label }: { value: string | number; label: string }): ReactElement => (
  <Column accessible align="center" style={{ flexGrow: 1 }}>
    <Text variant="cardTitle">{value}</Text>
    <Text variant="caption">{label}</Text>
  </Column>
);

const HistoryTotals = ({ totals }: { totals: CheckInTotals }): ReactElement | null => {
  const { t } = useTranslation();
  const { checkInCount, fieldCount, mostFrequentRole } = totals;

  if (!mostFrequentRole) {
    return null;
  }
  return (
    <Card>
      <Row wrap gap="sm">
        <Total value={checkInCount} label={t("checkIn.history.games", { count: checkInCount })} />
        <Total value={fieldCount} label={t("checkIn.history.fields", { count: fieldCount })} />
        <Total
          value={t(`event.weaponCategories.${mostFrequentRole}`)}
          label={t("checkIn.history.usualRole")}
        />
      </Row>
    </Card>
  );
};

interface HistoryRowProps {
  entry: CheckInHistoryEntry;
  onPress: () => void;
}

const HistoryRow = ({ entry, onPress }: HistoryRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();

  return (
    <ListRow
      leading={
        <Column align="center" style={{ minWidth: 34 }}>
          <Text variant="caption">{formatPattern(entry.scannedAt, "ddd")}</Text>
          <Text variant="cardTitle">{formatPattern(entry.scannedAt, "D")}</Text>
        </Column>
      }
      title={entry.eventTitle}
      subtitle={entry.fieldName}
      edgeColor={entry.isOverLimit ? "warning" : "info"}
      onPress={onPress}
    >
      <Text variant="caption" color="text">
        {formatMeasurement(t, selectSummaryReading(entry.readings) ?? entry)}
      </Text>
      {entry.isOverLimit && (
        <Row style={{ marginTop: spacing.xs }}>
          <OverLimitBadge />
        </Row>
      )}
    </ListRow>
  );
};

interface HistorySheetProps {
  entry: CheckInHistoryEntry;
  onClose: () => void;
}

const HistorySheet = ({ entry, onClose }: HistorySheetProps): ReactElement => {
  const { t } = useTranslation();

  const openEvent = (): void => {
    onClose();
    router.navigate(`/events/${entry.eventId}`);
  };

  return (
    <Sheet title={entry.eventTitle} caption={entry.fieldName} onClose={onClose}>
      <ReadingList readings={entry.readings} />
      {!entry.isEventArchived && (
        <Button variant="secondary" title={t("checkIn.history.openEvent")} onPress={openEvent} />
      )}
    </Sheet>
  );
};

/** The player's check-ins by month, under their totals. */
export const HistoryList = (): ReactElement => {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const historyQuery = useCheckInHistory();
  const [selectedEntry, setSelectedEntry] = useState<CheckInHistoryEntry | null>(null);
  const { entries, totals } = historyQuery.data ?? {};

  const formatMonth = ({ scannedAt }: CheckInHistoryEntry): string =>
    formatPattern(scannedAt, "MMMM YYYY");

  return (
    <>
      <QueryList
        query={{ ...historyQuery, data: entries }}
        header={totals && <HistoryTotals totals={totals} />}
        getGroupKey={formatMonth}
        renderGroupHeader={(entry) => <SectionHeader title={formatMonth(entry)} />}
        renderItem={(entry) => <HistoryRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
        emptyState={
          <EmptyState
            icon={Gauge}
            title={t("checkIn.history.empty")}
            message={t("checkIn.history.emptyHint")}
            action={{ title: t("common.errors.browseGames"), onPress: () => router.navigate("/") }}
          />
        }
      />
      {selectedEntry && (
        <HistorySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
};
