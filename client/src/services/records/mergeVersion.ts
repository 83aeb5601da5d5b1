import type { CollectionName } from "@quadmate/common/records/syncedCollections";
import { dequal } from "dequal/lite";
import type { RecordEntry } from "./RecordTable";

/** Returns the entry to keep when the server holds `remote`. The highest `updatedAt` wins. */
export function mergeVersion<Name extends CollectionName>(
  local: RecordEntry<Name> | undefined,
  remote: RecordEntry<Name>,
): RecordEntry<Name> {
  if (!local || remote.updatedAt > local.updatedAt) return remote;
  if (remote.updatedAt < local.updatedAt) return local;

  const isSynced = local.status === "synced";
  if (dequal(local.record, remote.record)) return isSynced ? local : { ...local, status: "synced" };
  // Two devices used the same updatedAt, and the later push wins. Copying an unsynced entry voids
  // the acknowledgement of a push in flight, which `remote` may already have overwritten.
  return isSynced ? remote : { ...local };
}
