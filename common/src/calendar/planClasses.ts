import { groupBy } from "../collections/groupBy";
import { getEarlierDate } from "../dates/dateRanges";
import { getPatternRange } from "../imports/slotPattern";
import { diffRecords } from "../records/diffRecords";
import type { RecordChanges } from "../records/syncedCollections";
import type { CalendarTarget, ImportedGroup } from "./calendarSelection";
import { createGroupSlots } from "./createGroupSlots";
import { getGroupId, listPatterns, type ClassGroup } from "./groupOccurrences";
import { groupLogEntries, parseLogEntries } from "./importLog";
import { planImportSettings } from "./planImportSettings";
import { reattachMarks } from "./reattachMarks";

/** Updates the slots of each of `importedGroups`. The slots of other groups stay as they are. */
export function planClasses(
  allGroups: readonly ClassGroup[],
  importedGroups: readonly ImportedGroup[],
  selectedIds: ReadonlySet<string>,
  target: CalendarTarget,
): RecordChanges {
  const groupIds = new Set(allGroups.map(({ id }) => id));
  const slotsByGroupId = groupBy(target.slots, (slot) => getGroupId(slot.seriesId));
  const otherSlots = target.slots.filter((slot) => !groupIds.has(getGroupId(slot.seriesId)));
  const otherSlotsBySubjectId = groupBy(otherSlots, (slot) => slot.subjectId);
  const subjectIds = new Set(target.subjects.map(({ id }) => id));
  const currentMarks = target.marks.filter((mark) => subjectIds.has(mark.subjectId));
  const marksByGroupId = groupBy(currentMarks, (mark) => getGroupId(mark.seriesId));
  const logEntriesBySeriesId = groupLogEntries(target.settings);
  const firstDate = getPatternRange(listPatterns(allGroups))?.startDate ?? target.today;
  const cutoffDate = getEarlierDate(firstDate, target.today);

  const updates = importedGroups.map(({ group, subject }) => {
    const storedSlots = slotsByGroupId.get(group.id) ?? [];
    const storedMarks = marksByGroupId.get(group.id) ?? [];
    // The log of a removed series is ignored, so that selecting the series restores it.
    const storedSeriesIds = new Set(storedSlots.map(({ seriesId }) => seriesId));
    const logEntries = [...storedSeriesIds].flatMap((id) => logEntriesBySeriesId.get(id) ?? []);
    const selectedSeries = group.series.filter(({ id }) => selectedIds.has(id));
    const slots = createGroupSlots(selectedSeries, subject, {
      storedSlots,
      otherSlots: otherSlotsBySubjectId.get(subject.id) ?? [],
      loggedRoomHashes: parseLogEntries(logEntries),
      cutoffDate,
    });
    return {
      storedSlots,
      slots,
      storedMarks,
      marks: reattachMarks(storedMarks, slots, subject.id),
    };
  });

  const allSlots = updates.flatMap((update) => update.slots);
  return {
    classSlots: diffRecords(
      updates.flatMap((update) => update.storedSlots),
      allSlots,
    ),
    attendanceMarks: diffRecords(
      updates.flatMap((update) => update.storedMarks),
      updates.flatMap((update) => update.marks),
    ),
    settings: planImportSettings(importedGroups, selectedIds, allSlots, target),
  };
}
