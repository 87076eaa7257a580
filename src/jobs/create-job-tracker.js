import { shallow } from "zustand/shallow";
import { createStore } from "zustand/vanilla";

import { advanceRoute, createJobState } from "@/jobs/reducer/job-state";
import { reduceJobs } from "@/jobs/reducer/reduce-jobs";
import { getWorkDay } from "@/jobs/work-day";

/**
 * Holds the reducer's state and stores each change. `store` has only the fields that screens and
 * overlays show, so a captured screen that changes none of them renders nothing.
 */
export function createJobTracker({ services, settings }, jobStorage) {
  const { clock, random } = services;
  const stateStore = createStore(() => createJobState(getToday()));
  const { getState, subscribe } = stateStore;
  const store = createStore(() => selectVisibleFields(getState()));

  function getToday() {
    return getWorkDay(clock.getTime(), settings.store.getState().workDayStartHour);
  }

  function setState(nextState) {
    stateStore.setState(nextState, true);
    // A subscriber can have dispatched another event by now.
    const visibleFields = selectVisibleFields(getState());
    if (!shallow(visibleFields, store.getState())) store.setState(visibleFields);
  }

  function dispatch(event) {
    const context = { time: clock.getTime(), workDay: getToday(), createId: random.createUuid };
    const state = getState();
    const nextState = reduceJobs(state, event, context);
    if (nextState === state) return;
    jobStorage.saveState(nextState, state);
    setState(nextState);
  }

  async function load() {
    const today = getToday();
    setState(advanceRoute({ ...createJobState(today), ...(await jobStorage.loadState(today)) }));
    dispatch({ type: "timePassed" });
  }

  function clear() {
    const emptyState = createJobState(getToday());
    jobStorage.saveState(emptyState, getState());
    setState(emptyState);
  }

  return { store, getState, subscribe, dispatch, load, clear };
}

function selectVisibleFields(state) {
  const { workDay, jobs, activeJobId, route, undoableJobId, addressNotFoundJobId } = state;
  return { workDay, jobs, activeJobId, route, undoableJobId, addressNotFoundJobId };
}
