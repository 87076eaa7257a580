import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { colors, radii, spacing, tones } from "@/design/tokens";

/** `children` are the actions, drawn at full width under the text. */
export function EmptyState({ icon, tone = "info", title, body, style, children }) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.state, style]}>
      <View style={styles.emblem}>
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: fill }]} />
        <Icon
          icon={icon}
          size={32}
          color={color}
          style={[styles.disc, { backgroundColor: fill }]}
        />
      </View>
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {Boolean(body) && (
        <AppText color="textSecondary" align="center">
          {body}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ErrorState({ onRetry, ...stateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} tone="danger" {...stateProps}>
      <Button label={t("common:action.retry")} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState({ label, style }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-live="polite" style={[styles.state, styles.loading, style]}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="textMuted" align="center">
        {label ?? t("common:loading")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", justifyContent: "center", gap: 6, paddingTop: spacing.xs },
  loading: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.xl },
  emblem: { padding: spacing.md, marginBottom: spacing.xs },
  halo: { borderRadius: radii.pill, opacity: 0.5 },
  disc: { padding: spacing.lg, borderRadius: radii.pill },
  actions: { alignSelf: "stretch", gap: spacing.xs, marginTop: spacing.sm }
});
