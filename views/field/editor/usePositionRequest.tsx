import { useMutation } from "@tanstack/react-query";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, TextButton, showErrorToast } from "@/components";
import { useDeviceServices } from "@/device/services";
import type { Position } from "@/models/position";

interface PositionRequest {
  requestPosition: (onPosition: (position: Position) => void) => void;
  isLocating: boolean;
  /** Explains a denied permission, after a request that met one. */
  permissionNotice: ReactNode;
}

/** Reads the phone's position on demand, asking for the permission first. */
export const usePositionRequest = (): PositionRequest => {
  const { t } = useTranslation();
  const { location, openSettings } = useDeviceServices();
  const { mutate, isPending, data } = useMutation({
    mutationFn: async () =>
      (await location.requestPermission()) === "granted" ? location.getPosition() : null,
    onError: () => showErrorToast(t("field.editor.locationUnavailable")),
  });

  return {
    requestPosition: (onPosition) =>
      mutate(undefined, {
        onSuccess: (position) => {
          if (position) {
            onPosition(position);
          }
        },
      }),
    isLocating: isPending,
    permissionNotice: data === null && (
      <Notice
        icon={LocateOff}
        color="warning"
        message={t("field.editor.locationDenied")}
        action={
          <TextButton title={t("field.editor.settings")} onPress={() => void openSettings()} />
        }
      />
    ),
  };
};
