import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, MIN_TOUCH_SIZE, Row, TextButton } from "@/components";

interface SelectionHeaderProps {
  selectTitle: string;
  canSelect: boolean;
  hasSelection: boolean;
  disabled: boolean;
  onSelect: () => void;
  onClear: () => void;
}

/** A heading, `children`, with a button that selects or clears the rows below it. */
export const SelectionHeader = ({
  selectTitle,
  canSelect,
  hasSelection,
  disabled,
  onSelect,
  onClear,
  children,
}: PropsWithChildren<SelectionHeaderProps>): ReactElement => {
  const { t } = useTranslation();

  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column flex>{children}</Column>
      {hasSelection ? (
        <TextButton title={t("common.clear")} onPress={onClear} />
      ) : (
        canSelect && <TextButton title={selectTitle} disabled={disabled} onPress={onSelect} />
      )}
    </Row>
  );
};
