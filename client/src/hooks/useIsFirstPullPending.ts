import type { CollectionName } from "@quadmate/common/records/syncedCollections";
import { useIsConnected } from "./useIsConnected";
import { useRecordSelector } from "./useRecords";

/** True while a new device downloads `name`: show a skeleton in place of the empty state. */
export function useIsFirstPullPending(name: CollectionName): boolean {
  const hasPulled = useRecordSelector((records) => records.hasPulled(name));
  return useIsConnected() && !hasPulled;
}
