import { selectJob, selectTodayStops } from "@/jobs/select-stops";

const UNVISITED_JOB_STATES = ["offered", "rejected", "cancelled"];

/** The stops that the rider has visited today, newest first. `state` is that of `jobs.store`. */
export function selectFinishedStops(state) {
  return selectTodayStops(state).filter(
    (stop) => stop.isFinished && !UNVISITED_JOB_STATES.includes(selectJob(state, stop.jobId).state)
  );
}
