import { type DiscoverFilters, roundPosition } from "@/models/discoverFilters";
import type { Position } from "@/models/position";
import { createPersistedStore } from "./persistedStore";

interface DiscoverState extends DiscoverFilters {
  /** The last location fix, rounded. It gives the distances at start, before the next fix. */
  phonePosition: Position | null;
  isLocationPromptDismissed: boolean;
}

export const useDiscoverStore = createPersistedStore<DiscoverState>({
  name: "discoverFilters",
  version: 1,
  scope: "account",
  initialState: {
    radiusKm: 100,
    dateFilter: null,
    field: null,
    phonePosition: null,
    isLocationPromptDismissed: false,
  },
});

export const setDiscoverFilters = (filters: Partial<DiscoverFilters>): void =>
  useDiscoverStore.setState(filters);

export const setPhonePosition = (position: Position | null): void =>
  useDiscoverStore.setState({ phonePosition: position && roundPosition(position) });

export const dismissLocationPrompt = (): void =>
  useDiscoverStore.setState({ isLocationPromptDismissed: true });
