import House from "lucide-react-native/icons/house";
import Navigation from "lucide-react-native/icons/navigation";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Column, IconButton, Row, Text, TextButton, spacing } from "@/components";
import { dismissLocationPrompt } from "@/stores/discoverFilters";
import { LocationFailureNotice } from "./LocationFailureNotice";
import { useRequestLocation } from "./usePhoneLocation";

/** Explains what the location is for, before the system asks for it. */
export const LocationPrompt = ({ onSetHome }: { onSetHome: () => void }): ReactElement => {
  const { t } = useTranslation();
  const locationRequest = useRequestLocation();

  return (
    <Card style={{ gap: 0, paddingBottom: locationRequest.isError ? spacing.md : spacing.xs }}>
      <Column style={styles.text}>
        <Text variant="rowTitle">{t("discover.location.promptTitle")}</Text>
        <Text variant="caption">{t("discover.location.promptMessage")}</Text>
      </Column>
      <Row wrap style={styles.actions}>
        <TextButton
          icon={Navigation}
          title={t(`discover.location.${locationRequest.isPending ? "locating" : "use"}`)}
          disabled={locationRequest.isPending}
          onPress={() => locationRequest.mutate()}
        />
        <TextButton icon={House} title={t("discover.home.set")} onPress={onSetHome} />
      </Row>
      <LocationFailureNotice request={locationRequest} />
      <View style={styles.dismiss}>
        <IconButton
          icon={X}
          label={t("discover.location.dismiss")}
          onPress={dismissLocationPrompt}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  text: { marginRight: spacing.xl },
  actions: { columnGap: spacing.md },
  dismiss: { position: "absolute", top: 2, right: 0 },
});
