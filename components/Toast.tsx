import * as Haptics from "expo-haptics";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { hasErrorCode } from "@/models/errors";
import { getErrorMessage } from "@/utils/errorMessage";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { radii, spacing, useTheme } from "./theme";

const showToast = (type: "success" | "error", message: string): void => {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(type === "success" ? Success : Error);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type, text1: message, visibilityTime: type === "success" ? 2500 : 5000 });
};

export const showSuccessToast = (message: string): void => showToast("success", message);

/** Shows `error`, a thrown value or a translated message. An ended session also opens sign-in. */
export const showErrorToast = (error: unknown): void => {
  showToast("error", typeof error === "string" ? error : getErrorMessage(error));
  if (hasErrorCode(error, "unauthorized")) {
    router.navigate("/sign-in");
  }
};

const ToastMessage = ({
  type,
  text1,
  isVisible,
  hide,
}: ToastConfigParams<unknown>): ReactElement | null => {
  const { colors } = useTheme();

  if (!isVisible) {
    return null;
  }
  return (
    <Pressable
      role="alert"
      onPress={() => hide()}
      style={[styles.toast, { backgroundColor: colors.surfaceRaised }]}
    >
      {type === "success" ? (
        <Icon icon={CircleCheck} color="success" />
      ) : (
        <Icon icon={CircleAlert} color="error" />
      )}
      <Text weight="semibold">{text1}</Text>
    </Pressable>
  );
};

const toastConfig: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export const ToastHost = (): ReactElement => {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "92%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
    boxShadow: "0 6px 24px #00000038",
  },
});
