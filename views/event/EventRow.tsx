import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EventSummary } from "@/api/schema";
import { Badge, Column, Pressable, Row, Text, spacing } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { FieldThumbnail } from "./FieldThumbnail";
import { RegistrationBadge } from "./RegistrationBadge";

const LOW_CAPACITY_THRESHOLD = 5;

/** The viewer's registration when there is one, and the remaining capacity otherwise. */
const EventAvailability = ({ event }: { event: EventSummary }): ReactElement => {
  const { t } = useTranslation();
  const capacityText = t("event.remainingCapacity", { count: event.remainingCapacity });

  if (event.myStatus && event.myStatus !== "cancelled") {
    return (
      <RegistrationBadge status={event.myStatus} waitlistPosition={event.myWaitlistPosition} />
    );
  }
  if (event.remainingCapacity === 0) {
    return <Badge color="textSecondary" title={t("event.full")} />;
  }
  if (event.remainingCapacity <= LOW_CAPACITY_THRESHOLD) {
    return <Badge color="warning" title={capacityText} />;
  }
  return <Text variant="caption">{capacityText}</Text>;
};

interface EventRowProps {
  event: EventSummary;
  /** Defaults to the name of the field. */
  subtitle?: string;
  /** Defaults to the viewer's registration or the remaining capacity. */
  status?: ReactNode;
  /** Defaults to opening Event Detail. */
  onPress?: () => void;
}

export const EventRow = ({
  event,
  subtitle = event.field.name,
  status = <EventAvailability event={event} />,
  onPress = () => router.navigate(`/events/${event.id}`),
}: EventRowProps): ReactElement => {
  const { formatFee, formatTimeRange } = useFormatter();

  return (
    <Pressable onPress={onPress}>
      <Row gap="md" style={{ paddingHorizontal: 14, paddingVertical: spacing.md }}>
        <FieldThumbnail field={event.field} bookedParts={event.fieldParts} />
        <Column flex style={{ gap: 2 }}>
          <Row gap="sm" align="flex-start">
            <Text flex variant="rowTitle" numberOfLines={2}>
              {event.title}
            </Text>
            <Text variant="rowTitle" style={{ flexShrink: 0 }}>
              {formatFee(event.feeCents)}
            </Text>
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
          <Row wrap gap="xs" justify="space-between" style={{ minHeight: 22 }}>
            <Text variant="caption" color="text">
              {formatTimeRange(event.arrivalAt, event.endAt)}
            </Text>
            {status}
          </Row>
        </Column>
      </Row>
    </Pressable>
  );
};
