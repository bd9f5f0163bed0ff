import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from "react-native";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { InsideSheetContext } from "./Sheet";
import { MAX_FONT_SCALE, Text } from "./Text";
import { fontFamilies, radii, spacing, useTheme } from "./theme";

interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input without a frame, in the theme's font, that keeps an enclosing Sheet above the keyboard. */
export const TextInput = ({ style, ...rest }: TextInputProps): ReactElement => {
  const { colors } = useTheme();
  const Input = (
    use(InsideSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[{ color: colors.text, fontFamily: fontFamilies.regular, fontSize: 16 }, style]}
      {...rest}
    />
  );
};

export const InputError = ({ message }: { message: string }): ReactElement => (
  <Row role="alert" aria-live="polite" align="flex-start" style={styles.error}>
    <Column style={styles.errorIcon}>
      <Icon icon={CircleAlert} color="error" size={14} />
    </Column>
    <Text variant="caption" color="error">
      {message}
    </Text>
  </Row>
);

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const TextField = ({
  label,
  hidesLabel,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...rest
}: TextFieldProps): ReactElement => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.surface;

  return (
    <Column style={styles.field}>
      {!hidesLabel && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          {...rest}
        />
        {trailing}
      </Row>
      {error ? <InputError message={error} /> : hint && <Text variant="caption">{hint}</Text>}
    </Column>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { paddingHorizontal: spacing.md, borderWidth: 2, borderRadius: radii.input },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingHorizontal: 0, paddingVertical: 10 },
  multiline: { minHeight: 104, maxHeight: 240, textAlignVertical: "top" },
  error: { gap: 6, flexShrink: 1 },
  errorIcon: { paddingTop: 2 },
});
