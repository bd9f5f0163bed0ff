import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { FieldCoverImage, radii } from "@/components";

type FieldThumbnailProps = Omit<ComponentProps<typeof FieldCoverImage>, "layout"> & {
  size?: number;
};

export const FieldThumbnail = ({ size = 68, ...cover }: FieldThumbnailProps): ReactElement => (
  <View style={{ width: size, height: size, overflow: "hidden", borderRadius: radii.input }}>
    <FieldCoverImage layout="thumbnail" {...cover} />
  </View>
);
