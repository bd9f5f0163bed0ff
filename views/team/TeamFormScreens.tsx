import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTeam } from "@/api/teams";
import { NotFoundState, QueryView, Screen, hideUntilRefetched } from "@/components";
import { CaptaincySection } from "./CaptaincySection";
import { TeamForm } from "./TeamForm";

export const NewTeamScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("team.form.newTitle")}>
      <TeamForm />
    </Screen>
  );
};

export const EditTeamScreen = ({ teamId }: { teamId: string }): ReactElement => {
  const { t } = useTranslation();
  const teamQuery = hideUntilRefetched(useTeam(teamId));

  return (
    <Screen title={t("team.form.editTitle")}>
      <QueryView query={teamQuery}>
        {(team) =>
          team.viewerRole === "captain" ? (
            <TeamForm team={team}>
              <CaptaincySection team={team} />
            </TeamForm>
          ) : (
            <NotFoundState />
          )
        }
      </QueryView>
    </Screen>
  );
};
