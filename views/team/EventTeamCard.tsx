import { router } from "expo-router";
import TicketPlus from "lucide-react-native/icons/ticket-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event, TeamRoster } from "@/api/schema";
import { useTeamRosters } from "@/api/teamRegistrations";
import { IconCircle, ListGroup, ListRow, Section } from "@/components";
import { isRegistrationOpen } from "@/models/registration";
import { canRegisterMember } from "@/models/teamRoster";
import { useNow } from "@/utils/useNow";
import { MEMBER_PREVIEW_COUNT } from "./MembersSection";
import { describeRoster } from "./RegisterSheet";
import { RosterRow } from "./RosterRow";
import { TeamLogo } from "./TeamLogo";

const RosterCard = ({
  event,
  roster,
}: {
  event: Event;
  roster: TeamRoster;
}): ReactElement | null => {
  const { t } = useTranslation();
  const isOpen = isRegistrationOpen(event, useNow());
  const { team, members } = roster;
  const canRegisterMore = isOpen && members.some(canRegisterMember);
  const openRoster = (): void => router.navigate(`/teams/${team.id}/register/${event.id}`);

  if (members.every((member) => !member.registration)) {
    // Until the captain is registered, the RegisterButton offers the team.
    const isCaptainRegistered = event.myStatus !== undefined && event.myStatus !== "cancelled";
    return isCaptainRegistered && canRegisterMore ? (
      <ListGroup>
        <ListRow
          leading={<TeamLogo team={team} />}
          title={t("team.register.registerTeam", { name: team.name })}
          subtitle={describeRoster(roster, t)}
          onPress={openRoster}
        />
      </ListGroup>
    ) : null;
  }
  return (
    <Section title={team.name} caption={t("team.memberCount", { count: members.length })}>
      <ListGroup>
        {members.slice(0, MEMBER_PREVIEW_COUNT).map((member) => (
          <RosterRow key={member.id} member={member} />
        ))}
        {members.length > MEMBER_PREVIEW_COUNT && (
          <ListRow
            leading={<IconCircle icon={UsersRound} />}
            title={t("team.members.seeAll")}
            onPress={openRoster}
          />
        )}
        {canRegisterMore && (
          <ListRow
            leading={<IconCircle icon={TicketPlus} />}
            title={t("team.register.registerMore")}
            onPress={openRoster}
          />
        )}
      </ListGroup>
    </Section>
  );
};

/** Shows a captain the status of every member of their teams at `event`. */
export const EventTeamCard = ({ event }: { event: Event }): ReactElement[] => {
  const { data: rosters = [] } = useTeamRosters(event.id);

  return rosters.map((roster) => <RosterCard key={roster.team.id} event={event} roster={roster} />);
};
