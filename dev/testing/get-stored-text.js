/** Every key and value in the simulated phone's storage, as one string to search. */
export function getStoredText({ simulator }) {
  return JSON.stringify(simulator.getState().storage);
}
