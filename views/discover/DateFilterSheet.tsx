import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Calendar, Chip, Row, Sheet, spacing } from "@/components";
import { DATE_PRESETS, type DateFilter } from "@/models/discoverFilters";
import { setDiscoverFilters } from "@/stores/discoverFilters";
import type { DiscoverSearch } from "./useDiscoverSearch";

interface DateFilterSheetProps {
  search: DiscoverSearch;
  onClose: () => void;
}

export const DateFilterSheet = ({
  search: { dateFilter, today },
  onClose,
}: DateFilterSheetProps): ReactElement => {
  const { t } = useTranslation();

  const selectFilter = (filter: DateFilter | null): void => {
    setDiscoverFilters({ dateFilter: filter });
    onClose();
  };

  return (
    <Sheet title={t("discover.date")} onClose={onClose}>
      <Row wrap role="radiogroup" style={{ columnGap: spacing.sm }}>
        <Chip
          role="radio"
          title={t("discover.allDates")}
          isSelected={!dateFilter}
          onPress={() => selectFilter(null)}
        />
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            title={t(`discover.datePresets.${preset}`)}
            isSelected={
              dateFilter !== null && "preset" in dateFilter && dateFilter.preset === preset
            }
            onPress={() => selectFilter({ preset })}
          />
        ))}
      </Row>
      <Calendar
        date={dateFilter && "date" in dateFilter ? dateFilter.date : undefined}
        minDate={today}
        onChange={(date) => selectFilter({ date })}
      />
    </Sheet>
  );
};
