import { DAY_MS, MINUTE_MS } from "./durations";

/** A clock reading, as the milliseconds since the epoch at which a UTC clock shows it. */
export type WallTime = number;

export interface TimeZone {
  toInstant: (wallTime: WallTime) => number;
  toWallTime: (instant: number) => WallTime;
}

const WEEK_MS = 7 * DAY_MS;

export function createFixedZone(offsetMs: number): TimeZone {
  return {
    toInstant: (wallTime) => wallTime - offsetMs,
    toWallTime: (instant) => instant + offsetMs,
  };
}

export const UTC_ZONE = createFixedZone(0);

/** `readOffset` is slow, so it is called once per week, except in a week with a transition. */
export function createZone(readOffset: (instant: number) => number): TimeZone {
  const offsets = new Map<number, number>();

  function getExactOffset(instant: number): number {
    const offset = offsets.get(instant) ?? readOffset(instant);
    offsets.set(instant, offset);
    return offset;
  }

  function getOffset(instant: number): number {
    const weekStart = Math.floor(instant / WEEK_MS) * WEEK_MS;
    const offset = getExactOffset(weekStart);
    return offset === getExactOffset(weekStart + WEEK_MS) ? offset : getExactOffset(instant);
  }

  return {
    toWallTime: (instant) => instant + getOffset(instant),
    // RFC 5545 reads a skipped or repeated wall time with the offset before the transition.
    toInstant(wallTime) {
      const earlierOffset = getOffset(wallTime - DAY_MS);
      const offset = getOffset(wallTime - earlierOffset);
      const isSkipped = offset !== earlierOffset && getOffset(wallTime - offset) !== offset;
      return wallTime - (isSkipped ? earlierOffset : offset);
    },
  };
}

/**
 * Throws a RangeError if `timeZone` is unknown. Reads the offset from a formatted date, because
 * Hermes lacks the `longOffset` time zone name that time zone libraries rely on.
 */
export function createIanaZone(timeZone: string): TimeZone {
  const dateFormat = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hour12: false,
  });

  return createZone((instant) => {
    const fields = dateFormat.format(instant).match(/\d+/g)?.map(Number) ?? [];
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
    // Some engines format midnight as hour 24.
    const wallTime = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wallTime - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  });
}
