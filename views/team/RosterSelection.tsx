import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Event, TeamRosterMember } from "@/api/schema";
import {
  Button,
  Column,
  ListGroup,
  Notice,
  OptionRow,
  QueryList,
  type QueryState,
  ScreenFooter,
  SectionHeader,
  Text,
  TextButton,
  spacing,
} from "@/components";
import { isRegistrationOpen } from "@/models/registration";
import { canRegisterMember } from "@/models/teamRoster";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";
import { EventRow } from "@/views/event/EventRow";
import { RosterRow } from "./RosterRow";
import { getMemberRowContent } from "./memberRowContent";

interface SelectionFooterProps {
  event: Event;
  selectedCount: number;
  isBusy: boolean;
  onSubmit: () => void;
}

const SelectionFooter = ({
  event,
  selectedCount,
  isBusy,
  onSubmit,
}: SelectionFooterProps): ReactElement => {
  const { t } = useTranslation();
  const { formatFee } = useFormatter();
  const excessCount = selectedCount - event.remainingCapacity;
  const totalFeeCents = selectedCount * event.feeCents;

  return (
    <ScreenFooter>
      <Column flex gap="sm">
        {excessCount > 0 && (
          <Notice
            icon={TriangleAlert}
            color="warning"
            message={t(`team.register.overCapacity.${event.approvalMode}`, { count: excessCount })}
          />
        )}
        {totalFeeCents > 0 && (
          <Text variant="caption" align="center">
            {t("team.register.totalFee", { fee: formatFee(totalFeeCents) })}
          </Text>
        )}
        <Button
          title={t("team.register.submit", { count: selectedCount })}
          busyTitle={t("registration.registering")}
          isBusy={isBusy}
          disabled={selectedCount === 0}
          onPress={onSubmit}
        />
      </Column>
    </ScreenFooter>
  );
};

interface RosterSelectionProps {
  event: Event;
  membersQuery: QueryState<TeamRosterMember[]>;
  isBusy: boolean;
  onSubmit: (members: TeamRosterMember[]) => void;
}

export const RosterSelection = ({
  event,
  membersQuery,
  isBusy,
  onSubmit,
}: RosterSelectionProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const isOpen = isRegistrationOpen(event, useNow());
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});

  const isSelectable = (member: TeamRosterMember): boolean => isOpen && canRegisterMember(member);
  // A member who cancelled is registered again only by an explicit choice.
  const isSelected = (member: TeamRosterMember): boolean =>
    selectionOverrides[member.id] ?? member.registration?.status !== "cancelled";

  const members = membersQuery.data ?? [];
  const selectableMembers = members.filter(isSelectable);
  const selectedCount = selectableMembers.filter(isSelected).length;
  const areAllSelected = selectedCount === selectableMembers.length;

  const toggleAll = (): void =>
    setSelectionOverrides(
      Object.fromEntries(selectableMembers.map(({ id }) => [id, !areAllSelected])),
    );

  const getSubtitle = (member: TeamRosterMember): string | undefined => {
    if (member.registration) {
      return t("team.register.cancelledEarlier");
    }
    return member.status === "active" ? undefined : t("team.members.invited");
  };

  const renderMember = (member: TeamRosterMember): ReactElement =>
    isSelectable(member) ? (
      <OptionRow
        {...getMemberRowContent(member, t)}
        role="checkbox"
        subtitle={getSubtitle(member)}
        isSelected={isSelected(member)}
        onPress={() =>
          setSelectionOverrides({ ...selectionOverrides, [member.id]: !isSelected(member) })
        }
      />
    ) : (
      <RosterRow member={member} />
    );

  return (
    <>
      <QueryList
        query={membersQuery}
        header={
          <Column gap="sm" style={{ marginBottom: -spacing.sm }}>
            <ListGroup>
              {/* Without myStatus, the row shows the remaining capacity. */}
              <EventRow
                event={{ ...event, myStatus: undefined }}
                subtitle={formatLongDate(event.arrivalAt)}
              />
            </ListGroup>
            <SectionHeader
              title={t("team.members.title")}
              caption={isOpen ? undefined : t("registration.closed")}
              action={
                selectableMembers.length > 1 && (
                  <TextButton
                    title={t(
                      areAllSelected ? "team.register.selectNone" : "team.register.selectAll",
                    )}
                    onPress={toggleAll}
                  />
                )
              }
            />
          </Column>
        }
        renderItem={renderMember}
        emptyState={null}
      />
      {selectableMembers.length > 0 && (
        <SelectionFooter
          event={event}
          selectedCount={selectedCount}
          isBusy={isBusy}
          // Registered members are sent too, so that the summary reports them as skipped.
          onSubmit={() => onSubmit(members.filter(isSelected))}
        />
      )}
    </>
  );
};
