import { groupBy } from "../collections/groupBy";
import { getEarlierDate } from "../dates/dateRanges";
import type { LocalDate } from "../dates/localDate";
import {
  createOverlapCheck,
  createSlots,
  getPatternRange,
  listMeetings,
  type Meeting,
} from "../imports/slotPattern";
import { diffRecords } from "../records/diffRecords";
import type { RecordChanges } from "../records/syncedCollections";
import type { ClassSlot, Subject } from "../timetable/timetableRecords";
import { getExclusionSettingId, type CalendarTarget } from "./calendarSelection";
import { getGroupId, groupMeetings, listPatterns, type ClassGroup } from "./groupOccurrences";
import { reattachMarks } from "./reattachMarks";

/** A group with at least one selected series. */
export interface ImportedGroup {
  group: ClassGroup;
  subject: Subject;
}

interface GroupContext {
  selectedIds: ReadonlySet<string>;
  /** From an earlier import of the group. */
  storedSlots: readonly ClassSlot[];
  /** Stored meetings before this date are kept, because many exports omit the past. */
  cutoffDate: LocalDate;
  /** Whether the subject has the meeting from another source, such as the class form. */
  isDuplicate: (meeting: Meeting) => boolean;
}

function createGroupSlots({ group, subject }: ImportedGroup, context: GroupContext): ClassSlot[] {
  const { selectedIds, storedSlots, cutoffDate, isDuplicate } = context;
  const pastMeetings = listMeetings(storedSlots)
    .filter(({ date }) => date < cutoffDate)
    .sort((left, right) => (left.date < right.date ? -1 : 1));
  const meetings = group.series
    .filter(({ id }) => selectedIds.has(id))
    .flatMap((series) => series.meetings)
    .filter((meeting) => !isDuplicate(meeting));

  return groupMeetings(group.id, [...pastMeetings, ...meetings]).flatMap((series) => {
    const seriesId = `${series.id}-${subject.termId}`;
    const storedSlot = storedSlots.find((slot) => slot.seriesId === seriesId);
    const slots = createSlots(series.patterns, seriesId, subject.id);
    if (!storedSlot) return slots;
    return slots.map((slot) => ({ ...slot, attendanceWeight: storedSlot.attendanceWeight }));
  });
}

function planExclusions(
  importedGroups: readonly ImportedGroup[],
  selectedIds: ReadonlySet<string>,
  { settings }: CalendarTarget,
) {
  const seriesIds = importedGroups.flatMap(({ group }) => group.series.map(({ id }) => id));
  const settingIds = new Set(seriesIds.map(getExclusionSettingId));
  return diffRecords(
    settings.filter(({ id }) => settingIds.has(id)),
    seriesIds
      .filter((id) => !selectedIds.has(id))
      .map((id) => ({ id: getExclusionSettingId(id), value: true })),
  );
}

/** Replaces the slots of each of `importedGroups`. The slots of other groups stay as they are. */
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
  const firstDate = getPatternRange(listPatterns(allGroups))?.startDate ?? target.today;
  const cutoffDate = getEarlierDate(firstDate, target.today);

  const updates = importedGroups.map(({ group, subject }) => {
    const storedSlots = slotsByGroupId.get(group.id) ?? [];
    const storedMarks = marksByGroupId.get(group.id) ?? [];
    const isDuplicate = createOverlapCheck(otherSlotsBySubjectId.get(subject.id) ?? []);
    const context = { selectedIds, storedSlots, cutoffDate, isDuplicate };
    const slots = createGroupSlots({ group, subject }, context);
    return {
      storedSlots,
      slots,
      storedMarks,
      marks: reattachMarks(storedMarks, slots, subject.id),
    };
  });

  return {
    classSlots: diffRecords(
      updates.flatMap((update) => update.storedSlots),
      updates.flatMap((update) => update.slots),
    ),
    attendanceMarks: diffRecords(
      updates.flatMap((update) => update.storedMarks),
      updates.flatMap((update) => update.marks),
    ),
    settings: planExclusions(importedGroups, selectedIds, target),
  };
}
