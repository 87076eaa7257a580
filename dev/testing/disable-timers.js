/** Makes `setTimeout` and `setInterval` throw in the calling file: Android stops both. */
export function disableTimers() {
  const timerNames = ["setTimeout", "setInterval"];
  beforeEach(() => {
    for (const timerName of timerNames) {
      jest.spyOn(globalThis, timerName).mockImplementation(() => {
        throw new Error(`${timerName} does not run while another app is in front`);
      });
    }
  });
  afterEach(() => timerNames.forEach((timerName) => globalThis[timerName].mockRestore()));
}
