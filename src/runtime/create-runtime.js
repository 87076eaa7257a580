import { createAccount } from "@/account/create-account";
import { createGeocoder } from "@/address/create-geocoder";
import { createAppSwitcher } from "@/assistant/create-app-switcher";
import { createAssistant } from "@/assistant/create-assistant";
import { createScreenMonitor } from "@/assistant/create-screen-monitor";
import { createAutoAccept } from "@/auto-accept/create-auto-accept";
import { createGuidance } from "@/guidance/create-guidance";
import { createI18n } from "@/i18n/create-i18n";
import { createJobs } from "@/jobs/create-jobs";
import { createLedger } from "@/ledger/create-ledger";
import { createOverlays } from "@/overlays/create-overlays";
import { createRelay } from "@/relay/create-relay";
import { createErrorGuard } from "@/runtime/create-error-guard";
import { createLifecycle } from "@/runtime/create-lifecycle";
import { createDeviceStatus } from "@/state/create-device-status";
import { createNotices } from "@/state/create-notices";
import { createPersistence } from "@/state/create-persistence";
import { createPosition } from "@/state/create-position";
import { createSettings } from "@/state/create-settings";

// In dependency order: a factory receives the runtime with every feature listed above it.
const featureFactories = {
  notices: createNotices,
  persistence: createPersistence,
  settings: createSettings,
  deviceStatus: createDeviceStatus,
  position: createPosition,
  geocoder: createGeocoder,
  appSwitcher: createAppSwitcher,
  screenMonitor: createScreenMonitor,
  guidance: createGuidance,
  account: createAccount,
  relay: createRelay,
  jobs: createJobs,
  autoAccept: createAutoAccept,
  ledger: createLedger,
  overlays: createOverlays,
  assistant: createAssistant
};

/**
 * Builds everything that runs outside React. The entry point calls `start` itself, because no
 * route mounts while another app is in front.
 */
export function createRuntime(services) {
  const runtime = {
    services,
    i18n: createI18n(services.locale.getLanguageCode()),
    ...createErrorGuard(services)
  };
  for (const [name, createFeature] of Object.entries(featureFactories)) {
    runtime[name] = createFeature(runtime);
  }
  const features = Object.keys(featureFactories).map((name) => runtime[name]);
  return { ...runtime, ...createLifecycle(features, runtime.persistence) };
}
