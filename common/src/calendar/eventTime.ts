import { HOUR_MS, MINUTE_MS } from "../dates/durations";
import { createFixedZone, UTC_ZONE, type TimeZone, type WallTime } from "../dates/timeZones";

export interface EventTime {
  wallTime: WallTime;
  zone: TimeZone;
  /** True for a date without a time of day. */
  isDate: boolean;
}

/** A later time can have a five-digit year in some zone. */
export const MAX_WALL_TIME: WallTime = Date.UTC(9999, 11, 30);

/** RFC 5545's form, and the ISO 8601 forms that exporters write: separators, no seconds, offsets. */
const TIME_PATTERN =
  /^(\d{4})-?(0[1-9]|1[0-2])-?(\d\d)(?:[T ]([01]\d|2[0-4]):?([0-5]\d)(?::?([0-6]\d)(?:\.\d+)?)?)?(Z|[+-]\d\d:?\d\d)?$/i;

function parseZoneSuffix(suffix: string): TimeZone {
  if (suffix.length === 1) return UTC_ZONE;
  const offsetMs = Number(suffix.slice(1, 3)) * HOUR_MS + Number(suffix.slice(-2)) * MINUTE_MS;
  return createFixedZone(suffix.startsWith("-") ? -offsetMs : offsetMs);
}

/** `defaultZone` applies unless `value` has a time that ends in Z or an offset. */
export function parseEventTime(value: string, defaultZone: TimeZone): EventTime {
  const [, year, month, day, hour, minute = 0, second = 0, suffix] = TIME_PATTERN.exec(value) ?? [];
  const midnight = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  if (midnight.getUTCDate() !== Number(day)) {
    throw new RangeError(`value "${value}" is not a date or a date-time`);
  }

  const isDate = hour === undefined;
  return {
    wallTime: midnight.setUTCHours(Number(hour ?? 0), Number(minute), Number(second)),
    zone: suffix === undefined || isDate ? defaultZone : parseZoneSuffix(suffix),
    isDate,
  };
}

function getInstant(time: EventTime): number {
  return time.zone.toInstant(time.wallTime);
}

export function convertTime(time: EventTime, zone: TimeZone): EventTime {
  if (time.zone === zone) return time;
  return {
    ...time,
    zone,
    wallTime: time.isDate ? time.wallTime : zone.toWallTime(getInstant(time)),
  };
}
