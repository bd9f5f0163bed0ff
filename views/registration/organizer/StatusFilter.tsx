import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RegistrationStatus, RegistrationStatusCounts } from "@/api/schema";
import { Chip, ChipRow } from "@/components";
import { getRegistrationColor } from "@/views/event/RegistrationBadge";

const STATUSES = ["pending", "approved", "checked_in", "rejected", "cancelled"] as const;

interface StatusFilterProps {
  /** Undefined matches every status. */
  value: RegistrationStatus | undefined;
  counts: RegistrationStatusCounts | undefined;
  onChange: (status: RegistrationStatus | undefined) => void;
}

export const StatusFilter = ({ value, counts, onChange }: StatusFilterProps): ReactElement => {
  const { t } = useTranslation();
  const totalCount = counts && STATUSES.reduce((sum, status) => sum + counts[status], 0);

  return (
    <ChipRow>
      {[undefined, ...STATUSES].map((status) => {
        const title = t(`registration.list.filters.${status ?? "all"}`);
        const count = status ? counts?.[status] : totalCount;
        return (
          <Chip
            key={title}
            role="radio"
            title={count === undefined ? title : `${title} ${count}`}
            dotColor={status && getRegistrationColor({ status })}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        );
      })}
    </ChipRow>
  );
};
