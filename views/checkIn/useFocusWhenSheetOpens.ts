import { useBottomSheet } from "@gorhom/bottom-sheet";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** The animated index runs from -1, closed, to 0, open. */
const ALMOST_OPEN_INDEX = -0.1;

/**
 * Returns the ref of an input that gets the focus once, when the enclosing Sheet has opened.
 * `autoFocus` would scroll to the input while it is still below the screen.
 */
export const useFocusWhenSheetOpens = (): RefObject<TextInput | null> => {
  const { animatedIndex } = useBottomSheet();
  const inputRef = useRef<TextInput>(null);
  const [hasOpened, setHasOpened] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() > ALMOST_OPEN_INDEX,
    (isOpen, wasOpen) => {
      if (isOpen && !wasOpen) {
        scheduleOnRN(setHasOpened, true);
      }
    },
  );
  useEffect(() => {
    if (hasOpened) {
      inputRef.current?.focus();
    }
  }, [hasOpened]);

  return inputRef;
};
