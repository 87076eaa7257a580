import { createAcceptedJob, createOfferedJob, JOB_STATES, transitionJob } from "@/jobs/job";

const context = { time: 1000, workDay: "2026-10-14", createId: () => "job-1" };

const VALID_TRANSITIONS = [
  "offered > accepted",
  "offered > rejected",
  "accepted > to_pickup",
  "accepted > cancelled",
  "to_pickup > to_delivery",
  "to_pickup > cancelled",
  "to_delivery > done",
  "to_delivery > cancelled",
  "done > to_delivery"
];

test("transitionJob allows the valid transitions and no others", () => {
  const allowedTransitions = JOB_STATES.flatMap((state) => {
    const job = createOfferedJob({ state }, context);
    return JOB_STATES.filter((nextState) => transitionJob(job, nextState, context) !== job).map(
      (nextState) => `${state} > ${nextState}`
    );
  });

  expect(allowedTransitions.sort()).toEqual([...VALID_TRANSITIONS].sort());
});

test("an accepted job goes straight to its pickup leg", () => {
  expect(createAcceptedJob({ sourceApp: "baemin" }, context).state).toBe("to_pickup");
});
