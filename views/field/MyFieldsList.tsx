import { router } from "expo-router";
import LandPlot from "lucide-react-native/icons/land-plot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMyFields } from "@/api/fields";
import { EmptyState, ListRow, ListSkeleton, QueryList } from "@/components";
import { FieldThumbnail } from "@/views/event/FieldThumbnail";

export const MyFieldsList = (): ReactElement => {
  const { t } = useTranslation();
  const fieldsQuery = useMyFields();

  return (
    <QueryList
      query={fieldsQuery}
      skeleton={<ListSkeleton rowCount={3} imageSize={68} />}
      emptyState={
        <EmptyState
          icon={LandPlot}
          title={t("field.emptyTitle")}
          message={t("field.emptyMessage")}
          action={{ title: t("organize.addField"), onPress: () => router.navigate("/fields/new") }}
        />
      }
      renderItem={(field) => (
        <ListRow
          leading={<FieldThumbnail field={field} bookedParts={field.parts} />}
          title={field.name}
          subtitle={`${field.region} · ${t("field.partCount", { count: field.parts.length })}`}
          onPress={() => router.navigate(`/fields/${field.id}`)}
        />
      )}
    />
  );
};
