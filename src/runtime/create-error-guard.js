/** An uncaught exception ends a release process, and with it the assistant. */
export function createErrorGuard({ device, reportError }) {
  /** Returns `handler` wrapped so that an exception or a rejection goes to `reportError`. */
  function withErrorReporting(handler) {
    return async (...handlerArguments) => {
      try {
        return await handler(...handlerArguments);
      } catch (error) {
        reportError(error);
      }
    };
  }

  /** Subscribes to a native module event and returns the function that unsubscribes. */
  function subscribeToDevice(eventName, handler) {
    const subscription = device.addListener(eventName, withErrorReporting(handler));
    return () => subscription.remove();
  }

  return { withErrorReporting, subscribeToDevice };
}
