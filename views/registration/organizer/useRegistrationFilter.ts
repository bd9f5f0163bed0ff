import { useState } from "react";
import type { RegistrationFilter } from "@/api/registrationList";
import type { RegistrationStatus } from "@/api/schema";
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from "@/utils/useDebouncedValue";

interface RegistrationFilterState {
  /** Its `search` follows `searchText` after SEARCH_DEBOUNCE_MS. */
  filter: RegistrationFilter;
  searchText: string;
  setSearchText: (text: string) => void;
  setStatus: (status: RegistrationStatus | undefined) => void;
  clearFilter: () => void;
}

export const useRegistrationFilter = (
  initialStatus: RegistrationStatus | undefined,
): RegistrationFilterState => {
  const [status, setStatus] = useState(initialStatus);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS) || undefined;

  return {
    filter: { status, search },
    searchText,
    setSearchText: (text) => {
      // A new search starts in every status, because the organizer may not know the player's.
      if (searchText === "") {
        setStatus(undefined);
      }
      setSearchText(text);
    },
    setStatus,
    clearFilter: () => {
      setSearchText("");
      setStatus(undefined);
    },
  };
};
