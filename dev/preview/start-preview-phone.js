import { getAdapter } from "axios";
import { router } from "expo-router";

import { createRuntime } from "@/runtime/create-runtime";

import { createSimulator } from "../simulator/create-simulator";
import { createStartState } from "../simulator/create-start-state";
import { createDemoValues, DEMO_SETTINGS } from "../simulator/demo-data";
import { DEFAULT_DISPLAY } from "../simulator/screens/layout-screen";
import { createBrowserClock } from "./create-browser-clock";
import { createBrowserServices } from "./create-browser-services";
import { en } from "./messages/en";
import { ko } from "./messages/ko";
import { getPhoneNumber, readSavedPhone, savePhoneOnChange } from "./saved-phone";

const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:8080";

const backend = {
  baseUrl: SERVER_URL,
  adapter: getAdapter("xhr"),
  openSocket: (path) => new WebSocket(`${SERVER_URL.replace(/^http/, "ws")}${path}`)
};

export const PHONE_STARTED_EVENT = "gotjang:phone-started";

function measureDisplay() {
  return { ...DEFAULT_DISPLAY, width: window.innerWidth, height: window.innerHeight };
}

/** Browser tests pass `createStartState` options, and a `time`, in `window.gotjangStartOptions`. */
function createNewPhone() {
  const { time, ...options } = window.gotjangStartOptions ?? { isOnboarded: false };
  const state = {
    languageCode: navigator.language.split("-")[0],
    ...(getPhoneNumber() > 1 && { deviceName: "Galaxy A36" }),
    ...createStartState(options, time ?? Date.now())
  };
  return { state, clockOffsetMs: time ? time - Date.now() : 0 };
}

/** Leaves each day and month that already has data as it is. */
async function addDemoData({ persistence, settings, services }) {
  const storedKeys = await persistence.listKeys("");
  const demoValues = Object.entries(createDemoValues(services.clock.getTime()));
  await persistence.writeValues(demoValues.filter(([key]) => !storedKeys.includes(key)));
  if (settings.store.getState().monthlyGoal === 0) await settings.updateSettings(DEMO_SETTINGS);
}

function followDeepLinks(simulator) {
  simulator.store.subscribe(({ deepLink }, previous) => {
    if (deepLink !== previous.deepLink) router.navigate(deepLink.url.replace("gotjang://", "/"));
  });
}

/** Starts the simulator and Gotjang's runtime, and publishes both as `window.gotjang`. */
export function startPreviewPhone() {
  const { state, clockOffsetMs } = readSavedPhone() ?? createNewPhone();
  const clock = createBrowserClock(clockOffsetMs);
  const simulator = createSimulator({
    clock,
    backend,
    state: { ...state, display: measureDisplay() }
  });
  // A large data set exceeds the browser's storage quota.
  const { isSaved = true } = window.gotjangStartOptions ?? {};
  const deleteSavedPhone = isSaved ? savePhoneOnChange(simulator, clock) : null;
  window.addEventListener("resize", () => simulator.setState({ display: measureDisplay() }));
  followDeepLinks(simulator);

  const runtime = createRuntime(createBrowserServices(simulator.startProcess()));
  runtime.i18n.addResourceBundle("ko", "simulator", ko).addResourceBundle("en", "simulator", en);
  runtime.start();

  const phone = {
    simulator,
    runtime,
    clock,
    router,
    restart: () => window.location.replace("/"),
    async addDemoData() {
      await addDemoData(runtime);
      phone.restart();
    },
    reinstall() {
      deleteSavedPhone?.();
      phone.restart();
    }
  };
  window.gotjang = phone;
  window.parent.dispatchEvent(new CustomEvent(PHONE_STARTED_EVENT, { detail: phone }));
  return phone;
}
