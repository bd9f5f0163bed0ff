import { create } from "zustand";
import type { User } from "@/api/schema";
import { createPersistedStore } from "./persistedStore";

/** The signed-in account. It stays after a 401, so that its tickets still open. */
export const useSessionStore = createPersistedStore<{ user: User | null }>({
  name: "session",
  version: 1,
  scope: "account",
  initialState: { user: null },
});

/** The in-memory copy of the token in TokenStorage. */
export const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));
