import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components";
import { usePendingScanCount } from "@/stores/scanQueue";

/** Warns when this phone holds scans that the server has not received. */
export const PendingScansNotice = ({
  consequence,
}: {
  consequence: string;
}): ReactElement | null => {
  const { t } = useTranslation();
  const count = usePendingScanCount();

  return count === 0 ? null : (
    <Notice
      icon={CloudOff}
      color="warning"
      title={t("profile.pendingScans", { count })}
      message={consequence}
    />
  );
};
