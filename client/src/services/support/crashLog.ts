import {
  crashRecordsSchema,
  MAX_CRASH_RECORD_COUNT,
  redactError,
  type CrashRecord,
} from "@quadmate/common/support/crashRecord";
import type { AppServices } from "../../interfaces/AppServices";
import type { KeyValueStorage } from "../../interfaces/KeyValueStorage";
import { parseStoredJson } from "../storage/parseStoredJson";
import { getDeviceKey } from "../storage/storageKeys";

/** A device key, because sign-up can crash before there is an account. */
export const CRASH_LOG_KEY = getDeviceKey("crashRecords");

/** One fault can crash several screens at once, so appends run in sequence. */
let pendingAppend = Promise.resolve();

async function readStoredRecords(storage: KeyValueStorage): Promise<CrashRecord[]> {
  return crashRecordsSchema.catch([]).parse(parseStoredJson(await storage.getItem(CRASH_LOG_KEY)));
}

async function appendRecord(storage: KeyValueStorage, record: CrashRecord): Promise<void> {
  const records = [record, ...(await readStoredRecords(storage))].slice(0, MAX_CRASH_RECORD_COUNT);
  await storage.multiSet([[CRASH_LOG_KEY, JSON.stringify(records)]]);
}

/** Never rejects: a storage failure must not raise a second error while the first is handled. */
export function recordCrash(
  { keyValueStorage, appVersion }: Pick<AppServices, "keyValueStorage" | "appVersion">,
  error: unknown,
  screenName: string | null,
): Promise<void> {
  const record = { ...redactError(error), occurredAt: Date.now(), appVersion, screenName };
  pendingAppend = pendingAppend
    .then(() => appendRecord(keyValueStorage, record))
    .catch(() => undefined);
  return pendingAppend;
}

/** Returns the unsubscriber. */
export function recordUncaughtErrors(services: AppServices): () => void {
  return services.onUncaughtError((error) => recordCrash(services, error, null));
}

/** Newest first. */
export async function listCrashRecords(storage: KeyValueStorage): Promise<CrashRecord[]> {
  await pendingAppend;
  return readStoredRecords(storage);
}

export async function eraseCrashRecords(storage: KeyValueStorage): Promise<void> {
  await pendingAppend;
  await storage.multiRemove([CRASH_LOG_KEY]);
}
