// Android stores a value of any size but cannot read one back that overflows its 2 MB cursor.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * The device's disk. `beforeWrite(key)`, `afterWrite(key)` and `beforeRead(key)` may throw, or
 * return a promise that never settles, to play a full disk or a killed app.
 */
export const disk = { values: new Map(), beforeWrite: null, afterWrite: null, beforeRead: null };

export function resetDisk(values = []) {
  Object.assign(disk, {
    values: new Map(values),
    beforeWrite: null,
    afterWrite: null,
    beforeRead: null,
  });
}

export default {
  async getItem(key) {
    await disk.beforeRead?.(key);
    const value = disk.values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  async setItem(key, value) {
    await disk.beforeWrite?.(key);
    disk.values.set(key, value);
    await disk.afterWrite?.(key);
  },

  // Key by key, as on iOS.
  async multiRemove(keys) {
    if (keys.length === 0) throw new Error('[AsyncStorage] Expected array of key-value pairs');
    for (const key of keys) {
      await disk.beforeWrite?.(key);
      disk.values.delete(key);
    }
  },

  async getAllKeys() {
    return [...disk.values.keys()];
  },
};
