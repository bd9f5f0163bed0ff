import Flag from "lucide-react-native/icons/flag";
import House from "lucide-react-native/icons/house";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, MIN_TOUCH_SIZE, Text, radii, spacing, useTheme } from "@/components";
import type { FieldCluster } from "@/models/fieldClusters";
import type { UserPosition } from "./useUserPosition";

interface ClusterPinProps {
  cluster: FieldCluster;
  isSelected: boolean;
}

/** The event count of `cluster`: beside a flag for one field, and inside a halo for several. */
export const ClusterPin = ({ cluster, isSelected }: ClusterPinProps): ReactElement => {
  const { colors } = useTheme();
  const isSingleField = cluster.fields.length === 1;

  return (
    <View style={[styles.touchArea, !isSingleField && { backgroundColor: `${colors.accent}55` }]}>
      <View
        style={[
          styles.pin,
          styles.countPin,
          {
            borderColor: colors.onAccent,
            backgroundColor: isSelected ? colors.text : colors.accent,
          },
        ]}
      >
        {isSingleField && <Icon icon={Flag} color="onAccent" size={13} />}
        <Text variant="label" weight="bold" color="onAccent">
          {cluster.eventCount}
        </Text>
      </View>
    </View>
  );
};

export const UserPin = ({ source }: Pick<UserPosition, "source">): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.pin,
        { padding: 6, borderColor: colors.background, backgroundColor: colors.info },
      ]}
    >
      {source === "home" && <Icon icon={House} color="background" size={14} />}
    </View>
  );
};

const styles = StyleSheet.create({
  touchArea: { minWidth: MIN_TOUCH_SIZE, padding: 6, borderRadius: radii.pill },
  pin: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  countPin: { gap: spacing.xs, minWidth: 34, minHeight: 34, paddingHorizontal: spacing.sm },
});
