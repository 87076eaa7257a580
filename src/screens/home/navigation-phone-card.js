import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";
import Link from "lucide-react-native/icons/link";
import LogIn from "lucide-react-native/icons/log-in";
import Navigation from "lucide-react-native/icons/navigation";
import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { IconTile } from "@/components/icon-tile";
import { LEG_ICONS } from "@/components/leg-marker";
import { Pill } from "@/components/pill";
import { EmptyState } from "@/components/state-views";
import { StopAddress } from "@/components/stop-address";
import { spacing } from "@/design/tokens";
import { joinDetails } from "@/i18n/join-details";
import { useFormatters } from "@/i18n/use-formatters";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { LinkWarning } from "@/screens/pairing/link-warning";

const IDLE_STATES = {
  waiting: { icon: Navigation, tone: "info" },
  paused: { icon: Pause, tone: "neutral" },
  notPaired: { icon: Link, tone: "info", path: "/pairing" },
  signIn: { icon: LogIn, tone: "warning", path: "/sign-in" },
  premium: { icon: Crown, tone: "premium", path: "/premium" }
};

function useIdleStateName() {
  const { isSessionExpired, isPremium } = useFeatureState("account");
  const isPaired = useFeatureState("relay", (state) => state.partner?.role === "delivery");
  const isAssistantEnabled = useFeatureState("settings", (state) => state.isAssistantEnabled);
  if (!isPaired) return "notPaired";
  if (isSessionExpired) return "signIn";
  if (!isPremium) return "premium";
  return isAssistantEnabled ? "waiting" : "paused";
}

/** Home's main card on the navigation phone. */
export function NavigationPhoneCard() {
  const { t } = useTranslation();
  const received = useFeatureState("relay", (state) => state.received);
  const stateName = useIdleStateName();
  const { icon, tone, path } = IDLE_STATES[stateName];

  if (received && !path) return <ReceivedStopCard {...received} />;
  return (
    <Card style={styles.idleCard}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`pairing:navigationPhone.${stateName}.title`)}
        body={t(`pairing:navigationPhone.${stateName}.body`)}
      >
        {path && (
          <Button
            label={t(`pairing:navigationPhone.${stateName}.action`)}
            onPress={() => router.navigate(path)}
          />
        )}
      </EmptyState>
      {!path && <LinkWarning />}
    </Card>
  );
}

function ReceivedStopCard({ stop, receivedAt }) {
  const { t } = useTranslation();
  const { guidance } = useRuntime();
  const { formatTime, formatWon } = useFormatters();
  const { leg, address, sourceApp, fee } = stop;
  const source = joinDetails(
    t(`common:deliveryAppShort.${sourceApp}`),
    fee !== null && formatWon(fee)
  );
  const detail = t("pairing:navigationPhone.receivedAt", { time: formatTime(receivedAt) });

  return (
    <Card isHighlighted style={styles.stopCard}>
      <View style={styles.stopHeader}>
        <Pill icon={LEG_ICONS[leg]} tone={leg} label={t(`common:legInProgress.${leg}`)} />
        <AppText variant="label" color="textSecondary">
          {source}
        </AppText>
      </View>
      <View style={styles.address}>
        <IconTile icon={LEG_ICONS[leg]} tone={leg} size={64} />
        {address ? (
          <StopAddress address={address} detail={detail} />
        ) : (
          <AppText variant="heading">{t("pairing:navigationPhone.addressPending")}</AppText>
        )}
      </View>
      {address && (
        <Button
          label={t("pairing:navigationPhone.openGuidance")}
          icon={Navigation}
          size="large"
          onPress={() => guidance.openOnThisPhone(stop)}
        />
      )}
      <LinkWarning />
    </Card>
  );
}

const styles = StyleSheet.create({
  idleCard: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.lg },
  stopCard: { flexGrow: 1, gap: spacing.md },
  address: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
  stopHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs
  }
});
