import "react-native-gesture-handler/jestSetup";

import { runningSimulators } from "./running-simulators";

// Hermes lacks these constructors, so code that needs one without a polyfill must fail here too.
for (const name of [
  "DisplayNames",
  "ListFormat",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter"
]) {
  delete Intl[name];
}

// An error that reached `services.reportError` fails the test.
afterEach(() => {
  const simulators = [...runningSimulators];
  runningSimulators.clear();
  simulators.forEach((simulator) => simulator.killProcess());
  const [reportedError] = simulators.flatMap((simulator) => simulator.records.errors);
  if (reportedError) throw reportedError;
});
