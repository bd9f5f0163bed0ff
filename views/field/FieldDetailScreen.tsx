import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidateResources } from "@/api/queryClient";
import type { Field } from "@/api/schema";
import {
  Column,
  CoverScreen,
  IconButton,
  ListGroup,
  type QueryState,
  Section,
  StaleDataNotice,
  Text,
} from "@/components";
import { buildFieldLayout } from "@/models/fieldLayout";
import { useSessionStore } from "@/stores/session";
import { useFieldCaptions } from "@/views/discover/useFieldCaptions";
import { WeatherPanel } from "@/views/weather/WeatherPanel";
import { CoordinatesRow } from "./CoordinatesRow";
import { FieldLoader } from "./FieldLoader";
import { FieldMapHeader } from "./FieldMapHeader";
import { UpcomingEventsSection } from "./UpcomingEventsSection";
import { formatArea } from "./fieldText";
import { FieldLegend } from "./map/FieldLegend";

const LONG_NAME_LENGTH = 36;

interface FieldDetailProps {
  field: Field;
  query: QueryState<Field>;
}

const FieldDetail = ({ field, query }: FieldDetailProps): ReactElement => {
  const { t } = useTranslation();
  const { appendDistance } = useFieldCaptions();
  const isOwner = useSessionStore((state) => state.user?.id === field.ownerId);
  const layout = buildFieldLayout(field);
  const captionParts = [
    appendDistance(field.region, field),
    field.boundary && formatArea(t, layout.boundary),
  ];

  const refreshScreen = (): Promise<unknown> => {
    // Not awaited, so that a slow weather source does not prolong the spinner.
    void invalidateResources("events", "weather");
    return query.refetch();
  };

  const renderEditButton = (variant: "raised" | "secondary"): ReactElement | null =>
    isOwner ? (
      <IconButton
        variant={variant}
        icon={Pencil}
        label={t("field.editor.editTitle")}
        onPress={() => router.navigate(`/fields/${field.id}/edit`)}
      />
    ) : null;

  return (
    <CoverScreen
      title={field.name}
      actions={renderEditButton("secondary")}
      onRefresh={refreshScreen}
    >
      <FieldMapHeader fieldId={field.id} layout={layout} action={renderEditButton("raised")} />
      <Column>
        <Text variant={field.name.length > LONG_NAME_LENGTH ? "cardTitle" : "title"} role="heading">
          {field.name}
        </Text>
        <Text variant="caption">{captionParts.filter(Boolean).join(" · ")}</Text>
      </Column>
      <StaleDataNotice query={query} />
      <FieldLegend layout={layout} />
      <ListGroup>
        <CoordinatesRow field={field} />
      </ListGroup>
      <UpcomingEventsSection fieldId={field.id} isOwner={isOwner} />
      <Section title={t("field.weather")}>
        <WeatherPanel fieldId={field.id} />
      </Section>
    </CoverScreen>
  );
};

export const FieldDetailScreen = ({ fieldId }: { fieldId: string }): ReactElement => (
  <FieldLoader fieldId={fieldId}>
    {(field, query) => <FieldDetail field={field} query={query} />}
  </FieldLoader>
);
