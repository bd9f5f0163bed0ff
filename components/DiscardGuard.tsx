import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Asks before the user goes back from a screen with `hasChanges`. After a save, leave with
 * `router.replace` or `router.dismissTo`, which it lets through.
 */
export const DiscardGuard = ({ hasChanges }: { hasChanges: boolean }): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        icon={TriangleAlert}
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        confirmTitle={t("common.discard.confirm")}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};
