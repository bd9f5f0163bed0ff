import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { type ColorName, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "./theme";

const variants = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: { background: "surface", foreground: "text" },
  /** The secondary button inside a Card or a ListRow. */
  raised: { background: "surfaceRaised", foreground: "text" },
  destructive: { background: "surface", foreground: "error" },
  /** The confirmation of a destructive action. */
  danger: { background: "error", foreground: "background" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  disabled?: boolean;
  isBusy?: boolean;
  /** Names the operation while `isBusy`. */
  busyTitle?: string;
  /** Takes the free width of its Row. */
  flex?: boolean;
}

export const Button = ({
  title,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  isBusy = false,
  busyTitle = title,
  flex,
}: ButtonProps): ReactElement => {
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];

  return (
    <Pressable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        flex && styles.flex,
        isBusy && styles.busy,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={18} />
      )}
      <Text variant="rowTitle" weight="bold" color={foreground} align="center">
        {isBusy ? busyTitle : title}
      </Text>
    </Pressable>
  );
};

interface TextButtonProps extends Pick<ButtonProps, "title" | "onPress" | "icon" | "disabled"> {
  color?: ColorName;
}

export const TextButton = ({
  title,
  onPress,
  icon,
  disabled,
  color = "accent",
}: TextButtonProps): ReactElement => (
  <Pressable disabled={disabled} onPress={onPress} style={styles.textButton}>
    {icon && <Icon icon={icon} color={color} size={16} />}
    <Text variant="label" color={color}>
      {title}
    </Text>
  </Pressable>
);

interface IconButtonProps extends Pick<ButtonProps, "onPress" | "disabled"> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** "cover" is for a button on a FieldCoverImage. */
  variant?: keyof typeof variants | "cover";
}

export const IconButton = ({
  icon,
  label,
  onPress,
  disabled,
  variant = "secondary",
}: IconButtonProps): ReactElement => {
  const { colors } = useTheme();
  const backgroundColor = variant === "cover" ? "#00000059" : colors[variants[variant].background];

  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.iconButton, { backgroundColor }]}
    >
      <Icon icon={icon} color={variant === "cover" ? "onCover" : variants[variant].foreground} />
    </Pressable>
  );
};

const centeredRow = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
} as const;

const styles = StyleSheet.create({
  button: {
    ...centeredRow,
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
  },
  flex: { flexGrow: 1 },
  busy: { opacity: 0.8 },
  textButton: {
    ...centeredRow,
    flexShrink: 1,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  iconButton: {
    ...centeredRow,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
});
