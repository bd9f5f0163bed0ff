import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TeamSummary } from "@/api/schema";
import { useMyTeams } from "@/api/teams";
import {
  Column,
  EmptyState,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryList,
  Row,
  Screen,
  SectionHeader,
  spacing,
} from "@/components";
import { InvitationButtons } from "./MembershipActions";
import { TEAM_ROW_LOGO_SIZE, TeamRow } from "./TeamRow";

const GROUPS = ["invitee", "member", "requester"] as const;

const getGroup = ({ viewerRole }: TeamSummary): (typeof GROUPS)[number] =>
  viewerRole === "invitee" || viewerRole === "requester" ? viewerRole : "member";

const sortByGroup = (teams: TeamSummary[]): TeamSummary[] =>
  GROUPS.flatMap((group) => teams.filter((team) => getGroup(team) === group));

const openNewTeam = (): void => router.navigate("/teams/new");
const openSearch = (): void => router.navigate("/teams/search");

const renderTeam = (team: TeamSummary): ReactElement => (
  <>
    <TeamRow team={team} />
    {team.viewerRole === "invitee" && (
      <Row gap="sm" style={{ paddingHorizontal: 14, paddingBottom: spacing.md }}>
        <InvitationButtons key={team.id} team={team} declineVariant="raised" />
      </Row>
    )}
  </>
);

export const TeamsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const teamsQuery = useMyTeams();

  return (
    <Screen
      kind="tab"
      title={t("common.tabs.teams")}
      actions={
        <>
          <IconButton icon={Search} label={t("team.search.title")} onPress={openSearch} />
          <IconButton
            variant="primary"
            icon={Plus}
            label={t("team.form.newTitle")}
            onPress={openNewTeam}
          />
        </>
      }
    >
      <QueryList
        query={{ ...teamsQuery, data: teamsQuery.data && sortByGroup(teamsQuery.data) }}
        getGroupKey={getGroup}
        renderGroupHeader={(team) => <SectionHeader title={t(`team.groups.${getGroup(team)}`)} />}
        renderItem={renderTeam}
        skeleton={<ListSkeleton rowCount={3} imageSize={TEAM_ROW_LOGO_SIZE} />}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t("team.emptyTitle")}
            message={t("team.emptyMessage")}
            action={{ title: t("team.create"), onPress: openNewTeam }}
          />
        }
        footer={
          teamsQuery.data && (
            <Column style={{ marginTop: spacing.lg }}>
              <ListGroup>
                <ListRow
                  leading={<IconCircle icon={Search} />}
                  title={t("team.search.prompt")}
                  subtitle={t("team.search.promptHint")}
                  onPress={openSearch}
                />
              </ListGroup>
            </Column>
          )
        }
      />
    </Screen>
  );
};
