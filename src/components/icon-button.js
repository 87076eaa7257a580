import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { PrimaryFill } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { colors, radii, shadows, sizes } from "@/design/tokens";

/**
 * @param {object} props Other props go to `AppPressable`.
 * @param {"secondary" | "primary" | "ghost"} [props.variant]
 * @param {keyof typeof colors} [props.color]
 */
export function IconButton({
  icon,
  variant = "secondary",
  color = "text",
  size = sizes.touchTarget,
  style,
  ...pressableProps
}) {
  return (
    <AppPressable
      {...pressableProps}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      {variant === "primary" && <PrimaryFill />}
      <Icon icon={icon} size={variant === "ghost" ? 24 : 22} color={colors[color]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.md },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border }
});
