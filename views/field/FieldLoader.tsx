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
  hideUntilRefetched,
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
  const fieldQuery = useField(fieldId);
  const query = waitsForRefetch ? hideUntilRefetched(fieldQuery) : fieldQuery;

  if (query.data && !hasErrorCode(query.error, "not_found")) {
    return children(query.data, query);
  }
  return (
    <Screen>
      <ScreenScrollView>
        {query.error ? (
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
