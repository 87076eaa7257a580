import { NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";

import { GOTJANG_PACKAGE } from "../apps/app-catalog";
import { decodeGuidanceUrl } from "../apps/decode-guidance-url";

export function createAppState({ store, process }) {
  const isActive = (state) => state.foregroundPackage === GOTJANG_PACKAGE;
  process.addCleanup(
    store.subscribe((state, previous) => {
      if (isActive(state) !== isActive(previous)) process.emit("appState", isActive(state));
    })
  );
  return {
    isActive: () => isActive(store.getState()),
    subscribe: (listener) => process.subscribe("appState", listener)
  };
}

export function createLocation({ store, process }) {
  function requestPermission() {
    const { locationPermission, locationAnswer } = store.getState();
    if (locationPermission === "denied") store.setState({ locationPermission: locationAnswer });
    return store.getState().locationPermission;
  }

  function getCurrentPosition() {
    const { locationPermission, position } = store.getState();
    return locationPermission === "granted" ? position : null;
  }

  return process.guardService({
    getPermission: () => store.getState().locationPermission,
    requestPermission,
    getCurrentPosition
  });
}

export function createNotifications({ store, process, records }) {
  function requestPermission() {
    if (store.getState().notificationsAnswer) store.setState({ areNotificationsEnabled: true });
    return store.getState().areNotificationsEnabled;
  }

  function postNotification({ title, body }) {
    if (!store.getState().areNotificationsEnabled) return;
    records.notifications.push({ title, body });
    store.setState({ latestNotification: { packageName: GOTJANG_PACKAGE, text: body } });
  }

  return process.guardService({ requestPermission, postNotification });
}

export function createLinking({ store, process, records, windowManager, clock }) {
  function openGuidance(url, { navApp, destination }) {
    const { installedPackages, routes } = store.getState();
    const packageName = NAVIGATION_APP_PACKAGES[navApp].find((candidate) =>
      installedPackages.includes(candidate)
    );
    if (!packageName) throw new Error(`No installed app handles the URL scheme of ${navApp}`);
    const wasBlocked = !windowManager.canLaunchApps();
    records.openedUrls.push({ url, navApp, destination, wasBlocked, time: clock.getTime() });
    if (wasBlocked) return;
    const route = { destination, phase: destination.lat === null ? "search" : "preview" };
    store.setState({ routes: { ...routes, [packageName]: route }, foregroundPackage: packageName });
  }

  function openUrl(url) {
    const guidance = decodeGuidanceUrl(url);
    if (guidance) return openGuidance(url, guidance);
    records.otherUrls.push(url);
    if (url.startsWith("gotjang://")) {
      store.setState({ foregroundPackage: GOTJANG_PACKAGE, deepLink: { url } });
    }
  }

  return process.guardService({ openUrl });
}

export function createFiles({ store, process, records }) {
  function pickFile() {
    const { fileToPick } = store.getState();
    if (!fileToPick) return null;
    const { name, text, sizeBytes = new TextEncoder().encode(text).length } = fileToPick;
    return { name, sizeBytes, readText: async () => text };
  }

  function shareTextFile(file) {
    records.sharedFiles.push(file);
  }

  return {
    ...process.guardService({ pickFile, shareTextFile }),
    deleteSharedFiles: () => void records.sharedFiles.splice(0)
  };
}

export function createDatePicker({ store, process }) {
  function pickDate() {
    const { timeToPick } = store.getState();
    return timeToPick === null ? null : new Date(timeToPick);
  }

  return process.guardService({ pickDate });
}
