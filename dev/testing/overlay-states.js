import { parseAddress } from "@/address/parse-address";
import { NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";
import { createI18n } from "@/i18n/create-i18n";
import { createCachedTranslator } from "@/overlays/create-cached-translator";
import { findScanCandidates } from "@/overlays/scan/find-scan-candidates";
import { DEFAULT_STICKERS, MAX_APP_STICKER_COUNT } from "@/overlays/stickers/sticker";

import { BUILDINGS, formatRoadAddress } from "../simulator/orders";
import { DEFAULT_DISPLAY } from "../simulator/screens/layout-screen";
import { TEST_START_TIME } from "./create-manual-clock";

const WORK_DAY = "2026-10-14";
/** About the size of a launcher icon as the native module encodes it. */
const ICON_URI = `data:image/png;base64,${"A".repeat(12_000)}`;

function formatAddress(index) {
  return formatRoadAddress(BUILDINGS[index % BUILDINGS.length]);
}

/** Each job has two stops. The last job is open. */
function createJobsState(jobCount) {
  const createDestination = (index) => ({
    address: parseAddress(formatAddress(index)),
    receivedAt: TEST_START_TIME + index * 60_000
  });
  const jobs = Array.from({ length: jobCount }, (_, index) => ({
    id: `job-${index}`,
    sourceApp: "baemin",
    workDay: WORK_DAY,
    state: index === jobCount - 1 ? "to_pickup" : "done",
    pickup: createDestination(2 * index),
    delivery: createDestination(2 * index + 1)
  }));
  const [activeJobId, undoableJobId] = [-1, -2].map((index) => jobs.at(index)?.id ?? null);
  return { jobs, workDay: WORK_DAY, activeJobId, undoableJobId };
}

/** A list in which every tenth node is an address. */
export function createListNodes(nodeCount) {
  return Array.from({ length: nodeCount }, (_, index) => ({
    text: index % 10 === 0 ? formatAddress(index / 10) : `주문 ${index} · 4,500원`,
    bounds: [48, 100 + index * 60, 1032, 160 + index * 60]
  }));
}

function createScanPanel(nodeCount, selectedIndex) {
  const candidates = findScanCandidates(createListNodes(nodeCount), DEFAULT_DISPLAY.density);
  return { type: "scan", candidates, selectedIndex };
}

function createAllStickers() {
  const appStickers = Array.from({ length: MAX_APP_STICKER_COUNT }, (_, index) => ({
    id: `app:com.example.app${index}`,
    kind: "app",
    label: `App ${index}`,
    iconUri: ICON_URI,
    anchor: null
  }));
  return [...DEFAULT_STICKERS, ...appStickers];
}

/** Returns inputs of `describeOverlays`, by name, that together draw every overlay. */
export function createOverlayStates(language = "ko") {
  const baseState = {
    isAssistantEnabled: true,
    isSuspended: false,
    isJobBarEnabled: true,
    jobBarFraction: 1,
    stickers: DEFAULT_STICKERS,
    dispatchStates: { baemin: "on", coupang: "unknown" },
    panel: null,
    notice: null,
    jobsState: createJobsState(0),
    foregroundPackage: NAVIGATION_APP_PACKAGES.kakaonavi[0],
    buttonBounds: [],
    metrics: DEFAULT_DISPLAY,
    language,
    t: createCachedTranslator(createI18n(language))
  };
  const levels = { media: { index: 8, maxIndex: 15 }, call: { index: 7, maxIndex: 7 } };
  const notice = { messageKey: "notices:addressNotFound", action: { labelKey: "notices:undo" } };
  const history = { type: "history" };
  const changesByName = {
    "6 stickers": {},
    "16 stickers, job bar": { stickers: createAllStickers(), jobsState: createJobsState(75) },
    "16 grey stickers": { stickers: createAllStickers(), isSuspended: true },
    "history, empty": { panel: history },
    "history, 10 rows": { panel: history, jobsState: createJobsState(5) },
    "history, 150 rows": { panel: history, jobsState: createJobsState(75) },
    "scan, no address": { panel: createScanPanel(0, null) },
    "scan, 4 addresses": { panel: createScanPanel(40, null) },
    "scan, 40 addresses": { panel: createScanPanel(400, 25) },
    volume: { panel: { type: "volume", levels } },
    "info notice": { notice: { ...notice, tone: "info" } },
    "success notice": { notice: { ...notice, tone: "success" } },
    "danger notice": { notice: { ...notice, tone: "danger" } },
    "warning notice, 100 buttons": {
      notice: { ...notice, tone: "warning" },
      buttonBounds: createListNodes(100).map((node) => node.bounds)
    }
  };
  return Object.fromEntries(
    Object.entries(changesByName).map(([name, changes]) => [name, { ...baseState, ...changes }])
  );
}
