/** The simulators of the current test. The jest set-up stops them and checks their errors. */
export const runningSimulators = new Set();
