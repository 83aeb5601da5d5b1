import { groupBy } from "../collections/groupBy";
import { getEarlierDate } from "../dates/dateRanges";
import type { LocalDate } from "../dates/localDate";
import { getPatternRange } from "../imports/slotPattern";
import { diffRecords } from "../records/diffRecords";
import type { RecordChanges } from "../records/syncedCollections";
import type { ClassSlot } from "../timetable/timetableRecords";
import type { CalendarTarget, ImportedGroup } from "./calendarSelection";
import { groupClassLog, parseClassLog } from "./classLog";
import { createGroupSlots } from "./createGroupSlots";
import { getGroupId, listPatterns, type ClassGroup } from "./groupOccurrences";
import { planClassSettings } from "./planClassSettings";
import { reattachMarks } from "./reattachMarks";

/**
 * Returns the date before which the file cancels no meeting. Many exports omit the past, and an
 * export that starts after all of `importedSlots` covers the next period.
 */
function getCutoffDate(
  groups: readonly ClassGroup[],
  importedSlots: readonly ClassSlot[],
  today: LocalDate,
): LocalDate {
  const firstDate = getPatternRange(listPatterns(groups))?.startDate ?? today;
  const isNextPeriod = importedSlots.every(({ termEnd }) => termEnd < firstDate);
  return isNextPeriod ? firstDate : getEarlierDate(firstDate, today);
}

/** Updates the slots of each of `importedGroups`. The slots of other groups stay as they are. */
export function planClasses(
  allGroups: readonly ClassGroup[],
  importedGroups: readonly ImportedGroup[],
  selectedIds: ReadonlySet<string>,
  target: CalendarTarget,
) {
  const groupIds = new Set(allGroups.map(({ id }) => id));
  const slotsByGroupId = groupBy(target.slots, (slot) => getGroupId(slot.seriesId));
  const otherSlots = target.slots.filter((slot) => !groupIds.has(getGroupId(slot.seriesId)));
  const otherSlotsBySubjectId = groupBy(otherSlots, (slot) => slot.subjectId);
  const subjectIds = new Set(target.subjects.map(({ id }) => id));
  const currentMarks = target.marks.filter((mark) => subjectIds.has(mark.subjectId));
  const marksByGroupId = groupBy(currentMarks, (mark) => getGroupId(mark.seriesId));
  const logsBySeriesId = groupClassLog(target.settings);
  const importedSlots = allGroups.flatMap(({ id }) => slotsByGroupId.get(id) ?? []);
  const cutoffDate = getCutoffDate(allGroups, importedSlots, target.today);

  const updates = importedGroups.map(({ group, subject }) => {
    const storedSlots = slotsByGroupId.get(group.id) ?? [];
    const storedMarks = marksByGroupId.get(group.id) ?? [];
    // The log of a removed series is ignored, so that selecting the series restores it.
    const storedSeriesIds = new Set(storedSlots.map(({ seriesId }) => seriesId));
    const logSettings = [...storedSeriesIds].flatMap((id) => logsBySeriesId.get(id) ?? []);
    const selectedSeries = group.series.filter(({ id }) => selectedIds.has(id));
    const slots = createGroupSlots(selectedSeries, subject, {
      storedSlots,
      otherSlots: otherSlotsBySubjectId.get(subject.id) ?? [],
      loggedRoomHashes: parseClassLog(logSettings),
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
    settings: planClassSettings(importedGroups, selectedIds, allSlots, target),
  } satisfies RecordChanges;
}
