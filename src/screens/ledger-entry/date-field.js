import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { FieldError } from "@/components/text-field";
import { useFormatters } from "@/i18n/use-formatters";
import { formatDay } from "@/jobs/work-day";
import { getYear } from "@/ledger/ledger-dates";
import { useRuntime } from "@/runtime/runtime-context";
import { useToday } from "@/screens/ledger/use-ledger-months";

export function DateField({ control }) {
  const { t } = useTranslation();
  const { datePicker } = useRuntime().services;
  const { formatDateWithWeekday, formatDateWithYear } = useFormatters();
  const { field, fieldState } = useController({ control, name: "date" });
  const isThisYear = getYear(field.value) === getYear(useToday());
  const date = parseISO(field.value);

  async function pickDate() {
    const pickedDate = await datePicker.pickDate({ date });
    if (pickedDate) field.onChange(formatDay(pickedDate));
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={Calendar}
          tone="info"
          title={t("ledger:editor.date")}
          value={isThisYear ? formatDateWithWeekday(date) : formatDateWithYear(date)}
          onPress={pickDate}
        />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
