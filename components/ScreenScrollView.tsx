import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "./theme";
import { useRefreshControl } from "./useRefreshControl";

/** The height of a ScreenFooter and of the error under the focused input. */
const KEYBOARD_OFFSET = 130;

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The padded content of a Screen, which keeps the focused input above the keyboard. */
export const ScreenScrollView = ({
  onRefresh,
  contentContainerStyle,
  ...rest
}: ScreenScrollViewProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={[
        {
          flexGrow: 1,
          gap: spacing.md,
          paddingHorizontal: spacing.lg,
          paddingTop: spacing.xs,
          paddingBottom: insets.bottom + spacing.lg,
        },
        contentContainerStyle,
      ]}
      {...rest}
    />
  );
};
