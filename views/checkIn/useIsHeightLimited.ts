import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

/** Reports whether less than `requiredHeight` is free between the status bar and the keyboard. */
export const useIsHeightLimited = (requiredHeight: number): boolean => {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  return frame.height - insets.top - keyboardHeight < requiredHeight;
};
