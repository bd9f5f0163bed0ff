import type { MapMarker } from "@/device/map";
import { i18n } from "@/i18n";
import type { FieldCluster } from "@/models/fieldClusters";
import { ClusterPin, UserPin } from "./MapPins";
import type { UserPosition } from "./useUserPosition";

export const buildUserMarker = ({ source, ...position }: UserPosition): MapMarker => ({
  id: source,
  position,
  label: i18n.t(source === "home" ? "discover.home.title" : "discover.location.title"),
  content: <UserPin source={source} />,
});

export const buildClusterMarker = (cluster: FieldCluster, isSelected: boolean): MapMarker => {
  const { position, fields, eventCount } = cluster;
  const name =
    fields.length === 1 ? fields[0]?.name : i18n.t("discover.fieldCount", { total: fields.length });

  return {
    id: [fields[0]?.id, fields.length, eventCount, isSelected].join(),
    position,
    label: [name, i18n.t("discover.eventCount", { count: eventCount })].join(", "),
    content: <ClusterPin cluster={cluster} isSelected={isSelected} />,
  };
};
