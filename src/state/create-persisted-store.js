import { createStore } from "zustand/vanilla";

/** A zustand store whose whole state is one stored value. `update` merges and writes. */
export function createPersistedStore({ persistence, key, schema, initialState }) {
  const store = createStore(() => initialState);

  async function load() {
    const storedState = await persistence.readValue(key, schema);
    if (storedState) store.setState(storedState);
  }

  /** Resolves to whether storage has the new state. */
  function update(changes) {
    store.setState(changes);
    return persistence.writeValue(key, store.getState());
  }

  function reset() {
    store.setState(initialState, true);
    return persistence.removeByPrefix(key);
  }

  return { store, load, update, reset };
}
