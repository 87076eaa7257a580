import { useTranslation } from "react-i18next";

import { formatStreetAddress } from "@/address/address";
import { LegMarker } from "@/components/leg-marker";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { useVisibleState } from "@/components/use-visible-state";
import { joinDetails } from "@/i18n/join-details";
import { selectCurrentStop, selectOpenStops } from "@/jobs/select-stops";
import { useRuntime } from "@/runtime/runtime-context";

/** The stops after the current one, when several jobs are open. A tap activates that job. */
export function UpcomingStops() {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
  const jobsState = useVisibleState(jobs.store);
  const currentStop = selectCurrentStop(jobsState);
  const stops = selectOpenStops(jobsState).filter((stop) => stop.id !== currentStop?.id);
  if (stops.every((stop) => stop.jobId === currentStop?.jobId)) return null;

  return (
    <Section title={t("home:upcoming.title")}>
      <ListCard>
        {stops.map((stop, index) => (
          <ListRow
            key={stop.id}
            leading={<LegMarker leg={stop.leg} number={index + (currentStop ? 2 : 1)} />}
            title={stop.address ? formatStreetAddress(stop.address) : t("home:menu.noAddress")}
            titleColor={stop.address ? "text" : "textSecondary"}
            subtitle={joinDetails(
              t(`common:leg.${stop.leg}`),
              t(`common:deliveryAppShort.${stop.sourceApp}`)
            )}
            accessibilityHint={t("home:upcoming.hint")}
            onPress={
              stop.jobId === currentStop?.jobId ? undefined : () => jobs.activateJob(stop.jobId)
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
