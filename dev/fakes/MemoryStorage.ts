import type { KeyValueStorage } from "../../client/src/interfaces/KeyValueStorage";

export class MemoryStorage implements KeyValueStorage {
  constructor(readonly values = new Map<string, string>()) {}

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  multiSet(pairs: [string, string][]): Promise<void> {
    for (const [key, value] of pairs) this.values.set(key, value);
    return Promise.resolve();
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
    return Promise.resolve();
  }
}
