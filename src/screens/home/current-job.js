import { useTranslation } from "react-i18next";

import { formatStreetAddress } from "@/address/address";
import { Callout } from "@/components/callout";
import { useVisibleState } from "@/components/use-visible-state";
import { selectCurrentStop, selectJob } from "@/jobs/select-stops";
import { useRuntime } from "@/runtime/runtime-context";
import { IdleCard } from "@/screens/home/idle-card";
import { JobCard } from "@/screens/home/job-card";

export function CurrentJob() {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
  const jobsState = useVisibleState(jobs.store);
  const stop = selectCurrentStop(jobsState);
  const finishedJob = selectJob(jobsState, jobsState.undoableJobId);

  return (
    <>
      {finishedJob && (
        <Callout
          tone="success"
          title={t("home:finished")}
          message={finishedJob.delivery && formatStreetAddress(finishedJob.delivery.address)}
          action={{ label: t("notices:undo"), onPress: jobs.undoFinish }}
        />
      )}
      {stop ? (
        // The key closes the sheets of a job that ends, so that they never act on the next one.
        <JobCard
          key={stop.jobId}
          job={selectJob(jobsState, stop.jobId)}
          stop={stop}
          isAddressNotFound={!stop.address && jobsState.addressNotFoundJobId === stop.jobId}
        />
      ) : (
        <IdleCard />
      )}
    </>
  );
}
