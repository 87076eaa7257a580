import { router } from "expo-router";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { useHasRoomForIcons } from "@/components/use-has-room-for-icons";
import { useMissingRequiredPermissions } from "@/components/use-missing-permissions";
import { colors, radii, spacing, tones } from "@/design/tokens";

export function PermissionBanner() {
  const { t } = useTranslation();
  const [permission] = useMissingRequiredPermissions();
  const hasRoomForIcons = useHasRoomForIcons();
  if (!permission) return null;

  return (
    <View style={styles.banner}>
      {hasRoomForIcons && <Icon icon={ShieldAlert} size={24} color={colors.danger} />}
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <AppText variant="label">{t(`common:permissionBanner.${permission}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`common:permissionBanner.${permission}.body`)}
        </AppText>
      </View>
      <Button
        label={t("common:permissionBanner.fix")}
        variant="dangerSolid"
        size="small"
        onPress={() => router.navigate("/permissions")}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 10,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: tones.danger.border,
    borderRadius: radii.card,
    backgroundColor: colors.dangerSurface
  },
  texts: { flex: 1, gap: 2 },
  button: { minWidth: 56, paddingHorizontal: spacing.sm, borderRadius: radii.sm }
});
