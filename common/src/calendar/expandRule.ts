import ICAL from "ical.js";
import { DAY_MS } from "../dates/durations";
import type { WallTime } from "../dates/timeZones";
import { enforceOccurrenceLimit } from "./calendarLimits";
import { fromIcalTime, toIcalTime } from "./icalTime";
import { convertTime, parseEventTime, type EventTime } from "./eventTime";

const UNBOUNDED_RULE_SPAN_MS = 365 * DAY_MS;
const UNTIL_PATTERN = /UNTIL=([^;]*)/;

/** ical.js searches without end for the next date of a rule that has none, such as 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
  private rejectedCount = 0;

  constructor(
    rule: ICAL.Recur,
    start: WallTime,
    private readonly lastWallTime: WallTime,
  ) {
    super({ rule, dtstart: toIcalTime(start) });
  }

  override check_contracting_rules(): boolean {
    if (super.check_contracting_rules()) return true;
    enforceOccurrenceLimit(++this.rejectedCount);
    return fromIcalTime(this.last) > this.lastWallTime;
  }
}

function getLastWallTime(untilValue: string | undefined, rule: ICAL.Recur, start: EventTime) {
  if (!untilValue) return rule.count ? Infinity : start.wallTime + UNBOUNDED_RULE_SPAN_MS - 1;
  const until = convertTime(parseEventTime(untilValue, start.zone), start.zone);
  return until.isDate ? until.wallTime + DAY_MS - 1 : until.wallTime;
}

/**
 * Lists the starts of the RRULE `ruleText` on the clock of `start.zone`. `previousCount` is the
 * number of occurrences that already count towards the calendar's limit.
 */
export function expandRule(ruleText: string, start: EventTime, previousCount: number): WallTime[] {
  const normalizedText = ruleText.replace(/\s/g, "").toUpperCase();
  const rule = ICAL.Recur.fromString(normalizedText.replace(UNTIL_PATTERN, ""));
  if (!rule.freq) throw new RangeError(`ruleText "${ruleText}" has no FREQ`);
  const lastWallTime = getLastWallTime(UNTIL_PATTERN.exec(normalizedText)?.[1], rule, start);
  const iterator = new BoundedIterator(rule, start.wallTime, lastWallTime);

  const wallTimes: WallTime[] = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const wallTime = fromIcalTime(time);
    if (wallTime > lastWallTime) break;
    wallTimes.push(wallTime);
    enforceOccurrenceLimit(previousCount + wallTimes.length);
  }
  return wallTimes;
}
