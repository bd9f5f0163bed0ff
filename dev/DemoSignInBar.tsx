import type { ReactElement } from "react";
import { buildApiUrl, sendRequest } from "@/api/client";
import { Row, Text, TextButton, showErrorToast, useTheme } from "@/components";
import { useSessionStore, useTokenStore } from "@/stores/session";
import { previewServices } from "./previewServices";

const DEMO_ROLES = ["Player", "Captain", "Organizer"];

const signInAsDemoRole = async (role: string): Promise<void> => {
  const response = await fetch(buildApiUrl(`/dev/demo-tokens/${role.toLowerCase()}`), {
    method: "POST",
  });
  const token = await response.text();
  await previewServices.tokenStorage.writeToken(token);
  useTokenStore.setState({ token });
  useSessionStore.setState({ user: await sendRequest((client) => client.GET("/me")) });
};

/** Offers the demo accounts while signed out. The first use loads the demo data. */
export const DemoSignInBar = (): ReactElement | null => {
  const { colors } = useTheme();
  const user = useSessionStore((state) => state.user);

  if (user) {
    return null;
  }
  return (
    <Row id="demo-sign-in" gap="lg" justify="center" style={{ backgroundColor: colors.surface }}>
      <Text variant="caption">Demo:</Text>
      {DEMO_ROLES.map((role) => (
        <TextButton
          key={role}
          title={role}
          onPress={() => void signInAsDemoRole(role).catch(showErrorToast)}
        />
      ))}
    </Row>
  );
};
