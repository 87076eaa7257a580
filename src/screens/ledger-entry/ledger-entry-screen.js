import { useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { EmptyState } from "@/components/state-views";
import { entryDateSchema } from "@/ledger/entry";
import { getMonth } from "@/ledger/ledger-dates";
import { EntryEditor } from "@/screens/ledger-entry/entry-editor";
import { MonthLoader } from "@/screens/ledger/month-loader";
import { useLedgerMonths, useToday } from "@/screens/ledger/use-ledger-months";

export function LedgerEntryScreen() {
  const params = useLocalSearchParams();
  const today = useToday();
  const date = entryDateSchema.safeParse(params.date).data ?? today;
  if (params.id) return <StoredEntryEditor key={params.id} id={params.id} month={getMonth(date)} />;
  return <EntryEditor initialEntry={{ type: "expense", date }} />;
}

function StoredEntryEditor({ id, month }) {
  const { t } = useTranslation();
  const { entriesByMonth } = useLedgerMonths([month]);
  const storedEntry = entriesByMonth[month]?.find((entry) => entry.id === id);
  // The editor must stay mounted after it has moved or deleted the entry.
  const [initialEntry, setInitialEntry] = useState(storedEntry);
  if (storedEntry && !initialEntry) setInitialEntry(storedEntry);

  if (initialEntry) return <EntryEditor initialEntry={initialEntry} />;
  return (
    <Screen header={<BackHeader title={t("ledger:editor.editTitle")} />}>
      <MonthLoader months={[month]}>
        {() => (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t("ledger:editor.notFoundTitle")}
            body={t("ledger:editor.notFoundBody")}
          />
        )}
      </MonthLoader>
    </Screen>
  );
}
