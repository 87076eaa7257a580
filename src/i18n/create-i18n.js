// Hermes has no Intl.PluralRules. Without it, i18next looks up a "_one" key, which Korean lacks.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "@/i18n/en";
import { ko } from "@/i18n/ko";

export function selectLanguage(languageCode) {
  return languageCode === "ko" ? "ko" : "en";
}

/** Keys are written `namespace:key`; a namespace is one file under `ko/` and `en/`. */
export function createI18n(languageCode) {
  const i18n = createInstance();
  i18n.init({
    lng: selectLanguage(languageCode),
    fallbackLng: false,
    resources: { ko, en },
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false }
  });
  return i18n;
}
