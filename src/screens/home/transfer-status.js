import { router } from "expo-router";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import Navigation from "lucide-react-native/icons/navigation";
import Send from "lucide-react-native/icons/send";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { useVisibleState } from "@/components/use-visible-state";
import { spacing } from "@/design/tokens";
import { selectCurrentStop } from "@/jobs/select-stops";
import { selectTransferStatus } from "@/relay/select-relay-state";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { LinkWarning } from "@/screens/pairing/link-warning";
import { useLink } from "@/screens/pairing/use-link";

const STATUS_ICONS = {
  queued: { icon: Clock, tone: "warning" },
  sent: { icon: Send, tone: "info" },
  delivered: { icon: CheckCheck, tone: "success" },
  expired: { icon: TimerOff, tone: "danger" }
};

/** On the delivery phone: how far the current stop has got on its way to the navigation phone. */
export function TransferStatus() {
  const { t } = useTranslation();
  const { guidance, jobs } = useRuntime();
  const { partner, status: linkStatus } = useLink();
  const isTransferActive = useFeatureState("relay", (state) => state.isTransferActive);
  const isSessionExpired = useFeatureState("account", (state) => state.isSessionExpired);
  const status = useFeatureState("relay", selectTransferStatus);
  const stop = selectCurrentStop(useVisibleState(jobs.store));

  if (!isTransferActive) return null;
  if (isSessionExpired) return <SignInCallout />;
  if (!status || !stop?.address) return <LinkWarning />;

  // While both phones are connected, "queued" and "sent" last for a moment only.
  const isStalled = status === "expired" || (status !== "delivered" && linkStatus !== "connected");
  return (
    <Card aria-live="polite" style={styles.card}>
      <ListRow
        {...STATUS_ICONS[status]}
        title={t(`pairing:transfer.${status}.title`)}
        subtitle={t(`pairing:transfer.${status}.body`, { name: partner.name })}
        style={styles.row}
      />
      <LinkWarning />
      {isStalled && (
        <Button
          label={t("pairing:transfer.guideHere")}
          icon={Navigation}
          variant="secondary"
          onPress={() => guidance.openOnThisPhone(stop)}
        />
      )}
    </Card>
  );
}

function SignInCallout() {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      title={t("pairing:transfer.signInTitle")}
      message={t("pairing:transfer.signInBody")}
      action={{
        label: t("pairing:transfer.signInAction"),
        onPress: () => router.navigate("/sign-in")
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { minHeight: 0, paddingVertical: 0 }
});
