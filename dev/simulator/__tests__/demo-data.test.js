import { jobSchema } from "@/jobs/job-schema";
import { entrySchema } from "@/ledger/entry";

import { TEST_START_TIME } from "../../testing/create-manual-clock";
import { createDemoValues } from "../demo-data";

function listDemoItems(keyPrefix) {
  return Object.entries(createDemoValues(TEST_START_TIME))
    .filter(([key]) => key.startsWith(keyPrefix))
    .flatMap(([, items]) => items);
}

test.each([
  ["jobs:", jobSchema],
  ["ledger:", entrySchema]
])("the demo values under %s have the stored format", (keyPrefix, schema) => {
  const items = listDemoItems(keyPrefix);
  expect(schema.array().nonempty().parse(items)).toEqual(items);
});

test("no demo job ends in the future", () => {
  const endTimes = listDemoItems("jobs:").map((job) => job.updatedAt);
  expect(Math.max(...endTimes)).toBeLessThan(TEST_START_TIME);
});
