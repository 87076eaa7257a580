import { ActivityIndicator, StyleSheet } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { PrimaryFill } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { useHasRoomForIcons } from "@/components/use-has-room-for-icons";
import { colors, radii, shadows, sizes, spacing, tones } from "@/design/tokens";

const CONTENT_COLORS = {
  primary: "white",
  secondary: "text",
  ghost: "textSecondary",
  dashed: "accent",
  danger: "danger",
  dangerSolid: "textOnAccent"
};

const SIZES = {
  small: { minHeight: sizes.touchTarget, textVariant: "label", iconSize: 18 },
  regular: { minHeight: sizes.button, textVariant: "row", iconSize: 20 },
  large: { minHeight: sizes.jobButton, textVariant: "heading", iconSize: 26 }
};

/**
 * @param {object} props Other props go to `AppPressable`.
 * @param {keyof typeof CONTENT_COLORS} [props.variant] Use one "primary" button per screen.
 * @param {keyof typeof SIZES} [props.size]
 */
export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  style,
  ...pressableProps
}) {
  const hasRoomForIcons = useHasRoomForIcons();
  const { minHeight, textVariant, iconSize } = SIZES[size];
  const color = CONTENT_COLORS[variant];
  return (
    <AppPressable
      {...pressableProps}
      label={label}
      isBusy={isLoading}
      style={[styles.button, styles[variant], { minHeight }, style]}
    >
      {variant === "primary" && <PrimaryFill />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && hasRoomForIcons && !isLoading && (
        <Icon icon={icon} size={iconSize} color={colors[color]} />
      )}
      <AppText variant={textVariant} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md
  },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  dashed: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.borderStrong },
  danger: { backgroundColor: tones.danger.fill },
  dangerSolid: { backgroundColor: colors.danger },
  label: { flexShrink: 1 }
});
