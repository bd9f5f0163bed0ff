import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { EmptyState } from "@/components";
import { setDiscoverFilters } from "@/stores/discoverFilters";
import type { DiscoverSearch } from "./useDiscoverSearch";

type EmptyResult = Required<Omit<ComponentProps<typeof EmptyState>, "icon">>;

/** Returns the text for a `search` without results, and the action that widens it by one step. */
export const useEmptyResult = ({ dateFilter, field, params }: DiscoverSearch): EmptyResult => {
  const { t } = useTranslation();

  if (dateFilter || field) {
    return {
      title: t("discover.empty.filteredTitle"),
      message: t("discover.empty.filteredMessage"),
      action: {
        title: t("discover.empty.clearFilters"),
        onPress: () => setDiscoverFilters({ dateFilter: null, field: null }),
      },
    };
  }
  if (params.radiusKm) {
    return {
      title: t("discover.emptyTitle"),
      message: t("discover.empty.radiusMessage"),
      action: {
        title: t("discover.allOfGreece"),
        onPress: () => setDiscoverFilters({ radiusKm: null }),
      },
    };
  }
  return {
    title: t("discover.emptyTitle"),
    message: t("discover.empty.message"),
    action: { title: t("discover.empty.organize"), onPress: () => router.navigate("/organize") },
  };
};
