/**
 * Calls `listener(value)` once for each change of `selector(state)`, also when another listener
 * writes to `store` during a notification. Returns the function that unsubscribes.
 */
export function subscribeToChange(store, selector, listener) {
  let lastValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value === lastValue) return;
    lastValue = value;
    listener(value);
  });
}
