import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { invalidateResources } from "@/api/queryClient";
import type { Event } from "@/api/schema";
import { useEventWithOfflineCopy } from "@/api/tickets";
import {
  Column,
  IconButton,
  ListSkeleton,
  type QueryState,
  ErrorState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SkeletonBlock,
  StaleDataNotice,
  useTheme,
} from "@/components";
import { useFormatter } from "@/utils/formatter";
import { RegistrationFooter } from "@/views/registration/RegistrationFooter";
import { EventCoverHeader } from "./EventCoverHeader";
import { EventSections } from "./EventSections";
import { useEventSharing } from "./useEventSharing";

/** The scroll offset at which the buttons of the cover have left the screen. */
const COMPACT_HEADER_OFFSET = 56;

interface EventDetailProps {
  event: Event;
  query: QueryState<Event>;
}

const EventDetail = ({ event, query }: EventDetailProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate } = useFormatter();
  const { shareEvent } = useEventSharing(event);
  const isFocused = useIsFocused();
  const [isHeaderCompact, setIsHeaderCompact] = useState(false);

  const handleRefresh = (): Promise<unknown> => {
    void invalidateResources("weather", "teams");
    return query.refetch();
  };

  const renderShareButton = (variant: "cover" | "secondary"): ReactElement | null =>
    event.status === "draft" ? null : (
      <IconButton variant={variant} icon={Share} label={t("common.share")} onPress={shareEvent} />
    );

  return (
    <Column flex style={{ backgroundColor: colors.background }}>
      {isFocused && !isHeaderCompact && <StatusBar style="light" />}
      <ScreenScrollView
        onRefresh={handleRefresh}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderCompact(nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)
        }
      >
        <EventCoverHeader event={event} action={renderShareButton("cover")} />
        <StaleDataNotice query={query} />
        <EventSections event={event} />
      </ScreenScrollView>
      {isHeaderCompact && (
        <View style={[styles.compactHeader, { backgroundColor: colors.background }]}>
          <ScreenHeader
            title={event.title}
            subtitle={formatLongDate(event.arrivalAt)}
            actions={renderShareButton("secondary")}
          />
        </View>
      )}
      <RegistrationFooter event={event} />
    </Column>
  );
};

export const EventDetailScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const query = useEventWithOfflineCopy(eventId);

  if (query.data) {
    return <EventDetail event={query.data} query={query} />;
  }
  return (
    <Screen>
      <ScreenScrollView>
        {query.error ? (
          <ErrorState query={query} />
        ) : (
          <>
            <SkeletonBlock height={140} />
            <ListSkeleton rowCount={6} imageSize={30} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  compactHeader: { position: "absolute", top: 0, left: 0, right: 0 },
});
