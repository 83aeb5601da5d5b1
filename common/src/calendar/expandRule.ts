import ICAL from "ical.js";
import { DAY_MS } from "../dates/durations";
import type { WallTime } from "../dates/timeZones";
import { enforceOccurrenceLimit } from "./calendarLimits";
import { MAX_WALL_TIME } from "./eventTime";
import { fromIcalTime, toIcalTime } from "./icalTime";
import type { RecurrenceRule } from "./recurrenceRule";

/** The longest gap in a rule that has dates: from one 29 February to the next. */
const MAX_GAP_MS = 8 * 366 * DAY_MS;

/** ical.js searches without end for the next date of a rule that has none, such as 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
  private rejectedCount = 0;
  private lastMatch: WallTime;
  private readonly end: WallTime;

  constructor({ recurrence, start, end }: RecurrenceRule) {
    super({ rule: recurrence, dtstart: toIcalTime(start) });
    this.lastMatch = start;
    this.end = end;
  }

  override check_contracting_rules(): boolean {
    const candidate = fromIcalTime(this.last);
    if (super.check_contracting_rules()) {
      this.lastMatch = candidate;
      return true;
    }
    if (candidate - this.lastMatch > MAX_GAP_MS) {
      throw new RangeError(`the rule matches no date within ${MAX_GAP_MS} ms of ${this.lastMatch}`);
    }
    enforceOccurrenceLimit(++this.rejectedCount);
    return candidate > this.end;
  }
}

/** `previousCount` is the number of occurrences that already count towards the calendar's limit. */
export function expandRule(rule: RecurrenceRule, previousCount: number): WallTime[] {
  const iterator = new BoundedIterator(rule);
  const wallTimes: WallTime[] = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const wallTime = fromIcalTime(time);
    if (wallTime > Math.min(rule.end, MAX_WALL_TIME)) break;
    wallTimes.push(wallTime);
    enforceOccurrenceLimit(previousCount + wallTimes.length);
  }
  return wallTimes;
}
