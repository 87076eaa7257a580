const STATE_TONES = {
  to_pickup: "pickup",
  to_delivery: "delivery",
  done: "success",
  cancelled: "danger",
  rejected: "neutral"
};

/** The `Pill` props for the state of `job`. */
export function getJobStatusPill(job, t) {
  if (job.endReason === "timeout") return { label: t("history:timedOut"), tone: "neutral" };
  return { label: t(`history:state.${job.state}`), tone: STATE_TONES[job.state] };
}
