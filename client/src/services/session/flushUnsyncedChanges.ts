import { awaitResponse } from "../backend/awaitResponse";
import type { Session } from "./Session";

const FLUSH_TIMEOUT_MS = 4000;

/** Tries briefly to send pending records and outbox items. Resolves to the number that remain. */
export async function flushUnsyncedChanges({ records, sync, outbox }: Session): Promise<number> {
  await Promise.allSettled([
    awaitResponse(sync.pushNow(), FLUSH_TIMEOUT_MS),
    awaitResponse(outbox.sendNow(), FLUSH_TIMEOUT_MS),
  ]);
  return records.listUnsyncedEntries().length + outbox.state.getState().items.length;
}
