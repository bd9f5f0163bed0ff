import CircleAlert from "lucide-react-native/icons/circle-alert";
import Radar from "lucide-react-native/icons/radar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DiscoverField } from "@/api/schema";
import {
  Notice,
  type QueryState,
  StaleDataNotice,
  TextButton,
  radii,
  useTheme,
} from "@/components";
import { getErrorMessage } from "@/utils/errorMessage";
import type { DiscoverSearch } from "./useDiscoverSearch";
import { useEmptyResult } from "./useEmptyResult";

interface MapStatusProps {
  search: DiscoverSearch;
  query: QueryState<DiscoverField[]>;
}

/** The loading, error, offline and empty states, as a notice over the map. */
export const MapStatus = ({ search, query }: MapStatusProps): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, action } = useEmptyResult(search);

  if (query.data?.length && !query.error) {
    return null;
  }
  return (
    <View style={{ borderRadius: radii.input, backgroundColor: colors.background }}>
      <StaleDataNotice query={query} />
      {!query.data && !query.error && <Notice icon={Radar} message={t("discover.searching")} />}
      {!query.data && query.error && (
        <Notice
          icon={CircleAlert}
          message={getErrorMessage(query.error)}
          action={<TextButton title={t("common.retry")} onPress={() => void query.refetch()} />}
        />
      )}
      {query.data && !query.error && (
        <Notice icon={Radar} message={title} action={<TextButton {...action} />} />
      )}
    </View>
  );
};
