import { Stack, router } from "expo-router";
import { Fragment, type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSessionStore } from "@/stores/session";
import { DisplayNameScreen } from "@/views/signIn/DisplayNameScreen";
import { SignInFlow } from "@/views/signIn/SignInFlow";
import { AccountSync } from "./AccountSync";

/** Mounts `children` for a signed-in user with a display name, and again for each new account. */
const SignedInOnly = ({ children }: PropsWithChildren): ReactElement | null => {
  const user = useSessionStore((state) => state.user);

  return user?.displayName ? <Fragment key={user.id}>{children}</Fragment> : null;
};

/** Sign-in covers the stack and is not a route, so a link opened while signed out survives it. */
export const RootNavigator = (): ReactElement => {
  const user = useSessionStore((state) => state.user);

  // The next account must start on Discover, and not on the screens of the previous one.
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (previousState.user && !state.user) {
          router.dismissTo("/");
        }
      }),
    [],
  );

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SignedInOnly>{children}</SignedInOnly>}
      />
      <SignedInOnly>
        <AccountSync />
      </SignedInOnly>
      {!user?.displayName && (
        <View style={StyleSheet.absoluteFill}>{user ? <DisplayNameScreen /> : <SignInFlow />}</View>
      )}
    </>
  );
};
