import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { getInitials, selectByHash } from "@/utils/text";
import { Column } from "./Layout";
import { Text } from "./Text";
import { getTint, useTheme } from "./theme";

const AVATAR_COLORS = ["info", "waitlist", "success", "warning", "error"] as const;

interface AvatarProps {
  name: string;
  /** An absolute URL. The initials of `name` show until it loads. */
  imageUri?: string;
  size?: number;
  /** People are circles and teams are squares. */
  shape?: "circle" | "square";
}

export const Avatar = ({
  name,
  imageUri,
  size = 40,
  shape = "circle",
}: AvatarProps): ReactElement => {
  const { colors } = useTheme();
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const color = selectByHash(AVATAR_COLORS, name);

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        overflow: "hidden",
        borderRadius: shape === "circle" ? size / 2 : size / 4,
        backgroundColor: getTint(colors[color]),
      }}
    >
      {loadedUri !== imageUri && (
        <Text
          weight="bold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size / 3, lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {imageUri && (
        <Image
          source={imageUri}
          recyclingKey={imageUri}
          accessibilityLabel=""
          onLoad={() => setLoadedUri(imageUri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
};
