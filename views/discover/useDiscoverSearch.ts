import { useEffect, useRef } from "react";
import { refetchDiscoverQueries } from "@/api/discover";
import {
  type DiscoverFilters,
  type DiscoverParams,
  buildDiscoverParams,
  dropExpiredDate,
} from "@/models/discoverFilters";
import { useDiscoverStore } from "@/stores/discoverFilters";
import { getAthensDate } from "@/utils/athensTime";
import { useNow } from "@/utils/useNow";
import { type UserPosition, useUserPosition } from "./useUserPosition";

export interface DiscoverSearch extends DiscoverFilters {
  position: UserPosition | null;
  today: string;
  params: DiscoverParams;
}

/** Returns the filters in effect with their request parameters, and refetches when the user moves. */
export const useDiscoverSearch = (): DiscoverSearch => {
  const { radiusKm, dateFilter, field } = useDiscoverStore();
  const position = useUserPosition();
  const today = getAthensDate(useNow());
  const previousPositionRef = useRef(position);
  const filters = { radiusKm, field, dateFilter: dropExpiredDate(dateFilter, today) };

  useEffect(() => {
    if (previousPositionRef.current !== position) {
      previousPositionRef.current = position;
      void refetchDiscoverQueries();
    }
  }, [position]);

  return { ...filters, position, today, params: buildDiscoverParams(filters, position, today) };
};
