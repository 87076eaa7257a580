import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { FieldError, TextField } from "@/components/text-field";
import { useIsNarrow } from "@/components/use-is-narrow";
import { spacing } from "@/design/tokens";
import { useTextFieldProps } from "@/forms/form-text-field";

/** On a narrower screen, the unit would clip "100,000". */
const MIN_WIDTH_FOR_UNIT = 380;

/** @param {{ rangeName: "single" | "bundle" }} props */
export function FeeRangeFields({ control, trigger, app, rangeName }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_UNIT);
  const name = `${app}.${rangeName}`;
  const title = t(`autoAccept:range.${rangeName}`);
  const minProps = useTextFieldProps({ control, name: `${name}.min`, isAmount: true });
  const maxProps = useTextFieldProps({ control, name: `${name}.max`, isAmount: true });
  const isReversed = maxProps.error === t("autoAccept:range.minAboveMax");

  // The error of a reversed range belongs to the maximum, and the minimum can resolve it too.
  function changeMin(text) {
    minProps.onChangeText(text);
    if (isReversed) trigger(`${name}.max`);
  }

  const renderField = ({ error, ...fieldProps }, label) => (
    <TextField
      {...fieldProps}
      label={label}
      isLabelHidden
      isInvalid={Boolean(error) || isReversed}
      suffix={!isNarrow && t("autoAccept:range.unit")}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.15}
      style={styles.field}
    />
  );

  return (
    <View style={styles.range}>
      <AppText variant="label">{title}</AppText>
      {/* Under the fields, the footer or the keyboard would cover it. */}
      <FieldError message={minProps.error ?? maxProps.error} />
      <View style={styles.fields}>
        {renderField(
          { ...minProps, onChangeText: changeMin },
          t("autoAccept:range.min", { title })
        )}
        <AppText aria-hidden color="textSecondary">
          ~
        </AppText>
        {renderField(maxProps, t("autoAccept:range.max", { title }))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: spacing.xs },
  fields: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  field: { flex: 1 }
});
