import Crown from "lucide-react-native/icons/crown";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Team, TeamMember } from "@/api/schema";
import { useDeleteTeam } from "@/api/teams";
import { ListGroup, ListRow, MutationSheet, Section, Sheet, Text } from "@/components";
import { useDismissTo } from "@/utils/useDismissTo";
import { TransferSheet } from "./MemberSheet";
import { getMemberRowContent } from "./memberRowContent";

const SuccessorSheet = ({ team, onClose }: { team: Team; onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const [successor, setSuccessor] = useState<TeamMember | null>(null);
  const candidates = team.members.filter(
    ({ role, status }) => role === "member" && status === "active",
  );

  if (successor) {
    return <TransferSheet member={successor} onClose={onClose} />;
  }
  return (
    <Sheet title={t("team.transfer.choose")} onClose={onClose}>
      {candidates.length === 0 && (
        <Text color="textSecondary">{t("team.transfer.noCandidates")}</Text>
      )}
      <ListGroup>
        {candidates.map((member) => (
          <ListRow
            key={member.id}
            {...getMemberRowContent(member, t)}
            onPress={() => setSuccessor(member)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

/** The two ways in which a captain gives up a team. */
export const CaptaincySection = ({ team }: { team: Team }): ReactElement => {
  const { t } = useTranslation();
  const dismissTo = useDismissTo();
  const deleteTeam = useDeleteTeam(team.id);
  const [openSheet, setOpenSheet] = useState<"transfer" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title={t("team.form.manage")}>
      <ListGroup>
        <ListRow
          icon={Crown}
          title={t("team.transfer.open")}
          subtitle={t("team.transfer.hint")}
          onPress={() => setOpenSheet("transfer")}
        />
        <ListRow
          icon={Trash}
          titleColor="error"
          title={t("team.delete.action")}
          onPress={() => setOpenSheet("delete")}
        />
      </ListGroup>
      {openSheet === "transfer" && <SuccessorSheet team={team} onClose={closeSheet} />}
      {openSheet === "delete" && (
        <MutationSheet
          mutation={deleteTeam}
          icon={Trash}
          title={t("team.delete.title", { name: team.name })}
          message={t("team.delete.message")}
          confirmTitle={t("team.delete.action")}
          busyTitle={t("common.deleting")}
          successMessage={t("team.delete.success")}
          onSuccess={() => dismissTo("/teams")}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
};
