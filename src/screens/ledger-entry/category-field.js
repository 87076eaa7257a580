import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip, ChipGroup } from "@/components/chip";
import { spacing } from "@/design/tokens";
import { CATEGORIES_BY_TYPE } from "@/ledger/entry";
import { CATEGORY_ICONS } from "@/screens/ledger/category-icons";

export function CategoryField({ control, type }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "category" });
  const label = t("ledger:editor.category");
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <ChipGroup role="radiogroup" aria-label={label}>
        {CATEGORIES_BY_TYPE[type].map((category) => (
          <Chip
            key={category}
            label={t(`ledger:categories.${category}`)}
            icon={type === "expense" ? CATEGORY_ICONS[category] : undefined}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs, marginBottom: spacing.xxs } });
