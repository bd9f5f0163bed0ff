import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, createContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/utils/useBackButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { radii, spacing, useTheme } from "./theme";

export const InsideSheetContext = createContext(false);

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
    />
  );
};

// The library's background and handle have English accessibility labels that cannot be translated.
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    />
  );
};

const Handle = (): ReactElement => {
  const { colors } = useTheme();

  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
};

interface SheetProps {
  title: string;
  /** Leaves `title` to screen readers. */
  hidesTitle?: boolean;
  caption?: string;
  /** Called when the user dismisses the sheet. The parent must then unmount it. */
  onClose: () => void;
}

/**
 * A bottom sheet that opens on mount and closes on unmount: `{isOpen && <Sheet … />}`. Its children
 * render in a portal at the root, so they receive no context from the screen.
 */
export const Sheet = ({
  title,
  hidesTitle,
  caption,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement => {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  const handleDismiss = (): void => {
    // The library also reports the dismissal that follows an unmount, when the ref is null.
    if (modalRef.current) {
      onClose();
    }
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InsideSheetContext value>
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            gap="md"
            style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
          >
            {!hidesTitle && (
              <Row wrap gap="sm" justify="space-between">
                <Text variant="section" role="heading">
                  {title}
                </Text>
                {caption && <Text variant="caption">{caption}</Text>}
              </Row>
            )}
            {children}
          </Column>
        </InsideSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
