import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { goBack } from "@/components/go-back";
import { ListCard } from "@/components/list-card";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { isSelectedByDefault, reviewRows } from "@/ledger/import-rows";
import { getMonth } from "@/ledger/ledger-dates";
import { useRuntime } from "@/runtime/runtime-context";
import { ImportRow } from "@/screens/ledger-import/import-row";
import { MonthLoader } from "@/screens/ledger/month-loader";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";
import { useLedgerMonths } from "@/screens/ledger/use-ledger-months";

export function ImportReview({ header, app, rows }) {
  const { t } = useTranslation();
  const { ledger, notices } = useRuntime();
  const { formatError } = useLedgerFormatters();
  const [selectionByDate, setSelectionByDate] = useState({});
  const [{ isSaving, error }, setSaveState] = useState({ isSaving: false });
  const months = [...new Set(rows.map(({ date }) => getMonth(date)))];
  const { entriesByMonth, isLoaded } = useLedgerMonths(months);
  const entries = months.flatMap((month) => entriesByMonth[month] ?? []);
  const reviewedRows = reviewRows({ app, rows, entries });
  const changedRows = reviewedRows.filter(({ status }) => status !== "unchanged");
  const selectedDates = changedRows
    .filter((row) => selectionByDate[row.date] ?? isSelectedByDefault(row))
    .map(({ date }) => date);
  const count = selectedDates.length;

  async function saveRows() {
    setSaveState({ isSaving: true });
    const result = await ledger.incomeImport.saveRows(selectedDates);
    if (result.error) return setSaveState({ isSaving: false, error: result.error });
    ledger.selectDate(selectedDates[0]);
    notices.showNotice({ messageKey: "ledger:import.saved", params: { count }, tone: "success" });
    goBack();
  }

  const footer = isLoaded && (
    <>
      {error && <Callout tone="danger" message={formatError(error)} />}
      {changedRows.length > 0 || isSaving ? (
        <Button
          label={count > 0 ? t("ledger:import.save", { count }) : t("common:action.save")}
          isDisabled={count === 0}
          isLoading={isSaving}
          onPress={saveRows}
        />
      ) : (
        <Button label={t("common:action.close")} onPress={goBack} />
      )}
    </>
  );

  const renderRows = () => (
    <>
      <View style={styles.intro}>
        <AppText role="heading" variant="heading">
          {t("ledger:import.reviewTitle", {
            app: t(`common:deliveryApp.${app}`),
            count: rows.length
          })}
        </AppText>
        <AppText color="textSecondary">
          {changedRows.length > 0 ? t("ledger:import.reviewBody") : t("ledger:import.upToDate")}
        </AppText>
      </View>
      <ListCard>
        {reviewedRows.map((row) => (
          <ImportRow
            key={row.date}
            row={row}
            isSelected={selectedDates.includes(row.date)}
            onChange={(isSelected) =>
              setSelectionByDate({ ...selectionByDate, [row.date]: isSelected })
            }
          />
        ))}
      </ListCard>
      <Button
        label={t("ledger:import.readMore")}
        variant="dashed"
        size="small"
        onPress={() => ledger.incomeImport.startReading(app)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} hasPermissionBanner={false}>
      <MonthLoader months={months}>{renderRows}</MonthLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.xxs, paddingVertical: spacing.xs } });
