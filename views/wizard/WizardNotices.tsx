import BellRing from "lucide-react-native/icons/bell-ring";
import FilePen from "lucide-react-native/icons/file-pen";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, TextButton } from "@/components";
import type { WizardState } from "./useEventWizard";

interface WizardNoticesProps {
  wizard: WizardState;
  canStartOver: boolean;
  /** Whether a refused publish has left the current values on the server as a draft. */
  isStoredAsDraft: boolean;
}

export const WizardNotices = ({
  wizard,
  canStartOver,
  isStoredAsDraft,
}: WizardNoticesProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      {wizard.isRestored && canStartOver && (
        <Notice
          icon={RotateCcw}
          message={t("wizard.restored")}
          action={<TextButton title={t("wizard.startOver")} onPress={wizard.discardChanges} />}
        />
      )}
      {wizard.publishedEvent && (
        <Notice icon={BellRing} color="info" message={t("wizard.publishedNotice")} />
      )}
      {isStoredAsDraft && (
        <Notice icon={FilePen} color="warning" message={t("wizard.storedAsDraft")} />
      )}
    </>
  );
};
