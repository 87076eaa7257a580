import { useImperativeHandle, useRef } from "react";
import { Pressable, StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/app-text";
import { FieldError } from "@/components/text-field";
import { colors, fonts, spacing } from "@/design/tokens";

const PLACEHOLDER = "0";

/** A centered number with its unit beside it. Other props go to `TextInput`. */
export function LargeNumberInput({ ref, label, prefix, suffix, value, error, ...inputProps }) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
  // Pasted text can contain its own unit.
  const hasUnit = /[^\d.,]/.test(value);
  const renderUnit = (unit) =>
    Boolean(unit) &&
    !hasUnit && (
      <AppText aria-hidden variant="heading" color="textMuted" style={styles.unit}>
        {unit}
      </AppText>
    );

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={styles.field}
    >
      <AppText aria-hidden variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
      <View style={styles.row}>
        {renderUnit(prefix)}
        <View style={styles.inputFrame}>
          {/* A text input does not size to its content, so this invisible copy sets the width. */}
          <AppText
            aria-hidden
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.number, styles.sizer]}
          >
            {value || PLACEHOLDER}
          </AppText>
          <TextInput
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            value={value}
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            allowFontScaling={false}
            style={[styles.number, styles.input, error && styles.invalid]}
          />
        </View>
        {renderUnit(suffix)}
      </View>
      <View style={styles.error}>
        <FieldError message={error} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  inputFrame: { flexShrink: 1 },
  number: {
    fontFamily: fonts.bold,
    fontSize: 42,
    letterSpacing: -1,
    fontVariant: ["tabular-nums"]
  },
  sizer: { paddingHorizontal: 3, lineHeight: 58, opacity: 0 },
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    padding: 0,
    color: colors.text,
    includeFontPadding: false,
    outlineStyle: "solid",
    outlineWidth: 0
  },
  invalid: { color: colors.danger },
  unit: { marginBottom: spacing.xs },
  error: { alignSelf: "center", maxWidth: "100%" }
});
