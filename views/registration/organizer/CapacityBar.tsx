import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event } from "@/api/schema";
import { Badge, Card, ProgressBar, Row, Text } from "@/components";

export const CapacityBar = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const { occupiedCount, capacity, remainingCapacity } = event;
  const isFull = remainingCapacity === 0;

  return (
    <Card accessible>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption">
          <Text variant="section">{occupiedCount}</Text>{" "}
          {t("registration.list.ofCapacity", { capacity })}
        </Text>
        {isFull ? (
          <Badge color="warning" title={t("event.full")} />
        ) : (
          <Text variant="caption">
            {t("event.remainingCapacity", { count: remainingCapacity })}
          </Text>
        )}
      </Row>
      <ProgressBar fraction={occupiedCount / capacity} color={isFull ? "warning" : "accent"} />
    </Card>
  );
};
