import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Event } from "@/api/schema";
import {
  Column,
  FieldCoverImage,
  IconButton,
  MIN_TOUCH_SIZE,
  Pressable,
  Row,
  Text,
  getCoverPalette,
  goBack,
  spacing,
} from "@/components";
import { formatEventLocation } from "@/models/event";
import { useFormatter } from "@/utils/formatter";

const LONG_TITLE_LENGTH = 36;

interface EventCoverHeaderProps {
  event: Event;
  action: ReactNode;
}

export const EventCoverHeader = ({ event, action }: EventCoverHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const insets = useSafeAreaInsets();

  return (
    <Column
      justify="space-between"
      gap="md"
      style={[styles.header, { paddingTop: insets.top + spacing.sm, minHeight: insets.top + 204 }]}
    >
      {/* The image extends below the header, which centres the outline under the buttons. */}
      <Column style={[StyleSheet.absoluteFill, { bottom: -(insets.top + 40) }]}>
        <FieldCoverImage layout="banner" field={event.field} bookedParts={event.fieldParts} />
      </Column>
      <Row justify="space-between">
        <IconButton variant="cover" icon={ChevronLeft} label={t("common.back")} onPress={goBack} />
        {action}
      </Row>
      <Column style={styles.text}>
        <Text variant="label" style={{ color: getCoverPalette(event.fieldId).foreground }}>
          {formatLongDate(event.arrivalAt)}
        </Text>
        <Text
          variant={event.title.length > LONG_TITLE_LENGTH ? "cardTitle" : "title"}
          color="onCover"
          role="heading"
        >
          {event.title}
        </Text>
        <Pressable onPress={() => router.navigate(`/fields/${event.fieldId}`)}>
          <Text variant="caption" color="onCover" style={styles.fieldLink}>
            {formatEventLocation(event)}&nbsp;
            <Text variant="label" color="onCover" aria-hidden>
              ›
            </Text>
          </Text>
        </Pressable>
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  header: {
    overflow: "hidden",
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  text: { maxWidth: "66%" },
  fieldLink: { minHeight: MIN_TOUCH_SIZE, paddingTop: 6, paddingBottom: spacing.md },
});
