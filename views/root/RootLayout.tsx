import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import ErrorBoundary from "react-native-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { persistOptions, queryClient } from "@/api/queryClient";
import { ToastHost, useTheme } from "@/components";
import { CrashScreen } from "./CrashScreen";
import { RootNavigator } from "./RootNavigator";
import { useStartup } from "./useStartup";

export const RootLayout = (): ReactElement | null => {
  const { colors, isDark } = useTheme();
  const isReady = useStartup();
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ThemeProvider
        value={{
          ...navigationTheme,
          colors: { ...navigationTheme.colors, background: colors.background },
        }}
      >
        <KeyboardProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <BottomSheetModalProvider>
                <RootNavigator />
              </BottomSheetModalProvider>
            </ErrorBoundary>
            <ToastHost />
          </PersistQueryClientProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};
