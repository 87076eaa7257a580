// One shared promise would keep every ended process in memory through its continuations.
const createPendingPromise = () => new Promise(() => {});

/** One run of Gotjang's process. After `kill`, none of its promises settles and no listener runs. */
export function createProcess() {
  const cleanupFunctions = new Set();
  const listenersByEvent = new Map();
  let isAlive = true;

  function guardAsync(operation) {
    return async (...operationArguments) => {
      if (!isAlive) return createPendingPromise();
      try {
        return await operation(...operationArguments);
      } finally {
        if (!isAlive) await createPendingPromise();
      }
    };
  }

  /** Returns `operations` with every function made asynchronous and bound to this process. */
  function guardService(operations) {
    return Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [name, guardAsync(operation)])
    );
  }

  function subscribe(eventName, listener) {
    if (!listenersByEvent.has(eventName)) listenersByEvent.set(eventName, new Set());
    listenersByEvent.get(eventName).add(listener);
    return () => listenersByEvent.get(eventName).delete(listener);
  }

  /** Native events reach JavaScript asynchronously. */
  async function emit(eventName, payload) {
    await Promise.resolve();
    if (isAlive)
      [...(listenersByEvent.get(eventName) ?? [])].forEach((listener) => listener(payload));
  }

  function kill() {
    isAlive = false;
    cleanupFunctions.forEach((cleanUp) => cleanUp());
  }

  return {
    guardAsync,
    guardService,
    subscribe,
    emit,
    kill,
    isAlive: () => isAlive,
    addCleanup: (cleanUp) => cleanupFunctions.add(cleanUp)
  };
}
