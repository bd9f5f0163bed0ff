import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useField } from "@/api/fields";
import type { Event } from "@/api/schema";
import { ListGroup, ListRow, Pressable, Section } from "@/components";
import { hasErrorCode } from "@/models/errors";
import { buildFieldLayout } from "@/models/fieldLayout";
import { CoordinatesRow } from "./CoordinatesRow";
import { FieldMapPreview } from "./map/FieldMapPreview";

/** Only the hotspots come from the field query, so the section also works offline. */
export const EventLocationSection = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const { data: field, error } = useField(event.fieldId);
  const isFieldDeleted = hasErrorCode(error, "not_found");
  const layout = buildFieldLayout({
    ...event.field,
    parts: event.fieldParts,
    hotspots: field?.hotspots ?? [],
  });
  const preview = <FieldMapPreview layout={layout} height={210} />;

  return (
    <Section title={t("field.location")}>
      <ListGroup>
        {isFieldDeleted ? (
          preview
        ) : (
          <Pressable
            aria-label={t("field.openMap")}
            onPress={() => router.navigate(`/fields/${event.fieldId}/map`)}
          >
            {preview}
          </Pressable>
        )}
        <ListRow
          icon={MapPin}
          title={event.field.name}
          subtitle={[event.field.region, ...layout.parts.map(({ name }) => name)].join(" · ")}
          onPress={isFieldDeleted ? undefined : () => router.navigate(`/fields/${event.fieldId}`)}
        />
        <CoordinatesRow field={event.field} />
      </ListGroup>
    </Section>
  );
};
