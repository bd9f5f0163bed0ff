import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTeamEvents } from "@/api/teamRegistrations";
import { Badge, ListGroup, ListRow, Row, Section, spacing } from "@/components";
import { useFormatter } from "@/utils/formatter";

export const UpcomingEventsSection = ({ teamId }: { teamId: string }): ReactElement | null => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { data: latestFirst = [] } = useTeamEvents(teamId);
  const events = latestFirst
    .filter((event) => event.status === "published" && event.occupiedCount + event.pendingCount > 0)
    .reverse();

  return events.length === 0 ? null : (
    <Section title={t("team.upcomingEvents")}>
      <ListGroup>
        {events.map(({ id, title, arrivalAt, occupiedCount, pendingCount }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={formatLongDate(arrivalAt)}
            onPress={() => router.navigate(`/events/${id}`)}
          >
            <Row wrap gap="xs" style={{ marginTop: spacing.xs }}>
              {occupiedCount > 0 && (
                <Badge
                  color="success"
                  icon={Check}
                  title={t("team.approvedCount", { count: occupiedCount })}
                />
              )}
              {pendingCount > 0 && (
                <Badge
                  color="warning"
                  icon={Clock}
                  title={t("team.pendingCount", { count: pendingCount })}
                />
              )}
            </Row>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
};
