function matchesExpectedNode(nodes, { nodeIndex, text, contentDescription }) {
  const node = nodes[nodeIndex];
  return (
    node !== undefined &&
    (node.text ?? null) === (text ?? null) &&
    (node.contentDescription ?? null) === (contentDescription ?? null)
  );
}

function isStale(window, request) {
  return (
    window.packageName !== request.packageName ||
    window.windowId !== request.windowId ||
    window.isTruncated ||
    window.nodes.length !== request.expectedNodeCount ||
    !request.expectedNodes.every((expected) => matchesExpectedNode(window.nodes, expected))
  );
}

export function isPackageObserved({ accessibility, observedPackages }, packageName) {
  return accessibility === "connected" && observedPackages.includes(packageName);
}

/** The native module's reading and pressing. Only the app in front is readable. */
export function createAccessibility({ store, windowManager, records, hooks, clock }) {
  function captureTopWindow() {
    if (store.getState().accessibility !== "connected") return null;
    const window = windowManager.captureWindow();
    records.captures.push(window.packageName);
    return window;
  }

  function captureObservedWindows(packageNames) {
    const state = store.getState();
    const isRequested = packageNames.includes(state.foregroundPackage);
    return isRequested && isPackageObserved(state, state.foregroundPackage)
      ? [captureTopWindow()]
      : [];
  }

  function checkPress(window, request) {
    const state = store.getState();
    if (state.accessibility !== "connected") return "disconnected";
    if (!isPackageObserved(state, request.packageName)) return "failed";
    if (isStale(window, request)) return "stale";
    const isPressable =
      request.method === "gesture" || window.nodes[request.nodeIndex]?.isClickable;
    return isPressable ? "pressed" : "failed";
  }

  function pressNode(request) {
    hooks.beforePress?.(request);
    const { packageName, nodeIndex, method } = request;
    const result = checkPress(windowManager.captureWindow(), request);
    const action = result === "pressed" ? windowManager.findNodeAction(nodeIndex, method) : null;
    const actionType = action?.type ?? null;
    records.presses.push({
      packageName,
      nodeIndex,
      method,
      result,
      actionType,
      time: clock.getTime()
    });
    if (action && !store.getState().arePressesIgnored) windowManager.performAction(action);
    return result;
  }

  return {
    setObservedPackages: (observedPackages) => store.setState({ observedPackages }),
    captureObservedWindows,
    captureTopWindow,
    pressNode
  };
}
