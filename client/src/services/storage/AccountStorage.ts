import { splitIntoBatches } from "@quadmate/common/collections/splitIntoBatches";
import type { z } from "zod";
import type { KeyValueStorage } from "../../interfaces/KeyValueStorage";
import { parseStoredJson } from "./parseStoredJson";
import { getAccountPrefix, listKeys } from "./storageKeys";

/** AsyncStorage's `multiGet` takes quadratic time in the keys that are requested in one tick. */
export const READ_BATCH_SIZE = 200;

/** JSON values that belong to one account. Keys are relative to the account. */
export class AccountStorage {
  private readonly prefix: string;
  private isErased = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = getAccountPrefix(userId);
  }

  /** Resolves to undefined if the value is missing or does not match `schema`. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return schema.safeParse(parseStoredJson(await this.storage.getItem(this.prefix + key))).data;
  }

  /** Reads every value whose key starts with `keyPrefix`. A corrupt value is undefined. */
  async readValues(
    keyPrefix: string,
    visitValue: (value: unknown, key: string) => void,
  ): Promise<void> {
    const keys = await listKeys(this.storage, this.prefix + keyPrefix);
    for (const batchKeys of splitIntoBatches(keys, READ_BATCH_SIZE)) {
      const pairs = await this.storage.multiGet(batchKeys);
      // Indexing is faster than destructuring without a JIT, and this runs for every record at launch.
      pairs.forEach((pair) =>
        visitValue(parseStoredJson(pair[1]), pair[0].slice(this.prefix.length)),
      );
    }
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  async writeValues(pairs: [string, unknown][]): Promise<void> {
    if (this.isErased || pairs.length === 0) return;
    await this.storage.multiSet(
      pairs.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Removes every value. Writes from work that is still in flight are dropped afterwards. */
  async eraseAccount(): Promise<void> {
    this.isErased = true;
    const keys = await listKeys(this.storage, this.prefix);
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
