import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDiscoverFields } from "@/api/discover";
import type { DiscoverField } from "@/api/schema";
import {
  ErrorState,
  ListGroup,
  ListSkeleton,
  OptionRow,
  SearchField,
  Sheet,
  Text,
} from "@/components";
import { searchFields } from "@/models/fieldSearch";
import { setDiscoverFilters } from "@/stores/discoverFilters";
import type { DiscoverSearch } from "./useDiscoverSearch";
import { useFieldCaptions } from "./useFieldCaptions";

/** A Sheet does not virtualize its rows; the search reaches the others. */
const MAX_ROW_COUNT = 30;

interface FieldFilterSheetProps {
  search: DiscoverSearch;
  onClose: () => void;
}

// The search text is state inside the portal of the Sheet, so the input never lags behind it.
const FieldOptions = ({
  search: { position, params },
  onClose,
}: FieldFilterSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { describeField } = useFieldCaptions();
  const fieldsQuery = useDiscoverFields({ startDate: params.startDate, endDate: params.endDate });
  const [searchText, setSearchText] = useState("");
  const fields = searchFields(fieldsQuery.data ?? [], searchText, position);

  const selectField = (field: DiscoverField | null): void => {
    setDiscoverFilters({ field });
    onClose();
  };

  return (
    <>
      <SearchField
        placeholder={t("discover.searchFields")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ListGroup>
        <OptionRow
          role="radio"
          title={t("discover.allFields")}
          isSelected={!params.fieldId}
          onPress={() => selectField(null)}
        />
        {fields.slice(0, MAX_ROW_COUNT).map((field) => (
          <OptionRow
            key={field.id}
            role="radio"
            title={field.name}
            subtitle={describeField(field)}
            isSelected={field.id === params.fieldId}
            onPress={() => selectField(field)}
          />
        ))}
      </ListGroup>
      {fieldsQuery.isPending && <ListSkeleton rowCount={3} />}
      {fieldsQuery.isLoadingError && <ErrorState query={fieldsQuery} />}
      {fieldsQuery.data && fields.length === 0 && (
        <Text color="textSecondary" align="center">
          {t("discover.noMatchingField")}
        </Text>
      )}
      {fields.length > MAX_ROW_COUNT && (
        <Text variant="caption" align="center">
          {t("discover.moreFields", { fieldCount: fields.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
};

export const FieldFilterSheet = (props: FieldFilterSheetProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Sheet title={t("discover.field")} onClose={props.onClose}>
      <FieldOptions {...props} />
    </Sheet>
  );
};
