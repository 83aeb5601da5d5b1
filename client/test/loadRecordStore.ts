import { MemoryStorage } from "../../dev/fakes/MemoryStorage";
import { RecordStore } from "../src/services/records/RecordStore";
import { AccountStorage } from "../src/services/storage/AccountStorage";

const stores: RecordStore[] = [];

afterEach(() => {
  for (const store of stores.splice(0)) store.stop();
});

/** Loading again with the same `storage` simulates a restart. */
export async function loadRecordStore(
  storage = new MemoryStorage(),
  { now = 1000, appVersion = "1.0.0" } = {},
): Promise<RecordStore> {
  const store = await RecordStore.load(
    new AccountStorage(storage, "user-1"),
    appVersion,
    () => now,
  );
  stores.push(store);
  return store;
}
