import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Column, FormTextField, Notice, Row } from "@/components";
import { useDeviceServices } from "@/device/services";
import type { Position } from "@/models/position";
import { isNearGreece, parseCoordinates } from "@/utils/coordinates";
import { LocationFailureNotice } from "@/views/discover/LocationFailureNotice";
import { useRequestLocation } from "@/views/discover/usePhoneLocation";
import { type FieldForm, setFormPosition } from "./fieldForm";

interface PositionInputProps {
  form: FieldForm;
  /** Undefined while the input is empty or invalid. */
  position?: Position;
  onPickOnMap: () => void;
}

export const PositionInput = ({
  form,
  position,
  onPickOnMap,
}: PositionInputProps): ReactElement => {
  const { t } = useTranslation();
  const { hasTiles } = useDeviceServices().map;
  const locationRequest = useRequestLocation("precise");

  const validateCoordinates = (text: string): string | undefined => {
    const { error } = parseCoordinates(text);
    return error && t(`field.editor.coordinatesErrors.${error}`);
  };

  const applyPhonePosition = (phonePosition: Position | null): void => {
    if (phonePosition) {
      setFormPosition(form, phonePosition);
    }
  };

  return (
    <Column gap="xs">
      <FormTextField
        control={form.control}
        name="coordinates"
        validate={validateCoordinates}
        label={t("field.editor.coordinates")}
        placeholder={t("field.editor.coordinatesExample")}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        onChange={() => form.clearErrors("coordinates")}
      />
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {hasTiles && (
          <Chip icon={MapPin} title={t("field.editor.pickOnMap")} onPress={onPickOnMap} />
        )}
        <Chip
          icon={LocateFixed}
          title={t(
            locationRequest.isPending ? "discover.location.locating" : "discover.location.use",
          )}
          disabled={locationRequest.isPending}
          onPress={() => locationRequest.mutate(undefined, { onSuccess: applyPhonePosition })}
        />
      </Row>
      <LocationFailureNotice request={locationRequest} />
      {position && !isNearGreece(position) && (
        <Notice icon={TriangleAlert} color="warning" message={t("field.editor.outsideGreece")} />
      )}
    </Column>
  );
};
