import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IncidentScope } from "@/api/incidents";
import type { Incident } from "@/api/schema";
import { Badge, Column, Icon, ListRow, Row, Text, spacing } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { getIncidentListPath } from "./incidentPath";

const severityColors = { low: "info", medium: "warning", high: "error" } as const;

interface IncidentRowProps {
  incident: Incident;
  scope: IncidentScope;
}

export const IncidentRow = ({ incident, scope }: IncidentRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { severity, isEditable } = incident;
  const isInTeamList = "teamId" in scope;

  const getFootnote = (): { icon: LucideIcon; text: string } => {
    if (incident.visibility === "organizer" || !incident.eventId) {
      return { icon: Lock, text: t("incident.private") };
    }
    return isInTeamList
      ? { icon: Eye, text: t("incident.shared") }
      : {
          icon: UsersRound,
          text: [incident.teamName, incident.authorName].filter(Boolean).join(" · "),
        };
  };
  const footnote = getFootnote();

  return (
    <ListRow
      edgeColor={severityColors[severity]}
      title={formatLongDate(incident.occurredAt)}
      subtitle={isInTeamList ? incident.eventTitle : undefined}
      onPress={
        isEditable
          ? () => router.navigate(`${getIncidentListPath(scope)}/${incident.id}`)
          : undefined
      }
    >
      <Column gap="sm" style={{ marginTop: spacing.xs }}>
        {/* A read-only incident opens no screen, so its row has the whole text. */}
        <Text numberOfLines={isEditable ? 4 : undefined} selectable={!isEditable}>
          {incident.text}
        </Text>
        <Row wrap gap="sm">
          <Badge
            color={severityColors[severity]}
            title={t(`incident.severityBadges.${severity}`)}
          />
          <Row gap="xs" style={{ maxWidth: "100%" }}>
            <Icon icon={footnote.icon} color="textSecondary" size={14} />
            <Text variant="caption">{footnote.text}</Text>
          </Row>
        </Row>
      </Column>
    </ListRow>
  );
};
