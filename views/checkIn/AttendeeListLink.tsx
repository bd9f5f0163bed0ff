import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, ListGroup, ListRow, Row, Text, spacing } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";
import type { Attendance } from "./useAttendance";

/** Opens the check-in list, and states the age of the download and the number of flagged players. */
export const AttendeeListLink = ({
  attendance: { event, flaggedCount },
}: {
  attendance: Attendance;
}): ReactElement => {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();

  return (
    <ListGroup>
      <ListRow
        icon={ListChecks}
        title={t("checkIn.scanner.playerList")}
        onPress={() => router.navigate(`/events/${event.id}/check-ins`)}
      >
        <Row wrap gap="xs" style={{ columnGap: spacing.sm }}>
          <Text variant="caption">
            {t("checkIn.scanner.listAge", { age: formatAge(event.downloadedAt, now) })}
          </Text>
          {flaggedCount > 0 && (
            <Badge
              color="warning"
              icon={TriangleAlert}
              title={t("checkIn.flaggedCount", { flaggedCount })}
            />
          )}
        </Row>
      </ListRow>
    </ListGroup>
  );
};
