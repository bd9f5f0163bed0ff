import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TeamMember } from "@/api/schema";
import { useTeam } from "@/api/teams";
import { Column, QueryList, Screen, SectionHeader, spacing } from "@/components";
import { AddByEmailButton } from "./AddByEmailButton";
import { JoinRequestsSection } from "./JoinRequestsSection";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";

export const MembersScreen = ({ teamId }: { teamId: string }): ReactElement => {
  const { t } = useTranslation();
  const teamQuery = useTeam(teamId);
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const team = teamQuery.data;
  const isCaptain = team?.viewerRole === "captain";

  return (
    <Screen
      title={t(isCaptain ? "team.members.withRequests" : "team.members.title")}
      subtitle={team?.name}
    >
      <QueryList
        query={{ ...teamQuery, data: team?.members }}
        header={
          team && (
            <Column gap="sm" style={{ marginBottom: -spacing.sm }}>
              <JoinRequestsSection requests={team.joinRequests} />
              <SectionHeader
                title={t("team.memberCount", { count: team.memberCount })}
                action={isCaptain && <AddByEmailButton teamId={teamId} />}
              />
            </Column>
          )
        }
        renderItem={(member) => (
          <MemberRow member={member} onSelect={isCaptain ? setSelectedMember : undefined} />
        )}
        emptyState={null}
      />
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
};
