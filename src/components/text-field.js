import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { colors, fonts, radii, sizes, spacing } from "@/design/tokens";

/**
 * @param {object} props Other props, and `ref`, go to `TextInput`.
 * @param {string} props.label Read by TalkBack even when `isLabelHidden`.
 * @param {string} [props.error] Shown under the field.
 * @param {boolean} [props.isInvalid] Marks the field when its error is shown elsewhere.
 */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  hint,
  error,
  isInvalid = Boolean(error),
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon icon={icon} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        />
        {Boolean(suffix) && <AppText color="textMuted">{suffix}</AppText>}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={16} color={colors.danger} style={styles.errorIcon} />
      <AppText variant="caption" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.input
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 18,
    fontVariant: ["tabular-nums"],
    outlineStyle: "solid",
    outlineWidth: 0
  },
  multiline: {
    minHeight: 96,
    paddingVertical: 14,
    fontFamily: fonts.medium,
    fontSize: 15,
    textAlignVertical: "top"
  },
  error: { flexDirection: "row", gap: 6 },
  errorIcon: { marginTop: 1 },
  errorText: { flexShrink: 1 }
});
