import type { LocalClock } from "./localClock";
import { createIanaZone } from "./timeZones";

/** Throws a RangeError if `timeZone` is unknown. */
export function createZoneClock(timeZone: string): LocalClock {
  const zone = createIanaZone(timeZone);
  const formatWallTime = (instant: number) => new Date(zone.toWallTime(instant)).toISOString();

  return {
    toLocalDate: (instant) => formatWallTime(instant).slice(0, 10),
    toLocalTime: (instant) => formatWallTime(instant).slice(11, 16),
    toInstant: (date, time = "00:00") => new Date(zone.toInstant(Date.parse(`${date}T${time}Z`))),
  };
}
