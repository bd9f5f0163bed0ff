import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Event } from "@/api/schema";
import {
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Text,
  radii,
  spacing,
  useTheme,
} from "@/components";
import { SCHEDULE_PHASES, type SchedulePhase } from "@/models/schedule";
import { formatTime, getDayOffset } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";
import { phaseIcons } from "@/views/event/phaseIcons";

interface PhaseRowProps {
  event: Event;
  phase: SchedulePhase;
  nextPhase?: SchedulePhase;
  isCurrent: boolean;
  isHighlighted: boolean;
  /** The time until `phase`, when it is the next one on game day. */
  countdownMs?: number;
}

const PhaseRow = ({
  event,
  phase,
  nextPhase,
  isCurrent,
  isHighlighted,
  countdownMs,
}: PhaseRowProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const lineStyle = { backgroundColor: colors.border };

  return (
    <Row accessible role="listitem" gap="md" style={styles.row}>
      <Text weight="semibold" style={styles.time}>
        {formatTime(event[phase])}
      </Text>
      <Column align="center" style={styles.rail}>
        <View style={[styles.line, phase !== "arrivalAt" && lineStyle]} />
        <View
          style={[
            styles.marker,
            { backgroundColor: isHighlighted ? colors.accent : colors.surfaceRaised },
          ]}
        >
          <Icon
            icon={phaseIcons[phase]}
            color={isHighlighted ? "onAccent" : "textSecondary"}
            size={16}
          />
        </View>
        <View
          style={[
            styles.line,
            nextPhase && lineStyle,
            isHighlighted && { backgroundColor: colors.accent },
          ]}
        />
      </Column>
      <Row flex wrap justify="space-between" style={styles.details}>
        <Column>
          <Text weight={isHighlighted ? "semibold" : "regular"}>{t(`event.phases.${phase}`)}</Text>
          {countdownMs !== undefined && (
            <Text variant="label" color="accent">
              {t("eventDetail.countdown", { duration: formatDuration(countdownMs) })}
            </Text>
          )}
        </Column>
        {isCurrent && <Badge color="accent" title={t("eventDetail.now")} />}
        {!isCurrent && nextPhase && event[nextPhase] !== event[phase] && (
          <Text variant="caption">
            {formatDuration(Date.parse(event[nextPhase]) - Date.parse(event[phase]))}
          </Text>
        )}
      </Row>
    </Row>
  );
};

const DayBreak = ({ event, phase }: Pick<PhaseRowProps, "event" | "phase">): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const dayOffset = t("common.dayOffset", { count: getDayOffset(event.arrivalAt, event[phase]) });

  return (
    <Row role="listitem" gap="sm" style={styles.details}>
      <Text variant="badge" color="textSecondary">
        {formatLongDate(event[phase])} · {dayOffset}
      </Text>
      <Column flex>
        <Divider />
      </Column>
    </Row>
  );
};

export const ScheduleTimeline = ({ event }: { event: Event }): ReactElement => {
  const now = useNow(10_000);
  const isGameDay = event.status === "published" && getDayOffset(event.arrivalAt, now) >= 0;
  const upcomingIndex = isGameDay
    ? SCHEDULE_PHASES.findIndex((phase) => Date.parse(event[phase]) > now)
    : -1;
  const currentPhase = upcomingIndex > 0 ? SCHEDULE_PHASES[upcomingIndex - 1] : undefined;

  return (
    <Card role="list" style={styles.card}>
      {SCHEDULE_PHASES.map((phase, index) => {
        const previousPhase = SCHEDULE_PHASES[index - 1] ?? phase;
        return (
          <Fragment key={phase}>
            {getDayOffset(event[previousPhase], event[phase]) > 0 && (
              <DayBreak event={event} phase={phase} />
            )}
            <PhaseRow
              event={event}
              phase={phase}
              nextPhase={SCHEDULE_PHASES[index + 1]}
              isCurrent={phase === currentPhase}
              isHighlighted={phase === (currentPhase ?? "startAt")}
              countdownMs={index === upcomingIndex ? Date.parse(event[phase]) - now : undefined}
            />
          </Fragment>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  row: { minHeight: 44 },
  time: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  rail: { alignSelf: "stretch" },
  line: { flex: 1, width: 2 },
  marker: { padding: 7, borderRadius: radii.pill },
  details: { columnGap: spacing.sm, paddingVertical: spacing.xs },
});
