import type { LucideIcon } from "lucide-react-native";
import Globe from "lucide-react-native/icons/globe";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "@/components";
import type { DiscoverSearch } from "./useDiscoverSearch";

const Caption = ({ icon, text }: { icon: LucideIcon; text: string }): ReactElement => (
  <Row gap="xs">
    <Icon icon={icon} color="textSecondary" size={13} />
    <Text variant="caption" numberOfLines={2}>
      {text}
    </Text>
  </Row>
);

export const SearchAreaCaption = ({ search }: { search: DiscoverSearch }): ReactElement => {
  const { t } = useTranslation();
  const { field, position, radiusKm } = search;

  if (field) {
    return <Caption icon={MapPin} text={field.name} />;
  }
  if (position && radiusKm) {
    return (
      <Caption
        icon={position.source === "phone" ? Navigation : House}
        text={t(`discover.withinRadius.${position.source}`, { radiusKm })}
      />
    );
  }
  return <Caption icon={Globe} text={t("discover.allOfGreece")} />;
};
