import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { TextField } from "@/components/text-field";
import { spacing } from "@/design/tokens";
import { useTextFieldProps } from "@/forms/form-text-field";
import { MAX_NOTE_LENGTH } from "@/ledger/entry";

// `maxLength` would cut a pasted note silently. The counter and the field's error report it.
export function NoteField({ control }) {
  const { t } = useTranslation();
  const fieldProps = useTextFieldProps({ control, name: "note" });
  const characterCount = [...fieldProps.value].length;
  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={t("ledger:editor.note")}
        isLabelHidden
        multiline
        placeholder={t("ledger:editor.notePlaceholder")}
      />
      <AppText
        style={styles.counter}
        variant="caption"
        color={characterCount > MAX_NOTE_LENGTH ? "danger" : "textMuted"}
        align="right"
      >
        {characterCount}/{MAX_NOTE_LENGTH}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  counter: { paddingRight: spacing.xxs }
});
