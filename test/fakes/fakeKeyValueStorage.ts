const MAX_VALUE_BYTES = 512 * 1024;
const MAX_DATABASE_BYTES = 512 * 1024 * 1024;

/** Enforces the value and database size limits, and writes `multiSet` key by key as iOS does. */
export function createFakeKeyValueStorage(initialValues = []) {
  const values = new Map(initialValues);
  let usedBytes = [...values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);

  const storage = {
    values,
    /** Each key that was set or removed, in order. */
    writtenKeys: [],
    readKeys: [],
    keyScanCount: 0,
    maxDatabaseBytes: MAX_DATABASE_BYTES,
    /** Reads of a key that contains this text fail. */
    failingReadPattern: null,
    /** Writes fail once this many more have succeeded, as when the process is stopped. */
    remainingWriteCount: Infinity,

    async getAllKeys() {
      storage.keyScanCount += 1;
      return [...values.keys()];
    },
    async multiGet(keys) {
      const pattern = storage.failingReadPattern;
      if (pattern !== null && keys.some((key) => key.includes(pattern))) {
        throw new Error(`Read failed for a key containing "${pattern}"`);
      }
      storage.readKeys.push(...keys);
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async multiSet(pairs) {
      for (const [key, value] of pairs) writeValue(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) writeValue(key, null);
    },
  };

  function writeValue(key, value) {
    const valueBytes = Buffer.byteLength(value ?? "");
    const addedBytes = valueBytes - Buffer.byteLength(values.get(key) ?? "");
    if (storage.remainingWriteCount <= 0) throw new Error(`Write failed for key ${key}`);
    if (valueBytes > MAX_VALUE_BYTES) throw new Error(`Value of ${key} has ${valueBytes} bytes`);
    if (addedBytes > 0 && usedBytes + addedBytes > storage.maxDatabaseBytes) {
      throw new Error(`Database exceeds maxDatabaseBytes at key ${key}`);
    }
    storage.remainingWriteCount -= 1;
    storage.writtenKeys.push(key);
    usedBytes += addedBytes;
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  return storage;
}
