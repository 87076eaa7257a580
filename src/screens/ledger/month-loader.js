import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { ErrorState, LoadingState } from "@/components/state-views";
import { useRuntime } from "@/runtime/runtime-context";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";
import { useLedgerMonths } from "@/screens/ledger/use-ledger-months";

/** Renders `children(entriesByMonth)` once all of `months` have been read. */
export function MonthLoader({ months, children }) {
  const { entriesByMonth, isLoaded, unreadableMonth } = useLedgerMonths(months);
  if (unreadableMonth) return <UnreadableMonth month={unreadableMonth} months={months} />;
  return isLoaded ? children(entriesByMonth) : <LoadingState />;
}

function UnreadableMonth({ month, months }) {
  const { t } = useTranslation();
  const { ledger, notices } = useRuntime();
  const { formatPeriod } = useLedgerFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { month: formatPeriod(month, "month") };

  async function clearMonth() {
    setIsConfirming(false);
    const { error } = await ledger.clearUnreadableMonth(month);
    if (error) notices.showNotice({ messageKey: `ledger:errors.${error.code}`, tone: "danger" });
  }

  return (
    <Card>
      <ErrorState
        title={t("ledger:unreadable.title", params)}
        body={t("ledger:unreadable.body")}
        onRetry={() => ledger.loadMonths(months)}
      />
      <Button
        label={t("ledger:unreadable.clear")}
        variant="ghost"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("ledger:unreadable.clearTitle", params)}
        message={t("ledger:unreadable.clearMessage")}
        confirmLabel={t("ledger:unreadable.clearConfirm")}
        isDestructive
        onConfirm={clearMonth}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
