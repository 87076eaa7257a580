function omitKeys(values, keys) {
  const omittedKeys = new Set(keys);
  return Object.fromEntries(Object.entries(values).filter(([key]) => !omittedKeys.has(key)));
}

/** AsyncStorage. `storageDelayMs` and `isStorageFailing` apply to writes and removals. */
export function createStorage({ store, process, clock }) {
  const waitForDelay = process.guardAsync(clock.waitForDelay);

  async function writeStorage(getNextStorage) {
    const { storageDelayMs } = store.getState();
    if (storageDelayMs > 0) await waitForDelay(storageDelayMs);
    const { isStorageFailing, storage } = store.getState();
    if (isStorageFailing) throw new Error("isStorageFailing is true");
    store.setState({ storage: getNextStorage(storage) });
  }

  function readStorage() {
    const { areStorageReadsFailing, storage } = store.getState();
    if (areStorageReadsFailing) throw new Error("areStorageReadsFailing is true");
    return storage;
  }

  return process.guardService({
    getItem: (key) => readStorage()[key] ?? null,
    getAllKeys: () => Object.keys(readStorage()),
    multiSet: (entries) =>
      writeStorage((storage) => ({ ...storage, ...Object.fromEntries(entries) })),
    multiRemove: (keys) => writeStorage((storage) => omitKeys(storage, keys))
  });
}

export function createSecureStorage({ store, process }) {
  const getValues = () => store.getState().secureStorage;
  return process.guardService({
    getItem: (key) => getValues()[key] ?? null,
    setItem: (key, text) => store.setState({ secureStorage: { ...getValues(), [key]: text } }),
    removeItem: (key) => store.setState({ secureStorage: omitKeys(getValues(), [key]) })
  });
}
