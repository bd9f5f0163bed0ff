import * as Haptics from "expo-haptics";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useEvent } from "@/api/events";
import type { Event, TeamMember } from "@/api/schema";
import { useRegisterTeam, useTeamRosters } from "@/api/teamRegistrations";
import { NotFoundState, QueryView, Screen, showErrorToast } from "@/components";
import { RegistrationSummary } from "./RegistrationSummary";
import { RosterSelection } from "./RosterSelection";

interface TeamRegisterScreenProps {
  teamId: string;
  eventId: string;
  /** The screen that Done returns to. Defaults to Event Detail. */
  origin?: "team";
}

export const TeamRegisterScreen = ({
  teamId,
  eventId,
  origin,
}: TeamRegisterScreenProps): ReactElement => {
  const { t } = useTranslation();
  const eventQuery = useEvent(eventId);
  const rostersQuery = useTeamRosters(eventId);
  const registerTeam = useRegisterTeam(eventId);
  const [submittedMembers, setSubmittedMembers] = useState<TeamMember[]>([]);
  const roster = rostersQuery.data?.find(({ team }) => team.id === teamId);

  const refetch = (): Promise<unknown> =>
    Promise.all([eventQuery.refetch(), rostersQuery.refetch()]);

  const handleSubmit = (members: TeamMember[]): void => {
    setSubmittedMembers(members);
    registerTeam.mutate(
      { teamId, memberIds: members.map(({ id }) => id) },
      {
        onSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
        onError: showErrorToast,
      },
    );
  };

  const renderStep = (event: Event): ReactElement => {
    if (registerTeam.data) {
      return (
        <RegistrationSummary
          event={event}
          members={submittedMembers}
          result={registerTeam.data}
          onDone={() =>
            router.dismissTo(origin === "team" ? `/teams/${teamId}` : `/events/${eventId}`)
          }
        />
      );
    }
    if (!roster && rostersQuery.isSuccess && !rostersQuery.isFetching) {
      return <NotFoundState />;
    }
    return (
      <RosterSelection
        event={event}
        membersQuery={{ ...rostersQuery, data: roster?.members, refetch }}
        isBusy={registerTeam.isPending}
        onSubmit={handleSubmit}
      />
    );
  };

  return (
    <Screen title={t("team.register.title")} subtitle={roster?.team.name}>
      <QueryView query={eventQuery}>{renderStep}</QueryView>
    </Screen>
  );
};
