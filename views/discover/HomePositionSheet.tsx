import { router } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Column, Sheet, Text, radii } from "@/components";
import { useDeviceServices } from "@/device/services";
import { HomePositionMap } from "./HomePositionMap";
import { LocationFailureNotice } from "./LocationFailureNotice";
import { useRequestLocation } from "./usePhoneLocation";
import { useSaveHomePosition } from "./useSaveHomePosition";
import { useHomePosition } from "./useUserPosition";

export const HomePositionSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { hasTiles } = useDeviceServices().map;
  const homePosition = useHomePosition();
  const locationRequest = useRequestLocation();
  const { saveHomePosition, isSaving, isRemoving } = useSaveHomePosition(onClose);

  const savePhoneLocation = (): void =>
    locationRequest.mutate(undefined, {
      onSuccess: (position) => {
        if (position) {
          saveHomePosition(position);
        }
      },
    });

  // The map has its own screen, because a drag inside a sheet moves the sheet.
  const openMap = (): void => {
    onClose();
    router.navigate("/home-position");
  };

  return (
    <Sheet title={t("discover.home.title")} onClose={onClose}>
      <Text color="textSecondary">{t("discover.home.hint")}</Text>
      {hasTiles && homePosition && (
        <View style={{ height: 150, overflow: "hidden", borderRadius: radii.group }}>
          <HomePositionMap center={homePosition} position={homePosition} />
        </View>
      )}
      <LocationFailureNotice request={locationRequest} />
      <Column gap="sm">
        <Button
          icon={Navigation}
          title={t("discover.home.useLocation")}
          isBusy={locationRequest.isPending || isSaving}
          busyTitle={isSaving ? t("common.saving") : t("discover.location.locating")}
          onPress={savePhoneLocation}
        />
        {hasTiles && (
          <Button
            variant="secondary"
            icon={MapIcon}
            title={t("discover.home.chooseOnMap")}
            onPress={openMap}
          />
        )}
        {homePosition && (
          <Button
            variant="destructive"
            title={t("common.remove")}
            isBusy={isRemoving}
            busyTitle={t("discover.home.removing")}
            onPress={() => saveHomePosition(null)}
          />
        )}
      </Column>
    </Sheet>
  );
};
