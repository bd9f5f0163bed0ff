import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components";
import type { PartLayout } from "@/models/fieldLayout";
import { findOverlappingPairs } from "@/models/polygonArea";
import { getPartTitle } from "@/views/field/fieldText";

const MAX_OVERLAP_WARNING_COUNT = 5;

export const OverlapWarning = ({ parts }: { parts: PartLayout[] }): ReactElement | null => {
  const { t } = useTranslation();
  const warnings = useMemo(() => {
    const titledParts = parts.map((part, index) => ({
      ...part,
      title: getPartTitle(t, part.name, index),
    }));
    return findOverlappingPairs(titledParts)
      .slice(0, MAX_OVERLAP_WARNING_COUNT)
      .map(([first, second]) =>
        t("field.editor.overlapTitle", { first: first.title, second: second.title }),
      );
  }, [parts, t]);

  return warnings.length === 0 ? null : (
    <Notice
      icon={TriangleAlert}
      color="warning"
      title={warnings.join("\n")}
      message={t("field.editor.overlapMessage")}
    />
  );
};
