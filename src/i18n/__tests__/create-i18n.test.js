import { createI18n } from "@/i18n/create-i18n";

test.each([
  ["ko", 1, "1건"],
  ["ko", 2, "2건"],
  ["en", 1, "1 order"],
  ["en", 2, "2 orders"]
])("%s has a plural form for a count of %i", (languageCode, count, expectedText) => {
  expect(createI18n(languageCode).t("common:orderCount", { count })).toBe(expectedText);
});
