/**
 * Returns `enqueue(task)`, which runs each task after the previous one has settled and resolves to
 * its result. A task that rejects does not stop the later ones.
 */
export function createSerialQueue() {
  let latestTask = Promise.resolve();
  return function enqueue(task) {
    const result = latestTask.then(task);
    // The caller receives the rejection through `result`.
    latestTask = result.catch(() => {});
    return result;
  };
}
