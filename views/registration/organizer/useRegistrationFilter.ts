import { useEffect, useState } from "react";
import type { RegistrationFilter } from "@/api/registrationList";
import type { RegistrationStatus } from "@/api/schema";

const SEARCH_DEBOUNCE_MS = 250;

interface RegistrationFilterState {
  /** Its `search` follows `searchText` after SEARCH_DEBOUNCE_MS. */
  filter: RegistrationFilter;
  searchText: string;
  setSearchText: (text: string) => void;
  setStatus: (status: RegistrationStatus | undefined) => void;
  clearFilter: () => void;
}

export const useRegistrationFilter = (
  initialFilter: RegistrationFilter,
): RegistrationFilterState => {
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState("");
  const search = searchText.trim() || undefined;

  useEffect(() => {
    if (search === filter.search) {
      return;
    }
    // A new search starts in every status, because the organizer may not know the player's.
    const status = filter.search ? filter.status : undefined;
    const timer = setTimeout(() => setFilter({ status, search }), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [search, filter]);

  return {
    filter,
    searchText,
    setSearchText,
    setStatus: (status) => setFilter({ status, search }),
    clearFilter: () => {
      setSearchText("");
      setFilter({});
    },
  };
};
