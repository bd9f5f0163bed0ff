import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Crown from "lucide-react-native/icons/crown";
import Mail from "lucide-react-native/icons/mail";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TeamSummary } from "@/api/schema";
import { Badge, ListRow, Row, spacing } from "@/components";
import { TeamLogo } from "./TeamLogo";

export const TEAM_ROW_LOGO_SIZE = 56;

const roleAppearances = {
  captain: { color: "accent", icon: Crown },
  member: { color: "success", icon: Check },
  invitee: { color: "info", icon: Mail },
  requester: { color: "warning", icon: Clock },
} as const;

export const RoleBadge = ({ role }: { role: keyof typeof roleAppearances }): ReactElement => {
  const { t } = useTranslation();

  return <Badge {...roleAppearances[role]} title={t(`team.roles.${role}`)} />;
};

export const TeamRow = ({ team }: { team: TeamSummary }): ReactElement => {
  const { t } = useTranslation();
  const memberCount = t("team.memberCount", { count: team.memberCount });

  return (
    <ListRow
      leading={<TeamLogo team={team} size={TEAM_ROW_LOGO_SIZE} />}
      title={team.name}
      subtitle={
        team.viewerRole === "captain" ? memberCount : `${memberCount} · ${team.captainName}`
      }
      onPress={() => router.navigate(`/teams/${team.id}`)}
    >
      {team.viewerRole !== "none" && (
        <Row wrap gap="xs" style={{ marginTop: spacing.xs }}>
          <RoleBadge role={team.viewerRole} />
          {team.joinRequestCount > 0 && (
            <Badge
              color="warning"
              icon={UserPlus}
              title={t("team.requests.count", { count: team.joinRequestCount })}
            />
          )}
        </Row>
      )}
    </ListRow>
  );
};
