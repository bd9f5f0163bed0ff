import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DiscoverField } from "@/api/schema";
import {
  Icon,
  IconButton,
  ListGroup,
  ListSkeleton,
  Pressable,
  Row,
  Text,
  spacing,
} from "@/components";
import { useFormatter } from "@/utils/formatter";
import { EventRow } from "@/views/event/EventRow";
import type { DiscoverSearch } from "./useDiscoverSearch";
import { useFieldCaptions } from "./useFieldCaptions";
import { useOpenEvents } from "./useOpenEvents";

interface SelectedFieldCardProps {
  field: DiscoverField;
  search: DiscoverSearch;
  onClose: () => void;
}

/** Links to `field` and to its next event on the dates of `search`. */
export const SelectedFieldCard = ({
  field,
  search,
  onClose,
}: SelectedFieldCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { describeField } = useFieldCaptions();
  const { startDate, endDate } = search.params;
  const eventsQuery = useOpenEvents({ startDate, endDate, fieldId: field.id });
  const nextEvent = eventsQuery.data?.[0];

  return (
    <ListGroup>
      <Row style={styles.header}>
        <Pressable onPress={() => router.navigate(`/fields/${field.id}`)} style={styles.fieldLink}>
          <Row gap="xs">
            <Text variant="rowTitle" numberOfLines={1}>
              {field.name}
            </Text>
            <Icon icon={ChevronRight} color="textSecondary" size={16} />
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {describeField(field)}
          </Text>
        </Pressable>
        <IconButton icon={X} label={t("common.close")} onPress={onClose} />
      </Row>
      {nextEvent && <EventRow event={nextEvent} subtitle={formatLongDate(nextEvent.date)} />}
      {!eventsQuery.data && !eventsQuery.error && <ListSkeleton rowCount={1} imageSize={68} />}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  header: { paddingRight: spacing.xs },
  fieldLink: { flex: 1, paddingLeft: 14, paddingVertical: 10 },
});
