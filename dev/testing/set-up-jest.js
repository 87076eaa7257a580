import "react-native-gesture-handler/jestSetup";

import { runningSimulators } from "./running-simulators";

// An error that reached `services.reportError` fails the test.
afterEach(() => {
  const simulators = [...runningSimulators];
  runningSimulators.clear();
  simulators.forEach((simulator) => simulator.killProcess());
  const [reportedError] = simulators.flatMap((simulator) => simulator.records.errors);
  if (reportedError) throw reportedError;
});
