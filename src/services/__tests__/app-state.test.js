import { AppState } from "react-native";

import { appState } from "@/services/app-state";

test.each([
  ["active", true],
  ["background", false]
])("the state %s reaches readers and subscribers as %s", (state, isActive) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = state;
  emitState(state);

  expect(appState.isActive()).toBe(isActive);
  expect(listener).toHaveBeenCalledWith(isActive);
});
