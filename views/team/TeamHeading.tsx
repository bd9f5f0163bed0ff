import Globe from "lucide-react-native/icons/globe";
import Link from "lucide-react-native/icons/link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import type { Team } from "@/api/schema";
import { Chip, ChipRow, Column, Row, Text, showErrorToast } from "@/components";
import { TeamLogo } from "./TeamLogo";

const MAX_LARGE_TITLE_LENGTH = 20;

export const TeamHeading = ({ team }: { team: Team }): ReactElement => {
  const { t } = useTranslation();
  const { name, viewerRole, links } = team;
  const memberCount = t("team.memberCount", { count: team.memberCount });

  return (
    <>
      <Row gap="lg">
        <TeamLogo team={team} size={76} />
        <Column flex>
          <Text
            variant={name.length > MAX_LARGE_TITLE_LENGTH ? "cardTitle" : "title"}
            role="heading"
          >
            {name}
          </Text>
          <Text variant="caption">
            {viewerRole === "captain" || viewerRole === "member"
              ? `${memberCount} · ${t(`team.viewerRoles.${viewerRole}`)}`
              : memberCount}
          </Text>
        </Column>
      </Row>
      {links.length > 0 && (
        <ChipRow>
          {links.map(({ type, url }) => (
            <Chip
              key={type}
              icon={type === "web" ? Globe : Link}
              title={t(`team.linkTypes.${type}`)}
              onPress={() => void Linking.openURL(url).catch(showErrorToast)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};
