import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { spacing } from "@/design/tokens";
import { joinDetails } from "@/i18n/join-details";
import { sortEntries } from "@/ledger/entry";
import { sumEntries } from "@/ledger/summarize-entries";
import { CATEGORY_ICONS } from "@/screens/ledger/category-icons";
import { openEntryEditor } from "@/screens/ledger/ledger-routes";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

const TONES_BY_TYPE = { income: "success", expense: "danger", driving: "info" };

export function DayDetail({ date, entries }) {
  const { t } = useTranslation();
  const { formatKilometers, formatPeriod } = useLedgerFormatters();
  const { orderCount, distanceKm } = sumEntries(entries);
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {formatPeriod(date, "day")}
        </AppText>
        <AppText color="textSecondary">
          {joinDetails(
            orderCount && t("common:orderCount", { count: orderCount }),
            distanceKm && formatKilometers(distanceKm)
          )}
        </AppText>
      </View>
      {entries.length > 0 ? (
        <ListCard>
          {sortEntries(entries).map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <AppText color="textMuted" align="center">
            {t("ledger:calendar.emptyDay")}
          </AppText>
          <Button
            label={t("ledger:addEntry")}
            icon={Plus}
            variant="dashed"
            size="small"
            onPress={() => openEntryEditor({ date })}
          />
        </Card>
      )}
    </>
  );
}

function EntryRow({ entry }) {
  const { t } = useTranslation();
  const { formatKilometers, formatSignedWon } = useLedgerFormatters();
  const { type, category, amount, orderCount, distanceKm, source, note } = entry;
  const signedAmount = type === "expense" ? -amount : amount;
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      tone={TONES_BY_TYPE[type]}
      title={t(`ledger:categories.${category}`)}
      subtitle={joinDetails(
        orderCount && t("common:orderCount", { count: orderCount }),
        source === "import" && t("ledger:sources.import"),
        note.replace(/\s+/g, " ")
      )}
      value={type === "driving" ? formatKilometers(distanceKm) : formatSignedWon(signedAmount)}
      valueColor={type === "expense" ? "danger" : "text"}
      valueVariant="row"
      hasChevron={false}
      onPress={() => openEntryEditor(entry)}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xxs
  }
});
