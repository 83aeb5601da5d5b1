import ICAL from "ical.js";
import type { WallTime } from "../dates/timeZones";

export function toIcalTime(wallTime: WallTime): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(wallTime), true);
}

export function fromIcalTime(time: ICAL.Time): WallTime {
  return Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
}
