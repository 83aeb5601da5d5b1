import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../dates/durations";
import type { CalendarEvent } from "./readEvent";
import type { RecurrenceRule } from "./recurrenceRule";

/** The longest period of each frequency. */
const PERIODS_MS: Record<string, number> = {
  SECONDLY: SECOND_MS,
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
  MONTHLY: 31 * DAY_MS,
  YEARLY: 366 * DAY_MS,
};

const RULE_PARTS = [
  { name: "BYSECOND", unitMs: SECOND_MS, maxValueCount: 60 },
  { name: "BYMINUTE", unitMs: MINUTE_MS, maxValueCount: 60 },
  { name: "BYHOUR", unitMs: HOUR_MS, maxValueCount: 24 },
  { name: "BYDAY", unitMs: DAY_MS, maxValueCount: 7 },
  { name: "BYMONTHDAY", unitMs: DAY_MS, maxValueCount: 31 },
  { name: "BYMONTH", unitMs: 31 * DAY_MS, maxValueCount: 12 },
] as const;

/** Returns how often a BYDAY value occurs in a period: MO weekly, but 1MO once. */
function countWeekdayRepeats({ freq, parts }: RecurrenceRule["recurrence"]): number {
  const isWeekly = parts.BYDAY?.every((value) => !/\d/.test(value));
  if (!isWeekly || parts.BYMONTHDAY) return 1;
  if (freq === "YEARLY") return parts.BYMONTH ? 4 : 52;
  return freq === "MONTHLY" ? 4 : 1;
}

/** In RFC 5545, a part with a unit shorter than the period multiplies, and any other filters. */
function estimateCountPerPeriod(
  recurrence: RecurrenceRule["recurrence"],
  periodMs: number,
): number {
  const { parts } = recurrence;
  let count = countWeekdayRepeats(recurrence);
  for (const { name, unitMs, maxValueCount } of RULE_PARTS) {
    const valueCount = parts[name]?.length;
    if (valueCount) count *= unitMs < periodMs ? valueCount : valueCount / maxValueCount;
  }
  return Math.min(count, parts.BYSETPOS?.length ?? Infinity);
}

function estimateRuleCount({ recurrence, start, end }: RecurrenceRule): number {
  const periodMs = PERIODS_MS[recurrence.freq] ?? DAY_MS;
  const periodCount = Math.floor((end - start) / (periodMs * recurrence.interval));
  const count = 1 + Math.floor(periodCount * estimateCountPerPeriod(recurrence, periodMs));
  return Math.min(count, recurrence.count || Infinity);
}

/** Counts without expanding, because ical.js takes seconds to iterate up to the limit. */
export function estimateOccurrenceCount(event: CalendarEvent): number {
  if (event.recurrenceId) return 0;
  const ruleCounts = event.rules.map(estimateRuleCount);
  return Math.max(1, ...ruleCounts) + event.addedTimes.length - event.excludedTimes.length;
}
