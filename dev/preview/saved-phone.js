import { shallow } from "zustand/shallow";

import { INITIAL_PROCESS_STATE } from "../simulator/initial-state";

const PHONE_NUMBER_KEY = "gotjang-simulator:phone-number";
const UNSAVED_STATE_KEYS = [
  ...Object.keys(INITIAL_PROCESS_STATE),
  "display",
  "deepLink",
  "latestNotification"
];

export const SECOND_PHONE_URL = "/?phone=2";

/** A tab keeps the phone that its first URL named, because the router replaces the query. */
export function getPhoneNumber() {
  const requestedNumber = new URLSearchParams(window.location.search).get("phone");
  if (requestedNumber) sessionStorage.setItem(PHONE_NUMBER_KEY, requestedNumber);
  return Number(sessionStorage.getItem(PHONE_NUMBER_KEY) ?? 1);
}

function getStorageKey() {
  return `gotjang-simulator:phone-${getPhoneNumber()}`;
}

function selectSavedState(state) {
  const entries = Object.entries(state).filter(([key]) => !UNSAVED_STATE_KEYS.includes(key));
  return Object.fromEntries(entries);
}

/** Returns `{ state, clockOffsetMs }`, or null on the first start. */
export function readSavedPhone() {
  return JSON.parse(localStorage.getItem(getStorageKey()));
}

/** Saves the simulator after each change. Returns the function that stops and deletes the copy. */
export function savePhoneOnChange(simulator, clock) {
  const storageKey = getStorageKey();
  let isSaveScheduled = false;
  let isDeleted = false;

  function savePhone() {
    isSaveScheduled = false;
    if (isDeleted) return;
    const state = selectSavedState(simulator.getState());
    localStorage.setItem(storageKey, JSON.stringify({ state, clockOffsetMs: clock.getOffset() }));
  }

  simulator.store.subscribe((state, previous) => {
    if (isSaveScheduled || shallow(selectSavedState(state), selectSavedState(previous))) return;
    isSaveScheduled = true;
    queueMicrotask(savePhone);
  });
  window.addEventListener("pagehide", savePhone);

  return () => {
    isDeleted = true;
    localStorage.removeItem(storageKey);
  };
}
