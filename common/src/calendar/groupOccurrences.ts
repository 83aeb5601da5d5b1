import { groupBy } from "../collections/groupBy";
import {
  addDaysToDate,
  getWeekday,
  toInstant,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from "../dates/localDate";
import type { Meeting } from "../imports/slotPattern";
import { deriveId } from "../records/deriveId";
import type { SlotPattern } from "../timetable/timetableRecords";
import type { CalendarOccurrence } from "./calendarOccurrence";
import { createClassifier, type EntryKind } from "./classifyOccurrence";
import { compressMeetings } from "./compressMeetings";

/** The meetings of one title that share a weekday and times. */
export interface MeetingSeries {
  /** Starts with the id of its `ClassGroup`. */
  id: string;
  meetings: Meeting[];
  patterns: SlotPattern[];
}

/** The classes that share a title. */
export interface ClassGroup {
  id: string;
  title: string;
  series: MeetingSeries[];
}

/** An occurrence that becomes a task or days off. */
export interface CalendarEntry extends DateRange {
  id: string;
  kind: EntryKind;
  title: string;
  category: string | undefined;
  dueDate: LocalDate;
  /** Undefined for an all-day entry. */
  dueTime: LocalTime | undefined;
  dueAt: number;
}

export interface CalendarContents {
  classGroups: ClassGroup[];
  entries: CalendarEntry[];
}

const END_OF_DAY: LocalTime = "23:59";
const MAX_TEXT_LENGTH = 120;
const GROUP_ID_LENGTH = 36;
/** A shorter UID, such as "1", can also occur in an unrelated calendar. */
const GLOBAL_UID_PATTERN = /^[\w.@/-]{12,120}$/;

/** Returns the id of the group that a series, or a slot's `seriesId`, derives from. */
export function getGroupId(seriesId: string): string {
  return seriesId.slice(0, GROUP_ID_LENGTH);
}

/** Includes `termId`, so that the same class in two terms has separate slots. */
export function getSlotSeriesId(series: MeetingSeries, termId: string): string {
  return `${series.id}-${termId}`;
}

export function listPatterns(groups: readonly ClassGroup[]): SlotPattern[] {
  return groups.flatMap((group) => group.series.flatMap((series) => series.patterns));
}

export function getClassDates(groups: readonly ClassGroup[]): Set<LocalDate> {
  const meetings = groups.flatMap((group) => group.series.flatMap((series) => series.meetings));
  return new Set(meetings.map(({ date }) => date));
}

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}

/** Series start on Monday. `meetings` are sorted by date. */
function groupMeetings(groupId: string, meetings: readonly Meeting[]): MeetingSeries[] {
  const meetingsByKey = groupBy(
    meetings,
    ({ date, start, end }) => `${getWeekday(date) || 7}-${start}-${end}`,
  );
  return [...meetingsByKey]
    .map(([key, seriesMeetings]) => ({
      id: `${groupId}-${key.replaceAll(":", "")}`,
      meetings: seriesMeetings,
      patterns: compressMeetings(seriesMeetings),
    }))
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** A slot lies within one day, so a class that passes midnight ends there. */
function createMeeting(occurrence: CalendarOccurrence): Meeting {
  const { date, endDate, startTime = "00:00", endTime = END_OF_DAY, room } = occurrence;
  const end = endDate ? END_OF_DAY : endTime;
  return { date, start: startTime, end, room: room ? truncateText(room) : null };
}

/** Avoids hashing where it can, because hashing a UID takes longer than parsing its event. */
function getEntryId(sourceId: string, title: string): string {
  return GLOBAL_UID_PATTERN.test(sourceId)
    ? `ics-${sourceId.replace(/[.@/]/g, "_")}`
    : deriveId("calendarEntry", sourceId, title);
}

/** An exam is due when it starts, and an assignment when it ends. */
function createEntry(
  occurrence: CalendarOccurrence,
  title: string,
  kind: EntryKind,
): CalendarEntry {
  const { sourceId, date, endDate = date, startTime, endTime, category } = occurrence;
  const dueDate = kind === "exam" ? date : endDate;
  const dueTime = kind === "exam" ? startTime : endTime;
  return {
    id: getEntryId(sourceId, title),
    kind,
    title: truncateText(title),
    category,
    startDate: date,
    endDate: endTime === "00:00" && endDate > date ? addDaysToDate(endDate, -1) : endDate,
    dueDate,
    dueTime,
    dueAt: Math.max(0, toInstant(dueDate, dueTime ?? END_OF_DAY).getTime()),
  };
}

/** Sorts the result of `parseCalendar` into classes and other entries. */
export function groupOccurrences(
  occurrences: readonly CalendarOccurrence[],
  defaultTitle: string,
): CalendarContents {
  const classGroups: ClassGroup[] = [];
  const entries: CalendarEntry[] = [];

  for (const [title, group] of groupBy(occurrences, ({ title }) => title || defaultTitle)) {
    const classifyOccurrence = createClassifier(title, group.length);
    const meetings: Meeting[] = [];
    for (const occurrence of group) {
      const kind = classifyOccurrence(occurrence);
      if (kind === "class") meetings.push(createMeeting(occurrence));
      else entries.push(createEntry(occurrence, title, kind));
    }
    if (meetings.length === 0) continue;
    const id = deriveId("calendarClass", title);
    classGroups.push({ id, title: truncateText(title), series: groupMeetings(id, meetings) });
  }

  const collator = new Intl.Collator();
  return {
    classGroups: classGroups.sort((left, right) => collator.compare(left.title, right.title)),
    entries: entries.sort((left, right) => (left.startDate < right.startDate ? -1 : 1)),
  };
}
