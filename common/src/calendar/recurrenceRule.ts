import ICAL from "ical.js";
import { DAY_MS } from "../dates/durations";
import type { WallTime } from "../dates/timeZones";
import { convertTime, parseEventTime, type EventTime } from "./eventTime";

/** An RRULE and its bounds, on the clock of its event's zone. */
export interface RecurrenceRule {
  /** Has no UNTIL. */
  recurrence: ICAL.Recur;
  start: WallTime;
  /** Inclusive. Infinite if only COUNT ends the rule. */
  end: WallTime;
}

const UNBOUNDED_RULE_SPAN_MS = 365 * DAY_MS;
const UNTIL_PATTERN = /UNTIL=([^;]*)/;
/** ical.js advances through an interval one day at a time. */
const MAX_INTERVAL = 10_000;

function getEnd(untilValue: string | undefined, { count }: ICAL.Recur, start: EventTime) {
  if (!untilValue) return count ? Infinity : start.wallTime + UNBOUNDED_RULE_SPAN_MS - 1;
  const until = convertTime(parseEventTime(untilValue, start.zone), start.zone);
  return until.isDate ? until.wallTime + DAY_MS - 1 : until.wallTime;
}

export function parseRule(ruleText: string, start: EventTime): RecurrenceRule {
  const normalizedText = ruleText.replace(/\s/g, "").toUpperCase();
  const recurrence = ICAL.Recur.fromString(normalizedText.replace(UNTIL_PATTERN, ""));
  if (!recurrence.freq) throw new RangeError(`ruleText "${ruleText}" has no FREQ`);
  if (recurrence.interval > MAX_INTERVAL) {
    throw new RangeError(`ruleText "${ruleText}" has an INTERVAL above ${MAX_INTERVAL}`);
  }
  const end = getEnd(UNTIL_PATTERN.exec(normalizedText)?.[1], recurrence, start);
  return { recurrence, start: start.wallTime, end };
}
