import { router } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Team, TeamMember } from "@/api/schema";
import { IconCircle, ListGroup, ListRow, Section, Text } from "@/components";
import { AddByEmailButton } from "./AddByEmailButton";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";

/** How many members a screen shows before it links to the whole list. */
export const MEMBER_PREVIEW_COUNT = 8;

export const MembersSection = ({ team }: { team: Team }): ReactElement => {
  const { t } = useTranslation();
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const isCaptain = team.viewerRole === "captain";
  const hiddenCount = team.memberCount - team.members.length;

  return (
    <Section
      title={t("team.members.title")}
      action={isCaptain && <AddByEmailButton teamId={team.id} />}
    >
      <ListGroup>
        {team.members.slice(0, MEMBER_PREVIEW_COUNT).map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onSelect={isCaptain ? setSelectedMember : undefined}
          />
        ))}
        {(isCaptain || team.members.length > MEMBER_PREVIEW_COUNT) && (
          <ListRow
            leading={<IconCircle icon={UsersRound} />}
            title={t(isCaptain ? "team.members.withRequests" : "team.members.seeAll")}
            onPress={() => router.navigate(`/teams/${team.id}/members`)}
          />
        )}
        {hiddenCount > 0 && (
          <ListRow
            leading={<IconCircle icon={UsersRound} color="textSecondary" />}
            title={t("team.members.hiddenCount", { count: hiddenCount })}
            subtitle={t("team.members.hiddenHint")}
          />
        )}
      </ListGroup>
      {isCaptain && team.memberCount === 1 && (
        <Text variant="caption">{t("team.members.emptyHint")}</Text>
      )}
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Section>
  );
};
