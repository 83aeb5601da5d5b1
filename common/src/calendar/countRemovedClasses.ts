import { groupBy } from "../collections/groupBy";
import { listMeetings } from "../imports/slotPattern";
import type { RecordChanges } from "../records/syncedCollections";
import type { ClassSlot } from "../timetable/timetableRecords";
import { getGroupId } from "./groupOccurrences";

/** Sums the decrease in each title's meetings, so that a moved class does not count. */
export function countRemovedClasses(
  changes: RecordChanges,
  storedSlots: readonly ClassSlot[],
): number {
  const { save = [], removeIds = [] } = changes.classSlots ?? {};
  const changedIds = new Set([...removeIds, ...save.map(({ id }) => id)]);
  const changedSlots = storedSlots.filter(({ id }) => changedIds.has(id));
  const savedSlotsByGroupId = groupBy(save, ({ seriesId }) => getGroupId(seriesId));

  let removedCount = 0;
  for (const [groupId, slots] of groupBy(changedSlots, ({ seriesId }) => getGroupId(seriesId))) {
    const savedSlots = savedSlotsByGroupId.get(groupId) ?? [];
    removedCount += Math.max(0, listMeetings(slots).length - listMeetings(savedSlots).length);
  }
  return removedCount;
}
