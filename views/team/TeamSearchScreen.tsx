import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTeamSearch } from "@/api/teams";
import {
  Column,
  EmptyState,
  ListSkeleton,
  QueryList,
  Screen,
  SearchField,
  spacing,
} from "@/components";
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from "@/utils/useDebouncedValue";
import { TEAM_ROW_LOGO_SIZE, TeamRow } from "./TeamRow";

export const TeamSearchScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const teamsQuery = useTeamSearch(search);

  return (
    <Screen title={t("team.search.title")}>
      <Column style={{ paddingHorizontal: spacing.lg }}>
        <SearchField
          placeholder={t("team.search.placeholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <QueryList
        query={teamsQuery}
        renderItem={(team) => <TeamRow team={team} />}
        skeleton={<ListSkeleton imageSize={TEAM_ROW_LOGO_SIZE} />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t("team.search.emptyTitle")}
            message={search ? t("team.search.emptyMessage") : undefined}
            action={{ title: t("team.create"), onPress: () => router.replace("/teams/new") }}
          />
        }
      />
    </Screen>
  );
};
