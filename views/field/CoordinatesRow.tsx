import Copy from "lucide-react-native/icons/copy";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import type { FieldSummary } from "@/api/schema";
import { Column, IconButton, ListRow, Row, copyText, showErrorToast, spacing } from "@/components";
import { formatCoordinates } from "@/utils/coordinates";

/** Returns the link that shows the position of the field in the phone's own maps app. */
const buildMapsLink = ({ name, lat, lng }: FieldSummary): string =>
  Platform.OS === "ios"
    ? `maps://?ll=${lat},${lng}&q=${encodeURIComponent(name)}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;

export const CoordinatesRow = ({ field }: { field: FieldSummary }): ReactElement => {
  const { t } = useTranslation();
  const coordinates = formatCoordinates(field);

  return (
    <Row style={{ paddingRight: spacing.sm }}>
      <Column flex>
        <ListRow
          icon={Navigation}
          title={t("field.openInMaps")}
          subtitle={coordinates}
          trailing={null}
          onPress={() => void Linking.openURL(buildMapsLink(field)).catch(showErrorToast)}
        />
      </Column>
      <IconButton
        variant="raised"
        icon={Copy}
        label={t("field.copyCoordinates")}
        onPress={() => copyText(coordinates)}
      />
    </Row>
  );
};
