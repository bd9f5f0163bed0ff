import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import TicketPlus from "lucide-react-native/icons/ticket-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Team } from "@/api/schema";
import { invalidateTeams, useTeam } from "@/api/teams";
import {
  Button,
  Card,
  IconButton,
  ListSkeleton,
  Notice,
  QueryView,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  SkeletonBlock,
  StaleDataNotice,
  Text,
} from "@/components";
import { JoinRequestsSection } from "./JoinRequestsSection";
import { MEMBER_PREVIEW_COUNT, MembersSection } from "./MembersSection";
import { LeaveTeamRow, MembershipFooter } from "./MembershipActions";
import { TeamHeading } from "./TeamHeading";
import { UpcomingEventsSection } from "./UpcomingEventsSection";

const skeleton = (
  <>
    <Row gap="lg">
      <SkeletonBlock width={76} height={76} />
      <SkeletonBlock width="50%" height={28} />
    </Row>
    <ListSkeleton />
  </>
);

const AboutSection = ({ team }: { team: Team }): ReactElement | null => {
  const { t } = useTranslation();

  return team.description === "" ? null : (
    <Section title={t("team.about")}>
      <Card>
        <Text selectable>{team.description}</Text>
      </Card>
    </Section>
  );
};

const CaptainSections = ({ team }: { team: Team }): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <Row wrap gap="md">
        <Button
          flex
          icon={TicketPlus}
          title={t("team.register.title")}
          onPress={() => router.navigate(`/teams/${team.id}/register`)}
        />
        <Button
          flex
          variant="secondary"
          icon={Lock}
          title={t("incident.team.title")}
          onPress={() => router.navigate(`/teams/${team.id}/incidents`)}
        />
      </Row>
      <JoinRequestsSection requests={team.joinRequests.slice(0, MEMBER_PREVIEW_COUNT)} />
      <UpcomingEventsSection teamId={team.id} />
      <MembersSection team={team} />
      <AboutSection team={team} />
    </>
  );
};

const PlayerSections = ({ team }: { team: Team }): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      {team.viewerRole === "invitee" && (
        <Notice
          icon={Mail}
          color="info"
          title={t("team.accept.notice")}
          message={t("team.accept.noticeHint")}
        />
      )}
      {team.viewerRole === "requester" && (
        <Notice
          icon={Clock}
          color="warning"
          title={t("team.join.notice")}
          message={t("team.join.noticeHint")}
        />
      )}
      <AboutSection team={team} />
      <MembersSection team={team} />
      {team.viewerRole === "member" && <LeaveTeamRow team={team} />}
    </>
  );
};

export const TeamDetailScreen = ({ teamId }: { teamId: string }): ReactElement => {
  const { t } = useTranslation();
  const teamQuery = useTeam(teamId);

  return (
    <Screen
      actions={
        teamQuery.data?.viewerRole === "captain" && (
          <IconButton
            icon={Pencil}
            label={t("team.form.editTitle")}
            onPress={() => router.navigate(`/teams/${teamId}/edit`)}
          />
        )
      }
    >
      <QueryView query={teamQuery} skeleton={skeleton}>
        {(team) => (
          <>
            <ScreenScrollView onRefresh={invalidateTeams}>
              <StaleDataNotice query={teamQuery} />
              <TeamHeading team={team} />
              {team.viewerRole === "captain" ? (
                <CaptainSections team={team} />
              ) : (
                <PlayerSections team={team} />
              )}
            </ScreenScrollView>
            <MembershipFooter team={team} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
