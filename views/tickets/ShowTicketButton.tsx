import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components";

interface ShowTicketButtonProps {
  registrationId: string;
  flex?: boolean;
}

export const ShowTicketButton = ({ registrationId, flex }: ShowTicketButtonProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Button
      flex={flex}
      icon={QrCode}
      title={t("tickets.show")}
      onPress={() => router.navigate(`/tickets/${registrationId}`)}
    />
  );
};
