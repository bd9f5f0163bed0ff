import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Registration } from "@/api/schema";
import { Column, Row, Text, radii, useTheme } from "@/components";
import { buildRegistrationSteps } from "@/models/registrationSteps";
import { formatTime, getDayOffset } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";
import { getRegistrationColor } from "@/views/event/RegistrationBadge";

export const StatusTracker = ({ registration }: { registration: Registration }): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const barColors = {
    completed: colors.success,
    current: colors[getRegistrationColor(registration)],
    upcoming: colors.border,
  };

  return (
    <Row role="list" gap="xs" align="flex-start">
      {buildRegistrationSteps(registration).map(({ name, state, time }) => {
        const title = t(`registration.steps.${name}`);
        const timeText =
          time && (getDayOffset(time, now) === 0 ? formatTime(time) : formatDateTime(time));
        return (
          <Column
            key={name}
            flex
            accessible
            role="listitem"
            aria-label={`${title}: ${timeText ?? t(`registration.stepStates.${state}`)}`}
          >
            <View style={[styles.bar, { backgroundColor: barColors[state] }]} />
            <Text
              variant="badge"
              color={state === "upcoming" ? "textSecondary" : "text"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Text>
            {timeText && (
              <Text variant="badge" weight="regular" color="textSecondary">
                {timeText}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { height: 5, marginBottom: 5, borderRadius: radii.pill },
});
