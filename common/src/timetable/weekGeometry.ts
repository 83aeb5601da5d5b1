import { listRangeDates } from "../dates/dateRanges";
import {
  addDaysToDate,
  getWeekday,
  toMinuteOfDay,
  type DateRange,
  type LocalDate,
} from "../dates/localDate";
import { isWeekend } from "../dates/weekdays";
import { expandClassSlots, type ClassOccurrence } from "./expandClassSlots";
import type { ClassSlot, Holiday } from "./timetableRecords";

export const HOUR_HEIGHT = 64;
const DEFAULT_START_HOUR = 9;
const MIN_HOUR_COUNT = 8;
/** A shorter class is drawn at this length, so that its name fits. */
const MIN_BLOCK_MINUTES = 30;

/** Overlapping classes share their day's width as `laneCount` equal lanes. */
export interface BlockLayout {
  occurrence: ClassOccurrence;
  startMinute: number;
  endMinute: number;
  laneIndex: number;
  laneCount: number;
}

export interface DayLayout {
  date: LocalDate;
  holiday: Holiday | undefined;
  blocks: BlockLayout[];
}

export interface WeekLayout {
  days: DayLayout[];
  /** From the first to the last of `days`. */
  visibleRange: DateRange;
  startHour: number;
  hours: number[];
}

export function layOutWeek(
  slots: readonly ClassSlot[],
  holidays: readonly Holiday[],
  weekStartDate: LocalDate,
): WeekLayout {
  const range = { startDate: weekStartDate, endDate: addDaysToDate(weekStartDate, 6) };
  const occurrences = expandClassSlots(slots, holidays, range);
  const days = listRangeDates(range)
    .map((date) => ({
      date,
      holiday: holidays.find((holiday) => holiday.date === date),
      blocks: layOutDay(occurrences.filter((occurrence) => occurrence.date === date)),
    }))
    .filter(({ date, blocks }) => blocks.length > 0 || !isWeekend(getWeekday(date)));

  const visibleRange = {
    startDate: days[0]?.date ?? range.startDate,
    endDate: days.at(-1)?.date ?? range.endDate,
  };
  return { days, visibleRange, ...fitHours(days.flatMap((day) => day.blocks)) };
}

/** Returns the distance from the top of a grid that begins at `startHour`. */
export function getMinuteOffset(minuteOfDay: number, startHour: number): number {
  return (minuteOfDay / 60 - startHour) * HOUR_HEIGHT;
}

/** Covers every block. A shorter span grows to the minimum, first towards the default start. */
function fitHours(blocks: BlockLayout[]): Pick<WeekLayout, "startHour" | "hours"> {
  if (blocks.length === 0) return listHours(DEFAULT_START_HOUR, MIN_HOUR_COUNT);

  const firstHour = Math.floor(Math.min(...blocks.map((block) => block.startMinute)) / 60);
  const endHour = Math.min(24, Math.ceil(Math.max(...blocks.map((block) => block.endMinute)) / 60));
  const startHour = Math.min(firstHour, Math.max(DEFAULT_START_HOUR, endHour - MIN_HOUR_COUNT));
  return listHours(startHour, Math.max(endHour - startHour, MIN_HOUR_COUNT));
}

function listHours(startHour: number, hourCount: number) {
  return { startHour, hours: Array.from({ length: hourCount }, (_, index) => startHour + index) };
}

/** `occurrences` are sorted by start time. */
function layOutDay(occurrences: ClassOccurrence[]): BlockLayout[] {
  const clusters: BlockLayout[][] = [];
  for (const occurrence of occurrences) {
    const startMinute = toMinuteOfDay(occurrence.slot.start);
    const endMinute = Math.max(toMinuteOfDay(occurrence.slot.end), startMinute + MIN_BLOCK_MINUTES);
    const cluster = clusters.at(-1) ?? [];
    const occupiedLanes = cluster
      .filter((block) => block.endMinute > startMinute)
      .map((block) => block.laneIndex);

    let laneIndex = 0;
    while (occupiedLanes.includes(laneIndex)) laneIndex++;
    const block = { occurrence, startMinute, endMinute, laneIndex, laneCount: 1 };
    if (occupiedLanes.length > 0) cluster.push(block);
    else clusters.push([block]);
  }

  return clusters.flatMap((cluster) => {
    const laneCount = Math.max(...cluster.map((block) => block.laneIndex)) + 1;
    return cluster.map((block) => ({ ...block, laneCount }));
  });
}
