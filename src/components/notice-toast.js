import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { getToneIcon } from "@/components/callout";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { TAB_BAR_MARGIN } from "@/components/use-bottom-clearance";
import { colors, radii, shadows, sizes, spacing, tones } from "@/design/tokens";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

// Above both the tab bar and a screen's pinned footer button.
const BOTTOM_OFFSET = TAB_BAR_MARGIN + sizes.tabBar + spacing.xs;

/** Shows the current notice while the app is in front. An overlay shows it otherwise. */
export function NoticeToast() {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const insets = useSafeAreaInsets();
  const notice = useFeatureState("notices", (state) => state.notice);
  const isAppActive = useFeatureState("deviceStatus", (status) => status.isAppActive);

  return (
    <View aria-live="polite" style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {notice && isAppActive && (
        <View style={[styles.toast, { borderColor: tones[notice.tone].border }]}>
          <Icon icon={getToneIcon(notice.tone)} color={tones[notice.tone].color} />
          <AppText role="alert" variant="label" style={styles.message}>
            {t(notice.messageKey, notice.params)}
          </AppText>
          {notice.action ? (
            <Button
              label={t(notice.action.labelKey)}
              variant="secondary"
              size="small"
              onPress={notices.runNoticeAction}
            />
          ) : (
            <IconButton
              icon={X}
              label={t("common:action.dismissNotice")}
              variant="ghost"
              color="textMuted"
              onPress={notices.dismissNotice}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none"
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    padding: 6,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating
  },
  message: { flex: 1, paddingVertical: 6 }
});
