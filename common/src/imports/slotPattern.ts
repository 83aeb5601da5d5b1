import { groupBy } from "../collections/groupBy";
import type { DateRange, LocalDate } from "../dates/localDate";
import { hasTimeOverlap } from "../timetable/classTime";
import { listAllSlotDates } from "../timetable/recurrence";
import type { ClassSlot, SlotPattern } from "../timetable/timetableRecords";

export interface Meeting extends Pick<SlotPattern, "start" | "end" | "room"> {
  date: LocalDate;
}

export function createSlots(
  patterns: readonly SlotPattern[],
  seriesId: string,
  subjectId: string,
): ClassSlot[] {
  return patterns.map((pattern, index) => ({
    ...pattern,
    id: `${seriesId}-${index}`,
    seriesId,
    subjectId,
  }));
}

export function listMeetings(patterns: readonly SlotPattern[]): Meeting[] {
  return patterns.flatMap((pattern) => {
    const { start, end, room } = pattern;
    return listAllSlotDates(pattern).map((date) => ({ date, start, end, room }));
  });
}

/** Returns the range that covers `patterns`, or undefined if there are none. */
export function getPatternRange(patterns: readonly SlotPattern[]): DateRange | undefined {
  const dates = patterns.flatMap(({ termStart, termEnd }) => [termStart, termEnd]).sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  return startDate && endDate ? { startDate, endDate } : undefined;
}

/** Returns a predicate: whether a meeting overlaps any of `meetings`. */
export function createOverlapCheck(meetings: readonly Meeting[]) {
  const meetingsByDate = groupBy(meetings, ({ date }) => date);
  return (meeting: Meeting): boolean =>
    meetingsByDate.get(meeting.date)?.some((other) => hasTimeOverlap(meeting, other)) ?? false;
}
