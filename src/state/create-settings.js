import { z } from "zod";

import { NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";
import { selectLanguage } from "@/i18n/create-i18n";
import { createPersistedStore } from "@/state/create-persisted-store";

export const VEHICLES = ["motorcycle", "bicycle", "walking", "car"];
export const PHONE_MODES = ["single", "dual_delivery", "dual_nav"];
export const LANGUAGES = ["system", "ko", "en"];
export const WORK_DAY_START_HOURS = [6, 0];

const rateSchema = z.number().min(0).max(0.5);

const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  hasAccessibilityConsent: z.boolean().default(false),
  isAssistantEnabled: z.boolean().default(false),
  navApp: z.enum(NAVIGATION_APP_IDS).default("kakaonavi"),
  vehicle: z.enum(VEHICLES).default("motorcycle"),
  autoStart: z.boolean().default(false),
  phoneMode: z.enum(PHONE_MODES).default("single"),
  language: z.enum(LANGUAGES).default("system"),
  isJobBarEnabled: z.boolean().default(true),
  /** Navigation apps for which the rider was told to choose the two-wheeler route option. */
  motorcycleNoticeApps: z.array(z.enum(NAVIGATION_APP_IDS)).default([]),
  taxRate: rateSchema.default(0.022),
  feeRate: rateSchema.default(0),
  monthlyGoal: z.int().min(0).default(0),
  workDaysPerMonth: z.int().min(1).max(31).default(24),
  workDayStartHour: z.literal(WORK_DAY_START_HOURS).default(6)
});

export function createSettings({ services, persistence, i18n }) {
  const { store, load, update, reset } = createPersistedStore({
    persistence,
    key: "settings",
    schema: settingsSchema,
    initialState: settingsSchema.parse({})
  });

  store.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    const languageCode = language === "system" ? services.locale.getLanguageCode() : language;
    i18n.changeLanguage(selectLanguage(languageCode));
  });

  return { store, load, reset, updateSettings: update };
}
