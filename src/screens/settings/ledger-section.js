import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { OptionRow } from "@/components/option-row";
import { Section } from "@/components/section";
import { useFormatters } from "@/i18n/use-formatters";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { openLedgerBackup, openLedgerSettings } from "@/screens/ledger/ledger-routes";
import { WORK_DAY_START_HOURS } from "@/state/create-settings";

export function LedgerSection() {
  const { t } = useTranslation();
  const { formatPercent, formatWon } = useFormatters();
  const { updateSettings } = useRuntime().settings;
  const { monthlyGoal, workDaysPerMonth, taxRate, feeRate, workDayStartHour } =
    useFeatureState("settings");
  const valuesByField = {
    monthlyGoal: monthlyGoal > 0 ? formatWon(monthlyGoal) : t("ledger:settings.noGoal"),
    workDaysPerMonth: t("ledger:dayCount", { count: workDaysPerMonth }),
    taxRate: formatPercent(taxRate),
    feeRate: formatPercent(feeRate)
  };
  const startHourOptions = WORK_DAY_START_HOURS.map((hour) => ({
    value: hour,
    label: t(`ledger:settings.startHours.${hour}`),
    description: t(`ledger:settings.startHourHints.${hour}`)
  }));

  return (
    <Section title={t("ledger:settings.section")}>
      <ListCard>
        {Object.entries(valuesByField).map(([field, value]) => (
          <ListRow
            key={field}
            title={t(`ledger:settings.${field}`)}
            value={value}
            onPress={() => openLedgerSettings(field)}
          />
        ))}
        <OptionRow
          title={t("ledger:settings.workDayStartHour")}
          options={startHourOptions}
          value={workDayStartHour}
          onChange={(hour) => updateSettings({ workDayStartHour: hour })}
        />
        <ListRow title={t("ledger:backup.title")} onPress={openLedgerBackup} />
      </ListCard>
    </Section>
  );
}
