import dayjs from "dayjs";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { OrganizerRegistration } from "@/api/schema";
import { Pressable, Row, SelectionMark, Text, spacing, useTheme } from "@/components";
import { isDecidable } from "@/models/registration";
import { RegistrationBadge, getRegistrationColor } from "@/views/event/RegistrationBadge";
import { PlayerSummary, getPlayerName } from "./PlayerSummary";

/** Returns "40 min", "2 h" or "3 d". */
const formatCompactAge = (t: TFunction, instant: string, now: number): string => {
  const minutes = Math.max(1, dayjs(now).diff(instant, "minute"));
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) {
    return t("registration.list.days", { value: Math.floor(hours / 24) });
  }
  return hours > 0 ? t("common.hours", { value: hours }) : t("common.minutes", { value: minutes });
};

interface RegistrationRowProps {
  registration: OrganizerRegistration;
  now: number;
  showsStatus: boolean;
  /** False when the event or the status filter allows no decision. */
  hasCheckboxColumn: boolean;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export const RegistrationRow = ({
  registration,
  now,
  showsStatus,
  hasCheckboxColumn,
  isSelected,
  onToggle,
  onOpen,
}: RegistrationRowProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, waitlistPosition, createdAt } = registration;
  const hasBadge = showsStatus || waitlistPosition !== undefined;

  return (
    <Row align="stretch">
      <View
        style={[styles.edge, { backgroundColor: colors[getRegistrationColor(registration)] }]}
      />
      {hasCheckboxColumn && isDecidable(status) ? (
        <Pressable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={getPlayerName(t, registration)}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <SelectionMark role="checkbox" isSelected={isSelected} />
        </Pressable>
      ) : (
        <View style={hasCheckboxColumn ? styles.checkbox : styles.padding} />
      )}
      <Pressable onPress={onOpen} style={styles.content}>
        <PlayerSummary registration={registration} maxNameLines={2}>
          {hasBadge && (
            <Row style={styles.badge}>
              <RegistrationBadge {...registration} />
            </Row>
          )}
        </PlayerSummary>
        {!hasBadge && <Text variant="caption">{formatCompactAge(t, createdAt, now)}</Text>}
      </Pressable>
    </Row>
  );
};

const styles = StyleSheet.create({
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
  checkbox: { width: 46, paddingLeft: 14, justifyContent: "center" },
  padding: { width: 14 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingRight: spacing.md,
    paddingVertical: 11,
  },
  badge: { marginTop: spacing.xs },
});
