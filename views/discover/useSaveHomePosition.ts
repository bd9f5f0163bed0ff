import { useTranslation } from "react-i18next";
import { useUpdateUser } from "@/api/account";
import { showErrorToast, showSuccessToast } from "@/components";
import { roundPosition } from "@/models/discoverFilters";
import type { Position } from "@/models/position";

interface HomePositionMutation {
  /** A null `position` removes the home position. */
  saveHomePosition: (position: Position | null) => void;
  isSaving: boolean;
  isRemoving: boolean;
}

export const useSaveHomePosition = (onSaved: () => void): HomePositionMutation => {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateUser();

  const saveHomePosition = (position: Position | null): void => {
    const { lat, lng } = position ? roundPosition(position) : { lat: null, lng: null };
    mutate(
      { homeLat: lat, homeLng: lng },
      {
        onSuccess: () => {
          showSuccessToast(position ? t("discover.home.saved") : t("discover.home.removed"));
          onSaved();
        },
        onError: showErrorToast,
      },
    );
  };

  return {
    saveHomePosition,
    isSaving: isPending && variables.homeLat !== null,
    isRemoving: isPending && variables.homeLat === null,
  };
};
