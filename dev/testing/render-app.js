import { act, renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/components/app-providers";

// The router's test library installs Reanimated's mock, which crashes react-native-sortables.
jest.dontMock("react-native-reanimated");

/** Runs `action` and advances the phone's clock inside `act`, so that screens render the result. */
export async function performAndRender(phone, action = () => {}, durationMs) {
  let result;
  await act(async () => {
    result = await phone.perform(action, durationMs);
  });
  return result;
}

/** Renders the real routes at `path` for a phone from `startTestPhone`. */
export async function renderApp(phone, path = "/") {
  const { runtime } = phone;
  const wrapper = ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>;
  const view = renderRouter("src/app", { initialUrl: path, wrapper });
  await performAndRender(phone, undefined, 0);
  return view;
}
