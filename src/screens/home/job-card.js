import CircleCheck from "lucide-react-native/icons/circle-check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import Navigation from "lucide-react-native/icons/navigation";
import PackageCheck from "lucide-react-native/icons/package-check";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { LEG_ICONS } from "@/components/leg-marker";
import { Pill } from "@/components/pill";
import { sizes, spacing } from "@/design/tokens";
import { useFormatters } from "@/i18n/use-formatters";
import { useRuntime } from "@/runtime/runtime-context";
import { JobSheets } from "@/screens/home/job-sheets";
import { JobTimeline } from "@/screens/home/job-timeline";

const COMPLETION_ICONS = { pickup: PackageCheck, delivery: CircleCheck };

export function JobCard({ job, stop, isAddressNotFound }) {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
  const [visibleSheet, setVisibleSheet] = useState(null);

  return (
    <Card isHighlighted>
      <JobSummary job={job} leg={stop.leg} />
      <JobTimeline job={job} currentLeg={stop.leg} isAddressNotFound={isAddressNotFound} />
      <Button
        label={t(`common:completeLeg.${stop.leg}`)}
        icon={COMPLETION_ICONS[stop.leg]}
        size="large"
        onPress={() => jobs.completeStop(stop)}
        style={styles.completeButton}
      />
      <View style={styles.actions}>
        <View style={styles.fill}>
          <StopAction
            stop={stop}
            isAddressNotFound={isAddressNotFound}
            onTypeAddress={() => setVisibleSheet(stop.leg)}
          />
        </View>
        <IconButton
          icon={Ellipsis}
          label={t("home:menu.title")}
          size={sizes.button}
          onPress={() => setVisibleSheet("menu")}
        />
      </View>
      <JobSheets job={job} visibleSheet={visibleSheet} onChange={setVisibleSheet} />
    </Card>
  );
}

function JobSummary({ job, leg }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return (
    <View accessible style={styles.summary}>
      <Pill label={t(`common:legInProgress.${leg}`)} icon={LEG_ICONS[leg]} tone={leg} />
      <AppText color="textSecondary">
        {t(`common:deliveryAppShort.${job.sourceApp}`)}
        {job.isBundle && ` ${t("history:bundle")}`}
        {job.fee !== null && " · "}
        {job.fee !== null && <AppText variant="row">{formatWon(job.fee)}</AppText>}
      </AppText>
    </View>
  );
}

/** Reopens guidance, or leads to the address when the stop has none. */
function StopAction({ stop, isAddressNotFound, onTypeAddress }) {
  const { t } = useTranslation();
  const { jobs, appSwitcher } = useRuntime();

  if (stop.address) {
    return (
      <Button
        label={t("home:reopenGuidance")}
        icon={Navigation}
        variant="secondary"
        onPress={() => jobs.openGuidance(stop)}
      />
    );
  }
  if (isAddressNotFound || stop.sourceApp === "scan") {
    return (
      <Button
        label={t("home:typeAddress")}
        icon={Pencil}
        variant="secondary"
        onPress={onTypeAddress}
      />
    );
  }
  return (
    <Button
      label={t("home:openApp", { app: t(`common:deliveryAppShort.${stop.sourceApp}`) })}
      icon={ExternalLink}
      variant="secondary"
      onPress={() => appSwitcher.openDeliveryApp(stop.sourceApp)}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs
  },
  completeButton: { marginTop: spacing.xxs },
  actions: { flexDirection: "row", alignItems: "center", gap: 10 },
  fill: { flex: 1 }
});
