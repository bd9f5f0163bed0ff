import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { invalidateResources } from "@/api/queryClient";
import type { Field } from "@/api/schema";
import {
  Column,
  IconButton,
  ListGroup,
  type QueryState,
  ScreenHeader,
  ScreenScrollView,
  Section,
  StaleDataNotice,
  Text,
  useTheme,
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

/** The scroll offset at which the buttons on the map have left the screen. */
const COMPACT_HEADER_OFFSET = 56;
const LONG_NAME_LENGTH = 36;

interface FieldDetailProps {
  field: Field;
  query: QueryState<Field>;
}

const FieldDetail = ({ field, query }: FieldDetailProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { appendDistance } = useFieldCaptions();
  const isOwner = useSessionStore((state) => state.user?.id === field.ownerId);
  const [isHeaderCompact, setIsHeaderCompact] = useState(false);
  const layout = buildFieldLayout(field);
  const facts = [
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
        onPress={() => router.push(`/fields/${field.id}/edit`)}
      />
    ) : null;

  return (
    <Column flex style={{ backgroundColor: colors.background }}>
      <ScreenScrollView
        onRefresh={refreshScreen}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderCompact(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)
        }
      >
        <FieldMapHeader fieldId={field.id} layout={layout} action={renderEditButton("raised")} />
        <Column>
          <Text
            variant={field.name.length > LONG_NAME_LENGTH ? "cardTitle" : "title"}
            role="heading"
          >
            {field.name}
          </Text>
          <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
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
      </ScreenScrollView>
      {isHeaderCompact && (
        <View style={[styles.compactHeader, { backgroundColor: colors.background }]}>
          <ScreenHeader title={field.name} actions={renderEditButton("secondary")} />
        </View>
      )}
    </Column>
  );
};

export const FieldDetailScreen = ({ fieldId }: { fieldId: string }): ReactElement => (
  <FieldLoader fieldId={fieldId}>
    {(field, query) => <FieldDetail field={field} query={query} />}
  </FieldLoader>
);

const styles = StyleSheet.create({
  compactHeader: { position: "absolute", top: 0, left: 0, right: 0 },
});
