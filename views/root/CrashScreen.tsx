import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components";

export const CrashScreen = ({ resetError }: { resetError: () => void }): ReactElement => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CircleAlert}
      title={t("common.errors.unexpected")}
      message={t("common.errors.crashHint")}
      action={{ title: t("common.retry"), onPress: resetError }}
    />
  );
};
