import type { Locale } from "@/api/schema";
import { getSystemLanguage, i18n } from "@/i18n";
import { createPersistedStore } from "./persistedStore";

interface Preferences {
  /** null follows the language of the system. */
  language: Locale | null;
}

const usePreferencesStore = createPersistedStore<Preferences>({
  name: "preferences",
  version: 1,
  scope: "device",
  initialState: { language: null },
});

const selectLanguage = ({ language }: Preferences): Locale => language ?? getSystemLanguage();

usePreferencesStore.subscribe(
  (preferences) => void i18n.changeLanguage(selectLanguage(preferences)),
);

export const useLanguage = (): Locale => usePreferencesStore(selectLanguage);

export const setLanguage = (language: Locale): void => usePreferencesStore.setState({ language });
