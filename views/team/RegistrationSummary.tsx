import Mail from "lucide-react-native/icons/mail";
import TicketCheck from "lucide-react-native/icons/ticket-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event, TeamMember, TeamRegistrationResult } from "@/api/schema";
import {
  Badge,
  Button,
  Card,
  type ColorName,
  ListGroup,
  Notice,
  Row,
  ScreenFooter,
  ScreenScrollView,
  SheetHeading,
  Text,
  spacing,
} from "@/components";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";
import { MemberStatusRow } from "./RosterRow";

interface CountCardProps {
  label: string;
  count: number;
  color: ColorName;
}

const CountCard = ({ label, count, color }: CountCardProps): ReactElement => (
  <Card
    flex
    accessible
    role="group"
    aria-label={`${label}: ${count}`}
    align="center"
    style={{ gap: 0, paddingHorizontal: spacing.xs }}
  >
    <Text variant="title" color={count > 0 ? color : "textSecondary"}>
      {count}
    </Text>
    <Text variant="badge" color="textSecondary" align="center">
      {label}
    </Text>
  </Card>
);

interface RegistrationSummaryProps {
  event: Event;
  /** The members of the request. */
  members: TeamMember[];
  result: TeamRegistrationResult;
  onDone: () => void;
}

export const RegistrationSummary = ({
  event,
  members,
  result: { createdRegistrations, skippedMembers },
  onDone,
}: RegistrationSummaryProps): ReactElement => {
  const { t } = useTranslation();
  const createdCount = createdRegistrations.length;
  const approvedCount = createdRegistrations.filter(({ status }) => status === "approved").length;

  const renderBadge = ({ id }: TeamMember): ReactElement => {
    const registration = createdRegistrations.find(({ memberId }) => memberId === id);
    const reason = skippedMembers.find(({ memberId }) => memberId === id)?.reason;
    return registration ? (
      <RegistrationBadge {...registration} />
    ) : (
      <Badge color="textSecondary" title={t(`team.skipReasons.${reason ?? "undisclosed"}`)} />
    );
  };

  return (
    <>
      <ScreenScrollView>
        <SheetHeading
          icon={TicketCheck}
          title={
            createdCount > 0
              ? t("team.summary.title", { count: createdCount })
              : t("team.summary.emptyTitle")
          }
          message={event.title}
        />
        <Row gap="sm" align="stretch">
          <CountCard label={t("team.summary.approved")} count={approvedCount} color="success" />
          <CountCard
            label={t("team.summary.pending")}
            count={createdCount - approvedCount}
            color="warning"
          />
          <CountCard label={t("team.summary.skipped")} count={skippedMembers.length} color="text" />
        </Row>
        <ListGroup>
          {members.map((member) => (
            <MemberStatusRow key={member.id} member={member} badge={renderBadge(member)} />
          ))}
        </ListGroup>
        {members.some(({ status }) => status !== "active") && (
          <Notice icon={Mail} message={t("team.summary.inviteeHint")} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button flex title={t("common.done")} onPress={onDone} />
      </ScreenFooter>
    </>
  );
};
