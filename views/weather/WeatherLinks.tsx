import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Row, TextButton, showErrorToast } from "@/components";

const openUrl = (url: string): void => void Linking.openURL(url).catch(showErrorToast);

export const openCivilProtectionMap = (): void =>
  openUrl("https://civilprotection.gov.gr/arxeio-imerision-xartwn");

export const CivilProtectionLink = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Row>
      <TextButton
        icon={ExternalLink}
        title={t("weather.civilProtectionMap")}
        onPress={openCivilProtectionMap}
      />
    </Row>
  );
};

/** The credit that the CC BY 4.0 licence of the forecast requires. */
export const OpenMeteoCredit = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <TextButton
      color="textSecondary"
      title={t("weather.credit")}
      onPress={() => openUrl("https://open-meteo.com/")}
    />
  );
};
