import Check from "lucide-react-native/icons/check";
import Hand from "lucide-react-native/icons/hand";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { joinDetails } from "@/i18n/join-details";
import { useFormatters } from "@/i18n/use-formatters";
import { useRuntime } from "@/runtime/runtime-context";

const RESULT_APPEARANCES = {
  accepted: { icon: Check, tone: "success" },
  rejected: { icon: X, tone: "danger" },
  ignored: { icon: Hand, tone: "neutral" }
};
const FAILURE_APPEARANCE = { icon: TriangleAlert, tone: "warning" };

/** Memoized, because the form around it renders while the rider types. */
export const RecentDecisions = memo(function RecentDecisions() {
  const { t } = useTranslation();
  const decisions = useStore(useRuntime().autoAccept.decisionStore, (state) => state.decisions);
  return (
    <Section title={t("autoAccept:decisions.title")}>
      {decisions.length === 0 ? (
        <Card>
          <AppText color="textMuted" align="center">
            {t("autoAccept:decisions.empty")}
          </AppText>
        </Card>
      ) : (
        <ListCard>
          {decisions.map((decision) => (
            <DecisionRow key={`${decision.time} ${decision.app}`} decision={decision} />
          ))}
        </ListCard>
      )}
    </Section>
  );
});

function DecisionRow({ decision: { time, app, fee, isBundle, result, feePosition } }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatWon } = useFormatters();
  const appearance = RESULT_APPEARANCES[result];
  const heading = joinDetails(
    t(`autoAccept:decisions.results.${result}`),
    fee !== null && formatWon(fee)
  );
  const details = joinDetails(
    appearance && t(`autoAccept:decisions.feePositions.${feePosition}`),
    t(`common:deliveryAppShort.${app}`),
    isBundle && t("history:bundle"),
    `${formatDate(time)} ${formatTime(time)}`
  );
  return <ListRow {...(appearance ?? FAILURE_APPEARANCE)} title={heading} subtitle={details} />;
}
