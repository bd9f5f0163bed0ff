import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { MAX_FONT_SCALE, radii, spacing, typography, useTheme } from "@/components";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  /** The last value passed to `onChange`. */
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
}

/** Keeps only the digits of pasted text. Digits after a complete code start a new one. */
export const CodeInput = ({
  code,
  hasError,
  onChange,
  onComplete,
}: CodeInputProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);

  const handleChangeText = (text: string): void => {
    const newText = code.length === CODE_LENGTH ? text.replace(code, "") : text;
    inputRef.current?.setValue(newText.replace(/\D/g, ""));
  };

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={CODE_LENGTH}
      focusColor={hasError ? colors.error : colors.accent}
      onTextChange={onChange}
      onFilled={onComplete}
      textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
      textInputProps={{
        "aria-label": t("signIn.code"),
        // The library's maxLength would truncate a pasted code that contains white space.
        maxLength: undefined,
        onChangeText: handleChangeText,
      }}
      theme={{
        containerStyle: { gap: spacing.sm },
        pinCodeContainerStyle: {
          flex: 1,
          borderWidth: 2,
          borderRadius: radii.input,
          borderColor: hasError ? colors.error : colors.surface,
          backgroundColor: colors.surface,
        },
        pinCodeTextStyle: { ...typography.cardTitle, color: colors.text },
      }}
    />
  );
};
