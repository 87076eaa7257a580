import { parseISO } from "date-fns/parseISO";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { ErrorState, LoadingState } from "@/components/state-views";
import { useFormatters } from "@/i18n/use-formatters";
import { useRuntime } from "@/runtime/runtime-context";
import { useStoredJobs } from "@/screens/history/use-stored-jobs";

export function StoredAddressCard() {
  const { t } = useTranslation();
  const { jobs, geocoder } = useRuntime();
  const loadSummary = useCallback(
    async () => ({
      ...(await jobs.summarizeStoredAddresses()),
      streetCount: await geocoder.countCachedStreets()
    }),
    [jobs, geocoder]
  );
  const { value: summary, hasFailed, reload } = useStoredJobs(loadSummary);

  return (
    <Card isHighlighted>
      {hasFailed && <ErrorState title={t("history:loadFailed")} onRetry={reload} />}
      {!hasFailed && (summary ? <StoredAddressSummary {...summary} /> : <LoadingState />)}
    </Card>
  );
}

function StoredAddressSummary({ addressCount, lastExpiryDay, streetCount }) {
  const { t } = useTranslation();
  const { formatDateWithYear, formatNumber } = useFormatters();
  return (
    <>
      <View accessible>
        <AppText color="textSecondary">{t("privacy:stored.title")}</AppText>
        <AppText variant="display">
          {t("privacy:stored.count", {
            count: addressCount,
            formattedCount: formatNumber(addressCount)
          })}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t("privacy:stored.retention")}
        {lastExpiryDay &&
          ` ${t("privacy:stored.lastExpiry", { date: formatDateWithYear(parseISO(lastExpiryDay)) })}`}
        {streetCount > 0 && ` ${t("privacy:stored.streets", { count: streetCount })}`}
      </AppText>
    </>
  );
}
