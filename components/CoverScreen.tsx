import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "./Layout";
import { ScreenHeader } from "./Screen";
import { ScreenScrollView } from "./ScreenScrollView";
import { useTheme } from "./theme";

/** The scroll offset at which the buttons of the cover have left the screen. */
const COMPACT_HEADER_OFFSET = 56;

interface CoverScreenProps {
  /** `title`, `subtitle` and `actions` are those of the header that replaces the cover. */
  title: string;
  subtitle?: string;
  actions: ReactNode;
  isCoverDark?: boolean;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** A screen whose first child is a cover that extends under the status bar. */
export const CoverScreen = ({
  isCoverDark,
  footer,
  onRefresh,
  children,
  ...header
}: PropsWithChildren<CoverScreenProps>): ReactElement => {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [isHeaderCompact, setIsHeaderCompact] = useState(false);

  return (
    <Column flex style={{ backgroundColor: colors.background }}>
      {isCoverDark && isFocused && !isHeaderCompact && <StatusBar style="light" />}
      <ScreenScrollView
        onRefresh={onRefresh}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderCompact(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)
        }
      >
        {children}
      </ScreenScrollView>
      {isHeaderCompact && (
        <View style={[styles.compactHeader, { backgroundColor: colors.background }]}>
          <ScreenHeader {...header} />
        </View>
      )}
      {footer}
    </Column>
  );
};

const styles = StyleSheet.create({
  compactHeader: { position: "absolute", top: 0, left: 0, right: 0 },
});
