import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlayerRegistration } from "@/api/schema";
import { useMyRegistrations } from "@/api/tickets";
import { EmptyState, QueryList, Text, spacing } from "@/components";
import { type TicketValidity, findNextTicket, getTicketValidity } from "@/models/registration";
import { useNow } from "@/utils/useNow";
import { NotificationPermissionCard } from "@/views/notifications/NotificationPermissionCard";
import { NextTicketCard } from "./NextTicketCard";
import { TicketRow } from "./TicketRow";

const GROUPS = ["going", "waiting", "notGoing", "finished"] as const;
type Group = (typeof GROUPS)[number];

const groupsByValidity: Record<TicketValidity, Group> = {
  valid: "going",
  pending: "waiting",
  rejected: "notGoing",
  cancelled: "notGoing",
  event_cancelled: "notGoing",
  event_finished: "finished",
};

export const UpcomingTicketList = (): ReactElement => {
  const { t } = useTranslation();
  const query = useMyRegistrations();
  const now = useNow();

  const getGroup = (registration: PlayerRegistration): Group =>
    groupsByValidity[getTicketValidity(registration, now)];
  const nextTicket = findNextTicket(query.data, now);
  const otherRegistrations = query.data
    ?.filter((registration) => registration !== nextTicket)
    .sort((first, second) => GROUPS.indexOf(getGroup(first)) - GROUPS.indexOf(getGroup(second)));

  return (
    <QueryList
      query={{ ...query, data: otherRegistrations }}
      header={nextTicket && <NextTicketCard registration={nextTicket} now={now} />}
      getGroupKey={getGroup}
      renderGroupHeader={(registration) => (
        <Text variant="rowTitle" role="heading" style={{ paddingVertical: spacing.sm }}>
          {t(`tickets.groups.${getGroup(registration)}`)}
        </Text>
      )}
      renderItem={(registration) => <TicketRow registration={registration} now={now} />}
      footer={nextTicket && <NotificationPermissionCard />}
      emptyState={
        nextTicket ? null : (
          <EmptyState
            icon={Ticket}
            title={t("tickets.empty")}
            message={t("tickets.emptyHint")}
            action={{ title: t("common.errors.browseGames"), onPress: () => router.navigate("/") }}
          />
        )
      }
    />
  );
};
