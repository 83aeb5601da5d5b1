import type { CollectionName } from "@quadmate/common/records/syncedCollections";
import { dequal } from "dequal/lite";
import type { RecordEntry } from "./RecordTable";

/**
 * Returns the entry to keep when a pull delivers `remote`. The highest `updatedAt` wins. Returning
 * a copy of `local` voids the response to a request in flight, which may predate `remote`.
 */
export function mergeVersion<Name extends CollectionName>(
  local: RecordEntry<Name> | undefined,
  remote: RecordEntry<Name>,
): RecordEntry<Name> {
  if (!local || remote.updatedAt > local.updatedAt) return remote;
  if (remote.updatedAt < local.updatedAt) return local.status === "failed" ? { ...local } : local;

  const isSynced = local.status === "synced";
  if (dequal(local.record, remote.record)) return isSynced ? local : { ...local, status: "synced" };
  // Two devices used the same updatedAt, and the later push wins.
  return isSynced ? remote : { ...local };
}
