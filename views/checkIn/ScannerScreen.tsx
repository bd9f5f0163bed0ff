import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  ErrorState,
  FixedColorScheme,
  ListSkeleton,
  type QueryState,
  Screen,
  ScreenScrollView,
} from "@/components";
import { NetworkError } from "@/models/errors";
import { ScanQueueStatus } from "./ScanQueueStatus";
import { Scanner } from "./Scanner";
import { useAttendance } from "./useAttendance";

const MissingListState = ({ query }: { query: QueryState<unknown> }): ReactElement => {
  const { t } = useTranslation();

  if (query.error instanceof NetworkError) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t("checkIn.scanner.noList")}
        message={t("checkIn.scanner.noListHint")}
        action={{ title: t("common.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  return query.error ? <ErrorState query={query} /> : <ListSkeleton />;
};

export const ScannerScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useAttendance(eventId);
  const isFocused = useIsFocused();

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <FixedColorScheme value="dark">
      {isFocused && <StatusBar style="light" />}
      {query.data ? (
        <Scanner query={{ ...query, data: query.data }} />
      ) : (
        <Screen title={t("checkIn.scanner.title")}>
          <ScreenScrollView>
            <ScanQueueStatus />
            <MissingListState query={query} />
          </ScreenScrollView>
        </Screen>
      )}
    </FixedColorScheme>
  );
};
