import { COLLECTION_NAMES } from "@quadmate/common/records/syncedCollections";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useRecordSelector } from "../../hooks/useRecords";

/** True while a new device downloads the records that an import must not duplicate. */
export function useIsTargetPending(): boolean {
  const hasPulled = useRecordSelector((records) =>
    COLLECTION_NAMES.every((name) => records.hasPulled(name)),
  );
  return useIsConnected() && !hasPulled;
}
