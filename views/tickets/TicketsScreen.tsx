import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, Screen, SegmentedControl, spacing } from "@/components";
import { HistoryList } from "@/views/checkIn/HistoryList";
import { UpcomingTicketList } from "./UpcomingTicketList";

export const TicketsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<"upcoming" | "history">("upcoming");

  return (
    <Screen kind="tab" title={t("tickets.title")}>
      <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SegmentedControl
          value={segment}
          onChange={setSegment}
          segments={[
            { value: "upcoming", title: t("tickets.upcoming") },
            { value: "history", title: t("tickets.history") },
          ]}
        />
      </Column>
      {segment === "upcoming" ? <UpcomingTicketList /> : <HistoryList />}
    </Screen>
  );
};
