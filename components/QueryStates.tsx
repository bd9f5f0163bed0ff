import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import KeyRound from "lucide-react-native/icons/key-round";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ApiError, NetworkError, hasErrorCode } from "@/models/errors";
import { getErrorMessage } from "@/utils/errorMessage";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";
import { TextButton } from "./Button";
import { EmptyState } from "./EmptyState";
import { Notice } from "./Notice";
import { ScreenScrollView } from "./ScreenScrollView";
import { ListSkeleton } from "./Skeleton";

/** The part of a TanStack Query result that the shared states read. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Hides a cached copy until its refetch ends: a form filled from it would undo newer changes. */
export const hideUntilRefetched = <Data,>(
  query: QueryState<Data> & { isFetchedAfterMount: boolean },
): QueryState<Data> =>
  query.isFetchedAfterMount ? query : { ...query, data: undefined, error: null };

const openSignIn = (): void => router.navigate("/sign-in");

export const NotFoundState = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      title={t("common.errors.notFound")}
      message={t("common.errors.notFoundHint")}
      action={{ title: t("common.errors.browseGames"), onPress: () => router.dismissTo("/") }}
    />
  );
};

/** Explains why `query` has no data. */
export const ErrorState = ({
  query: { error, refetch },
}: {
  query: QueryState<unknown>;
}): ReactElement => {
  const { t } = useTranslation();
  const retryAction = { title: t("common.retry"), onPress: () => void refetch() };

  if (error instanceof NetworkError) {
    return (
      <EmptyState
        icon={WifiOff}
        title={getErrorMessage(error)}
        message={t("common.errors.connectionHint")}
        action={retryAction}
      />
    );
  }
  if (hasErrorCode(error, "unauthorized")) {
    return (
      <EmptyState
        icon={KeyRound}
        title={t("common.errors.sessionEnded")}
        message={t("common.errors.sessionEndedHint")}
        action={{ title: t("common.errors.signIn"), onPress: openSignIn }}
      />
    );
  }
  if (hasErrorCode(error, "not_found")) {
    return <NotFoundState />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      title={t("common.errors.unexpected")}
      message={error instanceof ApiError ? error.message : undefined}
      action={retryAction}
    />
  );
};

/** States the age of the data of `query` when its last refetch failed. */
export const StaleDataNotice = ({ query }: { query: QueryState<unknown> }): ReactElement | null => {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();

  if (!query.error || query.data === undefined) {
    return null;
  }
  if (hasErrorCode(query.error, "unauthorized")) {
    return (
      <Notice
        icon={KeyRound}
        color="warning"
        message={t("common.errors.sessionEnded")}
        action={<TextButton title={t("common.errors.signIn")} onPress={openSignIn} />}
      />
    );
  }
  const isNetworkError = query.error instanceof NetworkError;
  const cause = isNetworkError ? getErrorMessage(query.error) : t("common.errors.refreshFailed");
  return (
    <Notice
      icon={isNetworkError ? WifiOff : CircleAlert}
      message={t("common.errors.staleData", { cause, age: formatAge(query.dataUpdatedAt, now) })}
    />
  );
};

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Fills a Screen with `skeleton` or the error until `query` has data, then renders `children`. */
export const QueryView = <Data,>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode =>
  query.data === undefined ? (
    <ScreenScrollView>{query.error ? <ErrorState query={query} /> : skeleton}</ScreenScrollView>
  ) : (
    children(query.data)
  );
