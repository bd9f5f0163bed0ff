import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Screen, ScreenFooter, goBack } from "@/components";
import { HomePositionMap } from "./HomePositionMap";
import { useSaveHomePosition } from "./useSaveHomePosition";
import { useHomePosition, useUserPosition } from "./useUserPosition";

export const HomePositionScreen = (): ReactElement => {
  const { t } = useTranslation();
  const homePosition = useHomePosition();
  const userPosition = useUserPosition();
  const { saveHomePosition, isSaving } = useSaveHomePosition(goBack);
  const [position, setPosition] = useState(homePosition);

  return (
    <Screen title={t("discover.home.title")} subtitle={t("discover.home.mapHint")}>
      <Column flex>
        <HomePositionMap
          center={homePosition ?? userPosition}
          position={position}
          onChange={setPosition}
        />
      </Column>
      <ScreenFooter>
        <Button
          flex
          title={t("common.save")}
          disabled={!position}
          isBusy={isSaving}
          busyTitle={t("common.saving")}
          onPress={() => saveHomePosition(position)}
        />
      </ScreenFooter>
    </Screen>
  );
};
