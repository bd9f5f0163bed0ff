import CalendarIcon from "lucide-react-native/icons/calendar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow, spacing } from "@/components";
import type { DateFilter } from "@/models/discoverFilters";
import { useFormatter } from "@/utils/formatter";
import { DateFilterSheet } from "./DateFilterSheet";
import { FieldFilterSheet } from "./FieldFilterSheet";
import { HomePositionSheet } from "./HomePositionSheet";
import { RadiusFilterSheet } from "./RadiusFilterSheet";
import type { DiscoverSearch } from "./useDiscoverSearch";

export const FilterBar = ({ search }: { search: DiscoverSearch }): ReactElement => {
  const { t } = useTranslation();
  const { formatDistance, formatShortDate } = useFormatter();
  const [openSheet, setOpenSheet] = useState<"radius" | "date" | "field" | "home">();
  const { dateFilter, field, params } = search;

  const closeSheet = (): void => setOpenSheet(undefined);

  const formatDateFilter = (filter: DateFilter): string =>
    "date" in filter ? formatShortDate(filter.date) : t(`discover.datePresets.${filter.preset}`);

  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }}>
      <ChipRow>
        <Chip
          title={params.radiusKm ? formatDistance(params.radiusKm) : t("discover.anyDistance")}
          trailingIcon={ChevronDown}
          isSelected={params.radiusKm !== undefined}
          onPress={() => setOpenSheet("radius")}
        />
        <Chip
          title={dateFilter ? formatDateFilter(dateFilter) : t("discover.anyDate")}
          icon={CalendarIcon}
          isSelected={dateFilter !== null}
          onPress={() => setOpenSheet("date")}
        />
        <Chip
          title={field?.name ?? t("discover.anyField")}
          icon={MapPin}
          isSelected={field !== null}
          onPress={() => setOpenSheet("field")}
        />
      </ChipRow>
      {openSheet === "radius" && (
        <RadiusFilterSheet
          search={search}
          onEditHome={() => setOpenSheet("home")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "date" && <DateFilterSheet search={search} onClose={closeSheet} />}
      {openSheet === "field" && <FieldFilterSheet search={search} onClose={closeSheet} />}
      {openSheet === "home" && <HomePositionSheet onClose={closeSheet} />}
    </View>
  );
};
