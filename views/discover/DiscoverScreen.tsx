import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, MIN_TOUCH_SIZE, Screen, SegmentedControl } from "@/components";
import { NotificationBell } from "@/views/notifications/NotificationBell";
import { DiscoverList } from "./DiscoverList";
import { DiscoverMap } from "./DiscoverMap";
import { FilterBar } from "./FilterBar";
import { SearchAreaCaption } from "./SearchAreaCaption";
import { useDiscoverSearch } from "./useDiscoverSearch";
import { usePhoneLocationSync } from "./usePhoneLocation";

export const DiscoverScreen = (): ReactElement => {
  const { t } = useTranslation();
  const search = useDiscoverSearch();
  usePhoneLocationSync();
  const [viewMode, setViewMode] = useState<"list" | "map">("list");

  return (
    <Screen
      kind="tab"
      title={t("common.tabs.discover")}
      subtitle={<SearchAreaCaption search={search} />}
      actions={
        <>
          {/* Without a width, Yoga grows the segments over the title and the bell. */}
          <Column style={{ width: 2 * MIN_TOUCH_SIZE }}>
            <SegmentedControl
              segments={[
                { value: "list", title: t("discover.list"), icon: List },
                { value: "map", title: t("discover.map"), icon: MapIcon },
              ]}
              value={viewMode}
              onChange={setViewMode}
            />
          </Column>
          <NotificationBell />
        </>
      }
    >
      <FilterBar search={search} />
      {viewMode === "list" ? <DiscoverList search={search} /> : <DiscoverMap search={search} />}
    </Screen>
  );
};
