import type { ReactElement } from "react";
import { useField } from "@/api/fields";
import type { Field } from "@/api/schema";
import {
  ErrorState,
  ListSkeleton,
  type QueryState,
  Screen,
  ScreenScrollView,
  SkeletonBlock,
} from "@/components";
import { hasErrorCode } from "@/models/errors";

interface FieldLoaderProps {
  fieldId: string;
  /** Hides a cached copy until its refetch has succeeded or failed. */
  waitsForRefetch?: boolean;
  children: (field: Field, query: QueryState<Field>) => ReactElement;
}

/** Shows a skeleton or the error until the field is loaded. A cached copy of a deleted one is hidden. */
export const FieldLoader = ({
  fieldId,
  waitsForRefetch,
  children,
}: FieldLoaderProps): ReactElement => {
  const query = useField(fieldId);

  const isWaiting = waitsForRefetch && !query.isFetchedAfterMount;

  if (query.data && !isWaiting && !hasErrorCode(query.error, "not_found")) {
    return children(query.data, query);
  }
  return (
    <Screen>
      <ScreenScrollView>
        {query.error && !isWaiting ? (
          <ErrorState query={query} />
        ) : (
          <>
            <SkeletonBlock height={190} />
            <ListSkeleton rowCount={3} imageSize={68} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
