import type { ReactElement } from "react";
import type { Registration } from "@/api/schema";
import { ListGroup, Row, Text, spacing } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";

/** Every status change of `registration`, oldest first. */
export const StatusHistory = ({ registration }: { registration: Registration }): ReactElement => {
  const { formatDateTime } = useFormatter();

  return (
    <ListGroup>
      {registration.statusChanges.map(({ status, changedAt }, index) => (
        <Row
          key={index}
          accessible
          wrap
          gap="sm"
          justify="space-between"
          style={{ paddingHorizontal: 14, paddingVertical: spacing.md }}
        >
          <RegistrationBadge status={status} />
          <Text variant="caption">{formatDateTime(changedAt)}</Text>
        </Row>
      ))}
    </ListGroup>
  );
};
