import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEvent } from "@/api/events";
import { type IncidentScope, useIncidents } from "@/api/incidents";
import { useTeam } from "@/api/teams";
import { Button, EmptyState, QueryList, Screen, ScreenFooter } from "@/components";
import { IncidentRow } from "./IncidentRow";
import { getIncidentListPath } from "./incidentPath";

interface IncidentListProps {
  scope: IncidentScope;
  subtitle?: string;
}

const IncidentList = ({ scope, subtitle }: IncidentListProps): ReactElement => {
  const { t } = useTranslation();
  const incidentsQuery = useIncidents(scope);
  const owner = "teamId" in scope ? "team" : "organizer";
  const reportAction = {
    title: t("incident.report"),
    onPress: () => router.navigate(`${getIncidentListPath(scope)}/new`),
  };

  return (
    <Screen title={t(`incident.${owner}.title`)} subtitle={subtitle}>
      <QueryList
        query={incidentsQuery}
        getGroupKey={({ id }) => id}
        renderItem={(incident) => <IncidentRow incident={incident} scope={scope} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t("incident.emptyTitle")}
            message={t(`incident.${owner}.emptyMessage`)}
            action={reportAction}
          />
        }
      />
      {Boolean(incidentsQuery.data?.length) && (
        <ScreenFooter>
          <Button flex icon={Plus} {...reportAction} />
        </ScreenFooter>
      )}
    </Screen>
  );
};

export const TeamIncidentsScreen = ({ teamId }: { teamId: string }): ReactElement => (
  <IncidentList scope={{ teamId }} subtitle={useTeam(teamId).data?.name} />
);

export const IncidentLogScreen = ({ eventId }: { eventId: string }): ReactElement => (
  <IncidentList scope={{ eventId }} subtitle={useEvent(eventId).data?.title} />
);
