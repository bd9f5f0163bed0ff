import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import FilePen from "lucide-react-native/icons/file-pen";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, SheetHeading } from "@/components";

interface LeaveGuardProps {
  hasChanges: boolean;
  /** When given, the back button and gesture call it and the screen stays. */
  onPreviousStep?: () => void;
  onDiscard: () => void;
}

/** Asks whether to keep or discard unsaved input before the wizard closes. `router.dismissTo` passes. */
export const LeaveGuard = ({
  hasChanges,
  onPreviousStep,
  onDiscard,
}: LeaveGuardProps): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges || onPreviousStep !== undefined, ({ data: { action } }) => {
    if (action.type === "POP_TO") {
      navigation.dispatch(action);
    } else if (onPreviousStep) {
      onPreviousStep();
    } else {
      setLeaveAction(action);
    }
  });

  if (!leaveAction) {
    return null;
  }

  const closeSheet = (): void => setLeaveAction(null);
  const leaveScreen = (): void => navigation.dispatch(leaveAction);
  const discardAndLeave = (): void => {
    onDiscard();
    leaveScreen();
  };

  return (
    <Sheet title={t("wizard.leave.title")} hidesTitle onClose={closeSheet}>
      <SheetHeading
        icon={FilePen}
        title={t("wizard.leave.title")}
        message={t("wizard.leave.message")}
      />
      <Button title={t("wizard.leave.keep")} onPress={leaveScreen} />
      <Button variant="destructive" title={t("common.discard.confirm")} onPress={discardAndLeave} />
      <Button variant="secondary" title={t("common.back")} onPress={closeSheet} />
    </Sheet>
  );
};
