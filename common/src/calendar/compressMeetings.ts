import { addDaysToDate, countDaysBetween, getWeekday } from "../dates/localDate";
import type { Meeting } from "../imports/slotPattern";
import type { SlotPattern } from "../timetable/timetableRecords";

const MAX_GAP_WEEKS = 8;
/** Keeps `excludedDates` within the limit of its schema. */
const MAX_SPAN_WEEKS = 104;
const INTERVALS_WEEKS = [4, 3, 2];
/** With fewer meetings, a skipped week cannot be told from a longer interval. */
const MIN_INTERVAL_MEETING_COUNT = 3;

/** Consecutive meetings in one room. */
interface MeetingRun {
  first: Meeting;
  /** Counted from `first`. */
  weekIndexes: number[];
  lastWeekIndex: number;
}

function splitIntoRuns(meetings: readonly Meeting[]): MeetingRun[] {
  const runs: MeetingRun[] = [];
  for (const meeting of meetings) {
    const run = runs.at(-1);
    const weekIndex = run ? countDaysBetween(run.first.date, meeting.date) / 7 : 0;
    const continuesRun =
      run?.first.room === meeting.room &&
      weekIndex <= Math.min(run.lastWeekIndex + MAX_GAP_WEEKS, MAX_SPAN_WEEKS);

    if (continuesRun) {
      run.weekIndexes.push(weekIndex);
      run.lastWeekIndex = weekIndex;
    } else {
      runs.push({ first: meeting, weekIndexes: [0], lastWeekIndex: 0 });
    }
  }
  return runs;
}

function findIntervalWeeks(weekIndexes: number[]): number {
  if (weekIndexes.length < MIN_INTERVAL_MEETING_COUNT) return 1;
  const fitsInterval = (interval: number) => weekIndexes.every((index) => index % interval === 0);
  return INTERVALS_WEEKS.find(fitsInterval) ?? 1;
}

function createPattern({ first, weekIndexes, lastWeekIndex }: MeetingRun): SlotPattern {
  const intervalWeeks = findIntervalWeeks(weekIndexes);
  const excludedDates = [];
  for (let index = 0; index < lastWeekIndex; index += intervalWeeks) {
    if (!weekIndexes.includes(index)) excludedDates.push(addDaysToDate(first.date, index * 7));
  }
  return {
    weekday: getWeekday(first.date),
    start: first.start,
    end: first.end,
    room: first.room,
    termStart: first.date,
    termEnd: addDaysToDate(first.date, lastWeekIndex * 7),
    intervalWeeks,
    excludedDates,
    attendanceWeight: 1,
  };
}

/**
 * Returns patterns that expand to exactly `meetings`, which share a weekday and times and are
 * sorted by date. A change of room or a long gap starts a new pattern.
 */
export function compressMeetings(meetings: readonly Meeting[]): SlotPattern[] {
  return splitIntoRuns(meetings).map(createPattern);
}
