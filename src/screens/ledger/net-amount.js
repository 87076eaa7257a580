import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

/** The headline figure of a summary card. */
export function NetAmount({ label, amount, caption, variant = "title", style }) {
  const { formatWon } = useLedgerFormatters();
  return (
    <View accessible style={[styles.texts, style]}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText
        variant={variant}
        color={amount < 0 ? "danger" : "text"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatWon(amount)}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 } });
