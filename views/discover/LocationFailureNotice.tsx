import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Notice, TextButton } from "@/components";
import { useDeviceServices } from "@/device/services";
import { useDiscoverStore } from "@/stores/discoverFilters";
import type { LocationMutation } from "./usePhoneLocation";

/** Explains why `request` gave no position. */
export const LocationFailureNotice = ({
  request,
}: {
  request: LocationMutation;
}): ReactElement | null => {
  const { t } = useTranslation();
  const { openSettings } = useDeviceServices();
  // A position arrives without a new request after the permission is granted in the settings.
  const hasPosition = useDiscoverStore((state) => state.phonePosition !== null);

  if (request.isError) {
    return <Notice icon={MapPinOff} color="warning" message={t("discover.location.failed")} />;
  }
  if (request.data === null && !hasPosition) {
    return (
      <Column>
        <Notice icon={MapPinOff} color="warning" message={t("discover.location.denied")} />
        <TextButton title={t("common.openSettings")} onPress={() => void openSettings()} />
      </Column>
    );
  }
  return null;
};
