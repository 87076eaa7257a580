import Download from "lucide-react-native/icons/download";
import Plus from "lucide-react-native/icons/plus";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { EmptyState } from "@/components/state-views";
import { openEntryEditor, openIncomeImport } from "@/screens/ledger/ledger-routes";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

/** @param {{ patternName: "monthName" | "year" }} props The period of `date` that is empty. */
export function EmptyPeriod({ date, patternName }) {
  const { t } = useTranslation();
  const { formatPeriod } = useLedgerFormatters();
  return (
    <Card isHighlighted>
      <EmptyState
        icon={Wallet}
        title={t("ledger:empty.title", { period: formatPeriod(date, patternName) })}
        body={t("ledger:empty.body")}
      >
        <Button
          label={t("ledger:addEntry")}
          icon={Plus}
          onPress={() => openEntryEditor({ date })}
        />
        <Button
          label={t("ledger:import.title")}
          icon={Download}
          variant="secondary"
          size="small"
          onPress={openIncomeImport}
        />
      </EmptyState>
    </Card>
  );
}
