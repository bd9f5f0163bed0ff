import AsyncStorage from "@react-native-async-storage/async-storage";
import { type StoreApi, type UseBoundStore, create } from "zustand";
import { type PersistOptions, createJSONStorage, persist } from "zustand/middleware";

interface PersistedStoreOptions<State> extends Pick<PersistOptions<State>, "name" | "migrate"> {
  /** The stored format. Raising it requires `migrate`, or zustand discards the stored state. */
  version: number;
  /** An "account" store returns to `initialState` on sign-out; a "device" store keeps its state. */
  scope: "account" | "device";
  initialState: State;
}

interface RegisteredStore {
  scope: "account" | "device";
  hydrate: () => Promise<void>;
  reset: () => void;
}

const registeredStores: RegisteredStore[] = [];

/** Creates a store in AsyncStorage. List its module in stores/index.ts, which loads it at start. */
export const createPersistedStore = <State extends object>({
  scope,
  initialState,
  ...options
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> => {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  registeredStores.push({
    scope,
    hydrate: async () => store.persist.rehydrate(),
    reset: () => store.setState(initialState, true),
  });
  return store;
};

export const hydrateStores = async (): Promise<void> => {
  await Promise.all(registeredStores.map((store) => store.hydrate()));
};

export const resetStores = (scope: RegisteredStore["scope"]): void => {
  registeredStores.filter((store) => store.scope === scope).forEach((store) => store.reset());
};
