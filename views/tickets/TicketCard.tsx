import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import TicketX from "lucide-react-native/icons/ticket-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import type { PlayerRegistration } from "@/api/schema";
import {
  Column,
  FixedColorScheme,
  Row,
  SheetHeading,
  Text,
  radii,
  spacing,
  useTheme,
} from "@/components";
import { getInvalidationReason, getTicketValidity } from "@/models/registration";
import { formatTime } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";
import { EventBanner } from "@/views/event/EventBanner";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";
import { TicketCode } from "./TicketCode";

const invalidAppearances = {
  pending: { icon: Clock, color: "warning" },
  rejected: { icon: TicketX, color: "error" },
  cancelled: { icon: TicketX, color: "textSecondary" },
  event_cancelled: { icon: TicketX, color: "error" },
  event_finished: { icon: Flag, color: "textSecondary" },
} as const;

const DashedDivider = ({ notchColor }: { notchColor: string }): ReactElement => {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width="100%" height={24}>
        <Line
          x2="100%"
          y1={12}
          y2={12}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
        <Circle cx={0} cy={12} r={12} fill={notchColor} />
        <Circle cx="100%" cy={12} r={12} fill={notchColor} />
      </Svg>
    </View>
  );
};

const Property = ({ label, value }: { label: string; value: string }): ReactElement => (
  <Column accessible>
    <Text variant="caption">{label}</Text>
    <Text variant="rowTitle">{value}</Text>
  </Column>
);

/** A ticket that is black on white in both themes, because some scanners read no other. */
export const TicketCard = ({
  registration,
}: {
  registration: PlayerRegistration;
}): ReactElement => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatFee, formatLongDate } = useFormatter();
  const validity = getTicketValidity(registration, useNow());
  const { id, event, bookingCode, displayName, teamName } = registration;

  return (
    <View style={[styles.card, !isDark && styles.shadow]}>
      <EventBanner event={event} overline={formatLongDate(event.arrivalAt)} />
      <FixedColorScheme value="light">
        {validity === "valid" ? (
          bookingCode && <TicketCode registrationId={id} bookingCode={bookingCode} />
        ) : (
          <Column justify="center" style={styles.invalidity}>
            <SheetHeading
              {...invalidAppearances[validity]}
              title={t(`tickets.invalid.${validity}`)}
              message={getInvalidationReason(registration)}
            />
          </Column>
        )}
        <DashedDivider notchColor={isDark ? colors.background : colors.surface} />
        <Column gap="md" style={styles.details}>
          <Row wrap gap="sm" justify="space-between">
            <Column style={styles.player}>
              <Text variant="section">{displayName}</Text>
              {teamName && <Text variant="caption">{teamName}</Text>}
            </Column>
            {validity !== "event_cancelled" && <RegistrationBadge {...registration} />}
          </Row>
          <Row wrap gap="sm" justify="space-between">
            <Property label={t("event.phases.arrivalAt")} value={formatTime(event.arrivalAt)} />
            <Property label={t("tickets.chrono")} value={formatTime(event.chronoAt)} />
            <Property label={t("event.phases.startAt")} value={formatTime(event.startAt)} />
            <Property label={t("tickets.fee")} value={formatFee(event.feeCents)} />
          </Row>
        </Column>
      </FixedColorScheme>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radii.sheet, backgroundColor: "#ffffff" },
  shadow: { boxShadow: "0 2px 14px #0000001f" },
  invalidity: { minHeight: 220, padding: spacing.xl },
  details: { padding: spacing.lg, paddingTop: spacing.xs },
  player: { flexShrink: 1 },
});
