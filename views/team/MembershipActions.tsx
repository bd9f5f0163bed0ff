import LogOut from "lucide-react-native/icons/log-out";
import MailX from "lucide-react-native/icons/mail-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TeamSummary } from "@/api/schema";
import { useJoinTeam, useLeaveTeam } from "@/api/teamMembers";
import {
  Button,
  ListGroup,
  ListRow,
  MutationSheet,
  ScreenFooter,
  showErrorToast,
  showSuccessToast,
} from "@/components";

interface MembershipProps {
  team: TeamSummary;
}

const JoinButton = ({ team }: MembershipProps): ReactElement => {
  const { t } = useTranslation();
  const joinTeam = useJoinTeam(team.id);
  const isInvitee = team.viewerRole === "invitee";

  const showResult = ({ viewerRole, name }: TeamSummary): void =>
    showSuccessToast(
      viewerRole === "requester" ? t("team.join.success") : t("team.accept.success", { name }),
    );

  return (
    <Button
      flex
      icon={isInvitee ? undefined : UserPlus}
      title={t(isInvitee ? "team.accept.action" : "team.join.action")}
      busyTitle={t(isInvitee ? "team.accept.busy" : "team.join.busy")}
      isBusy={joinTeam.isPending}
      onPress={() => void joinTeam.mutateAsync().then(showResult, showErrorToast)}
    />
  );
};

type LeaveAction = "decline" | "withdraw" | "leave";

interface LeaveSheetProps extends MembershipProps {
  action: LeaveAction;
  onClose: () => void;
}

const LeaveSheet = ({ team, action, onClose }: LeaveSheetProps): ReactElement => {
  const { t } = useTranslation();
  const leaveTeam = useLeaveTeam(team.id);

  return (
    <MutationSheet
      mutation={leaveTeam}
      icon={action === "leave" ? LogOut : MailX}
      title={t(`team.${action}.title`, { name: team.name })}
      message={t(`team.${action}.message`)}
      confirmTitle={t(`team.${action}.action`)}
      busyTitle={t(`team.${action}.busy`)}
      successMessage={t(`team.${action}.success`)}
      onClose={onClose}
    />
  );
};

interface LeaveButtonProps extends MembershipProps {
  action: LeaveAction;
  variant: "secondary" | "raised";
}

const LeaveButton = ({ team, action, variant }: LeaveButtonProps): ReactElement => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        flex
        variant={variant}
        title={t(`team.${action}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <LeaveSheet team={team} action={action} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
};

/** The Decline and Accept buttons, as children of a Row. */
export const InvitationButtons = ({
  team,
  declineVariant,
}: MembershipProps & { declineVariant: LeaveButtonProps["variant"] }): ReactElement => (
  <>
    <LeaveButton team={team} action="decline" variant={declineVariant} />
    <JoinButton team={team} />
  </>
);

export const LeaveTeamRow = ({ team }: MembershipProps): ReactElement => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={LogOut}
          titleColor="error"
          title={t("team.leave.action")}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <LeaveSheet team={team} action="leave" onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
};

/** The primary action of a viewer who is not in the team. */
export const MembershipFooter = ({ team }: MembershipProps): ReactElement | null =>
  team.viewerRole === "captain" || team.viewerRole === "member" ? null : (
    <ScreenFooter>
      {team.viewerRole === "none" && <JoinButton team={team} />}
      {team.viewerRole === "requester" && (
        <LeaveButton team={team} action="withdraw" variant="secondary" />
      )}
      {team.viewerRole === "invitee" && (
        <InvitationButtons team={team} declineVariant="secondary" />
      )}
    </ScreenFooter>
  );
