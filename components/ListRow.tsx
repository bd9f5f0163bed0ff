import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { type ColorName, useTheme } from "./theme";

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The colour of the status edge. State the status in text too. */
  edgeColor?: ColorName;
  /** Shown under `subtitle`. */
  children?: ReactNode;
}

const RowContent = ({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  trailing,
  edgeColor,
  children,
}: RowContentProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Row gap="md" style={styles.row}>
      {edgeColor && <View style={[styles.edge, { backgroundColor: colors[edgeColor] }]} />}
      {icon && <Icon icon={icon} color={titleColor ?? "accent"} />}
      {leading}
      <Column flex>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
};

/** With `onPress`, the row is one button, and `trailing` defaults to a chevron. */
export const ListRow = ({
  onPress,
  ...content
}: RowContentProps & { onPress?: () => void }): ReactElement =>
  onPress ? (
    <Pressable onPress={onPress}>
      <RowContent
        trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
        {...content}
      />
    </Pressable>
  ) : (
    <RowContent {...content} />
  );

interface SelectionMarkProps {
  role: "radio" | "checkbox";
  isSelected: boolean;
}

export const SelectionMark = ({ role, isSelected }: SelectionMarkProps): ReactElement => {
  const [selectedIcon, emptyIcon] =
    role === "radio" ? [CircleCheck, Circle] : [SquareCheck, Square];

  return (
    <Icon
      icon={isSelected ? selectedIcon : emptyIcon}
      color={isSelected ? "accent" : "textSecondary"}
      size={22}
    />
  );
};

interface OptionRowProps extends Omit<RowContentProps, "trailing">, SelectionMarkProps {
  onPress: () => void;
  disabled?: boolean;
}

export const OptionRow = ({
  role,
  isSelected,
  onPress,
  disabled,
  ...content
}: OptionRowProps): ReactElement => (
  <Pressable role={role} aria-checked={isSelected} disabled={disabled} onPress={onPress}>
    <RowContent {...content} trailing={<SelectionMark role={role} isSelected={isSelected} />} />
  </Pressable>
);

interface SwitchRowProps extends Omit<RowContentProps, "trailing"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export const SwitchRow = ({ value, onChange, ...content }: SwitchRowProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <RowContent
      {...content}
      trailing={
        <Switch
          aria-label={content.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.textSecondary }}
          thumbColor={colors.onCover}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: 14, paddingVertical: 11 },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
});
