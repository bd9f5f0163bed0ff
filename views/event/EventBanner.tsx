import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { EventSummary } from "@/api/schema";
import { Column, FieldCoverImage, Text, getCoverPalette } from "@/components";
import { formatEventLocation } from "@/models/event";

interface EventBannerProps {
  event: EventSummary;
  /** The coloured line above the title. */
  overline: string;
  /** Defaults to the field and its booked parts. */
  subtitle?: string;
}

/** The cover of `event` with its title. The parent rounds the corners. */
export const EventBanner = ({
  event,
  overline,
  subtitle = formatEventLocation(event),
  children,
}: PropsWithChildren<EventBannerProps>): ReactElement => (
  <Column justify="flex-end" style={styles.banner}>
    <FieldCoverImage layout="banner" field={event.field} bookedParts={event.fieldParts} />
    <Column style={styles.text}>
      <Text variant="badge" style={{ color: getCoverPalette(event.fieldId).foreground }}>
        {overline}
      </Text>
      <Text variant="cardTitle" color="onCover" numberOfLines={3}>
        {event.title}
      </Text>
      <Text variant="caption" color="onCover" numberOfLines={2}>
        {subtitle}
      </Text>
      {children}
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  banner: { minHeight: 128, padding: 14 },
  // The outline of the field takes the right third.
  text: { gap: 2, maxWidth: "66%" },
});
