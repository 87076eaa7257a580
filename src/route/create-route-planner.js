import { createStore } from "zustand/vanilla";

import { hasCoordinates } from "@/geo/calculate-distance";
import { selectOpenStops } from "@/jobs/select-stops";
import { calculateRouteMeters } from "@/route/measure-route";
import { findRequiredPickup, findShortestOrder, sortNearestNeighbor } from "@/route/sort-stops";
import { subscribeToChange } from "@/state/subscribe-to-change";

const MIN_SAVED_RATIO = 0.05;
const POSITION_TIMEOUT_MS = 2000;

/** These describe one order of one set of stops, and expire when either changes. */
const EMPTY_FEEDBACK = {
  /** The pickup that the last tap skipped. */
  requiredPickupId: null,
  /** `{ stopIds, tappedIds }` before the last change of order. */
  undoState: null,
  isSorted: false,
  /** `{ stopIds, savedMeters }`. */
  suggestion: null
};

/**
 * Edits the visiting order, which `jobs` stores. Taps form a draft, `tappedIds`, that is applied
 * by the last tap or by `applyTaps`. No edit moves the leg in progress of a started route.
 */
export function createRoutePlanner({ services, jobs, account, position }) {
  const store = createStore(() => ({ ...EMPTY_FEEDBACK, tappedIds: [], isSorting: false }));

  function partitionStops() {
    const state = jobs.store.getState();
    const stops = selectOpenStops(state);
    const fixedCount = state.route.isStarted ? 1 : 0;
    return { fixedStops: stops.slice(0, fixedCount), movableStops: stops.slice(fixedCount) };
  }

  function listOrderedIds() {
    return listIds(selectOpenStops(jobs.store.getState()));
  }

  function applyOrder(stopIds, { tappedIds = [], ...feedback } = {}) {
    const undoState = { stopIds: listOrderedIds(), tappedIds };
    jobs.setRouteOrder(stopIds);
    store.setState({ ...EMPTY_FEEDBACK, tappedIds: [], undoState, ...feedback });
  }

  /** Puts `tappedIds` first. Undo then returns to the draft that is in the store now. */
  function applyDraft(tappedIds) {
    const stopIds = [...listIds(partitionStops().fixedStops), ...tappedIds, ...listOrderedIds()];
    applyOrder([...new Set(stopIds)], { tappedIds: store.getState().tappedIds });
  }

  /** Makes the stop the next one of the draft. A second tap on the latest stop takes it back. */
  function tapStop(stopId) {
    const { tappedIds } = store.getState();
    if (stopId === tappedIds.at(-1)) return undoChange();
    const untappedStops = partitionStops().movableStops.filter(({ id }) => !tappedIds.includes(id));
    const stop = untappedStops.find(({ id }) => id === stopId);
    if (!stop) return;

    const pickup = findRequiredPickup(stop, untappedStops);
    if (pickup) store.setState({ requiredPickupId: pickup.id });
    else if (untappedStops.length === 1) applyDraft([...tappedIds, stopId]);
    else store.setState({ ...EMPTY_FEEDBACK, tappedIds: [...tappedIds, stopId] });
  }

  function undoChange() {
    const { tappedIds, undoState } = store.getState();
    if (undoState) jobs.setRouteOrder(undoState.stopIds);
    store.setState({
      ...EMPTY_FEEDBACK,
      tappedIds: undoState?.tappedIds ?? tappedIds.slice(0, -1)
    });
  }

  async function requestOrigin() {
    store.setState({ isSorting: true });
    await Promise.race([
      position.refreshPosition(),
      services.device.waitForDelay(POSITION_TIMEOUT_MS)
    ]);
    store.setState({ isSorting: false });
    return position.getRecentPosition();
  }

  /** Resolves to false, and changes nothing, without premium. */
  async function sortShortest() {
    if (!account.store.getState().isPremium) return false;
    const origin = await requestOrigin();
    const { fixedStops, movableStops } = partitionStops();
    const sortOrigin = fixedStops.find(hasCoordinates) ?? origin;
    const order = [...fixedStops, ...sortNearestNeighbor(movableStops, sortOrigin)];
    const shortestOrder = [...fixedStops, ...findShortestOrder(movableStops, sortOrigin)];
    const suggestion = createSuggestion(order, shortestOrder, origin);
    applyOrder(listIds(order), { isSorted: true, suggestion });
    return true;
  }

  function handleStopsChange() {
    const movableIds = listIds(partitionStops().movableStops);
    const tappedIds = store.getState().tappedIds.filter((id) => movableIds.includes(id));
    store.setState({ ...EMPTY_FEEDBACK, tappedIds });
  }

  return {
    store,
    /** Returns the function that unsubscribes. */
    subscribeToJobs: () => subscribeToChange(jobs.store, getStopsKey, handleStopsChange),
    tapStop,
    applyTaps: () => applyDraft(store.getState().tappedIds),
    discardTaps: () => store.setState({ ...EMPTY_FEEDBACK, tappedIds: [] }),
    undoChange,
    sortShortest,
    applySuggestion: () => applyOrder(store.getState().suggestion.stopIds, { isSorted: true }),
    startRoute: () => jobs.startRoute(listOrderedIds())
  };
}

function listIds(stops) {
  return stops.map((stop) => stop.id);
}

function getStopsKey(state) {
  const stopKeys = selectOpenStops(state).map(
    (stop) => `${stop.id} ${stop.receivedAt} ${hasCoordinates(stop)}`
  );
  return [state.route.isStarted, ...stopKeys].join();
}

function createSuggestion(order, shortestOrder, origin) {
  const meters = calculateRouteMeters(order, origin);
  const savedMeters = meters - calculateRouteMeters(shortestOrder, origin);
  const isWorthwhile = savedMeters > 0 && savedMeters >= meters * MIN_SAVED_RATIO;
  return isWorthwhile ? { stopIds: listIds(shortestOrder), savedMeters } : null;
}
