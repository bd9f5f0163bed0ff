import Crown from "lucide-react-native/icons/crown";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TeamMember } from "@/api/schema";
import { useRemoveMember, useTransferCaptaincy } from "@/api/teamMembers";
import { ListGroup, ListRow, MutationSheet, Sheet } from "@/components";
import { useDismissTo } from "@/utils/useDismissTo";
import { getMemberName } from "./memberRowContent";

interface MemberSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export const TransferSheet = ({ member, onClose }: MemberSheetProps): ReactElement => {
  const { t } = useTranslation();
  const dismissTo = useDismissTo();
  const transferCaptaincy = useTransferCaptaincy(member);
  const name = getMemberName(member, t);

  return (
    <MutationSheet
      mutation={transferCaptaincy}
      icon={Crown}
      isDestructive={false}
      title={t("team.transfer.title", { name })}
      message={t("team.transfer.message")}
      confirmTitle={t("team.transfer.action")}
      busyTitle={t("common.saving")}
      successMessage={t("team.transfer.success", { name })}
      onSuccess={() => dismissTo(`/teams/${member.teamId}`)}
      onClose={onClose}
    />
  );
};

/** The captain's actions on one member or invitee. */
export const MemberSheet = ({ member, onClose }: MemberSheetProps): ReactElement => {
  const { t } = useTranslation();
  const removeMember = useRemoveMember(member);
  const [step, setStep] = useState<"actions" | "transfer" | "removal">("actions");
  const name = getMemberName(member, t);
  const removal = member.status === "active" ? "remove" : "revoke";

  if (step === "transfer") {
    return <TransferSheet member={member} onClose={onClose} />;
  }
  if (step === "removal") {
    return (
      <MutationSheet
        mutation={removeMember}
        icon={UserMinus}
        title={t(`team.${removal}.title`, { name })}
        message={t(`team.${removal}.message`)}
        confirmTitle={t(`team.${removal}.action`)}
        busyTitle={t("team.remove.busy")}
        successMessage={t(`team.${removal}.success`)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} caption={member.displayName && member.email} onClose={onClose}>
      <ListGroup>
        {member.status === "active" && (
          <ListRow
            icon={Crown}
            title={t("team.transfer.action")}
            onPress={() => setStep("transfer")}
          />
        )}
        <ListRow
          icon={UserMinus}
          titleColor="error"
          title={t(`team.${removal}.action`)}
          onPress={() => setStep("removal")}
        />
      </ListGroup>
    </Sheet>
  );
};
