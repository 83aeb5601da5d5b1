import { MemoryStorage } from "../fakes/MemoryStorage";
import type { EventQueue } from "./EventQueue";

const WRITE_ERROR = new Error("the storage write failed");

/** Each value is its own event, so that a restart can follow any one of them. */
export class FaultyStorage extends MemoryStorage {
  constructor(private readonly events: EventQueue) {
    super();
  }

  override async multiSet(pairs: [string, string][]): Promise<void> {
    for (const pair of pairs) {
      if (await this.events.awaitEvent(this)) throw WRITE_ERROR;
      await super.multiSet([pair]);
    }
  }

  override async multiRemove(keys: readonly string[]): Promise<void> {
    if (await this.events.awaitEvent(this)) throw WRITE_ERROR;
    await super.multiRemove(keys);
  }
}
