import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useEventStaff, useRemoveStaffMember } from "@/api/eventStaff";
import { useEvent } from "@/api/events";
import type { EventStaffMember } from "@/api/schema";
import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenScrollView,
  Section,
  StaleDataNotice,
  Text,
  showErrorToast,
} from "@/components";
import { useFormatter } from "@/utils/formatter";
import { AddStaffForm } from "./AddStaffForm";

interface StaffListProps {
  members: EventStaffMember[];
  onRemove: (member: EventStaffMember) => void;
}

const StaffList = ({ members, onRemove }: StaffListProps): ReactElement => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const permissions = t("checkIn.staff.permissions");

  if (members.length === 0) {
    return <EmptyState icon={ShieldCheck} title={t("checkIn.staff.empty")} message={permissions} />;
  }
  return (
    <Section title={t("checkIn.staff.memberCount", { count: members.length })}>
      <ListGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            icon={ShieldCheck}
            title={member.email}
            subtitle={t("checkIn.staff.addedAt", { date: formatShortDate(member.addedAt) })}
            trailing={
              <IconButton
                variant="raised"
                icon={X}
                label={`${t("common.remove")} ${member.email}`}
                onPress={() => onRemove(member)}
              />
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption">{permissions}</Text>
    </Section>
  );
};

export const EventStaffScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const eventTitle = useEvent(eventId).data?.title;
  const staffQuery = useEventStaff(eventId);
  const removeMember = useRemoveStaffMember(eventId);
  const [memberToRemove, setMemberToRemove] = useState<EventStaffMember | null>(null);

  const closeSheet = (): void => setMemberToRemove(null);

  return (
    <Screen title={t("organize.staff")} subtitle={eventTitle}>
      <QueryView query={staffQuery}>
        {(members) => (
          <ScreenScrollView onRefresh={staffQuery.refetch}>
            <StaleDataNotice query={staffQuery} />
            <AddStaffForm eventId={eventId} />
            <StaffList members={members} onRemove={setMemberToRemove} />
          </ScreenScrollView>
        )}
      </QueryView>
      {memberToRemove && (
        <ConfirmSheet
          icon={UserRoundMinus}
          title={t("checkIn.staff.removeTitle")}
          message={t("checkIn.staff.removeMessage", { email: memberToRemove.email })}
          confirmTitle={t("common.remove")}
          busyTitle={t("checkIn.staff.removing")}
          isBusy={removeMember.isPending}
          onConfirm={() =>
            removeMember.mutate(memberToRemove.id, {
              onSuccess: closeSheet,
              onError: showErrorToast,
            })
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};
