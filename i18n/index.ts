// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import "intl-pluralrules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Locale } from "@/api/schema";
import { el } from "./el";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const getSystemLanguage = (): Locale =>
  getLocales()[0].languageCode === "el" ? "el" : "en";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, el: { translation: el } },
  lng: getSystemLanguage(),
  initAsync: false,
  interpolation: { escapeValue: false },
});
