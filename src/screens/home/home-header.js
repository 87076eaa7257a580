import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { BrandMark } from "@/components/brand-mark";
import { SwitchIndicator } from "@/components/switch";
import { useIsNarrow } from "@/components/use-is-narrow";
import { useMissingRequiredPermissions } from "@/components/use-missing-permissions";
import { radii, sizes, spacing, tones } from "@/design/tokens";
import { useFormatters } from "@/i18n/use-formatters";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

/** In a narrower header the date would wrap. */
const MIN_WIDTH_FOR_MARK = 340;
const STATUS_TONES = { running: "success", suspended: "danger", paused: "neutral" };

export function HomeHeader() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_MARK);
  const { formatDateWithWeekday } = useFormatters();
  const workDay = useFeatureState("jobs", (state) => state.workDay);

  return (
    <View style={styles.header}>
      {!isNarrow && <BrandMark />}
      <View style={styles.texts}>
        <AppText role="heading" variant="section">
          {t("common:appName")}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDateWithWeekday(parseISO(workDay))}
        </AppText>
      </View>
      <MasterSwitch />
    </View>
  );
}

function MasterSwitch() {
  const { t } = useTranslation();
  const { updateSettings } = useRuntime().settings;
  const isOn = useFeatureState("settings", (settings) => settings.isAssistantEnabled);
  // Guidance opens without the location permission.
  const isSuspended = useMissingRequiredPermissions().some(
    (permission) => permission !== "location"
  );
  const enabledStatus = isSuspended ? "suspended" : "running";
  const status = isOn ? enabledStatus : "paused";
  const { color, fill } = tones[STATUS_TONES[status]];

  return (
    <AppPressable
      label={t("home:masterSwitch")}
      accessibilityHint={t(`home:status.${status}`)}
      role="switch"
      aria-checked={isOn}
      onPress={() => updateSettings({ isAssistantEnabled: !isOn })}
      style={[styles.masterSwitch, { backgroundColor: fill }]}
    >
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.15} style={{ color }}>
        {t(`home:status.${status}`)}
      </AppText>
      <SwitchIndicator isOn={isOn} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
  masterSwitch: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.pill
  }
});
