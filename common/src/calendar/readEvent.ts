import ICAL from "ical.js";
import { SECOND_MS } from "../dates/durations";
import { UTC_ZONE, type TimeZone } from "../dates/timeZones";
import type { ResolveZone } from "./createZoneResolver";
import { convertTime, MAX_WALL_TIME, parseEventTime, type EventTime } from "./eventTime";
import type { CalendarProperty, EventProperties } from "./readComponents";
import { parseRule, type RecurrenceRule } from "./recurrenceRule";

export interface CalendarEvent {
  uid: string | undefined;
  title: string;
  room: string | undefined;
  category: string | undefined;
  isCancelled: boolean;
  sequence: number;
  start: EventTime;
  /** Measured on the clock of `start.zone`. */
  durationMs: number;
  /** The original start of the occurrence that this event replaces. */
  recurrenceId: EventTime | undefined;
  /** Whether this event also changes the occurrences after `recurrenceId`. */
  changesFuture: boolean;
  rules: RecurrenceRule[];
  addedTimes: EventTime[];
  excludedTimes: EventTime[];
}

export interface CalendarZones {
  resolveZone: ResolveZone;
  /** The zone of the result. It also applies to floating times and unknown zones. */
  localZone: TimeZone;
  calendarTimeZoneId: string | undefined;
}

function readText(properties: CalendarProperty[] | undefined): string | undefined {
  return properties?.[0]?.value
    .replace(/[\s\0]+/g, " ")
    .trim()
    .normalize();
}

function readTimes(
  properties: CalendarProperty[] | undefined,
  defaultZone: TimeZone,
  resolveZone: ResolveZone,
): EventTime[] {
  const times: EventTime[] = [];
  for (const { value, timeZoneId } of properties ?? []) {
    const zone = resolveZone(timeZoneId) ?? defaultZone;
    for (const item of value.split(",")) {
      // An item of RDATE can be a period: `start/end`.
      const startValue = item.split("/")[0]?.trim();
      if (startValue) times.push(parseEventTime(startValue, zone));
    }
  }
  return times;
}

/** As in Google Calendar, a rule that starts in UTC repeats on the clock of the calendar's zone. */
function getRecurrenceZone(start: EventTime, zones: CalendarZones): TimeZone {
  if (start.isDate) return zones.localZone;
  if (start.zone !== UTC_ZONE) return start.zone;
  return zones.resolveZone(zones.calendarTimeZoneId) ?? UTC_ZONE;
}

function readDuration(properties: EventProperties, start: EventTime, resolveZone: ResolveZone) {
  const [end] = readTimes(properties.dtend, start.zone, resolveZone);
  if (end) return convertTime(end, start.zone).wallTime - start.wallTime;
  const duration = properties.duration?.[0]?.value.toUpperCase();
  return duration ? ICAL.Duration.fromString(duration).toSeconds() * SECOND_MS : 0;
}

/** Returns undefined for an event or to-do without a date. */
export function readEvent(
  properties: EventProperties,
  zones: CalendarZones,
): CalendarEvent | undefined {
  const { localZone, resolveZone } = zones;
  const startProperty =
    properties.due ?? properties.dtstart ?? properties["recurrence-id"] ?? properties.dtend;
  const [writtenStart] = readTimes(startProperty, localZone, resolveZone);
  if (!writtenStart) return undefined;
  const start = convertTime(writtenStart, getRecurrenceZone(writtenStart, zones));
  const durationMs = Math.max(0, readDuration(properties, start, resolveZone));
  if (start.wallTime + durationMs > MAX_WALL_TIME) {
    throw new RangeError(`durationMs ${durationMs} ends the event after the year 9999`);
  }

  return {
    uid: properties.uid?.[0]?.value,
    title: readText(properties.summary) ?? "",
    room: readText(properties.location),
    category: readText(properties.categories),
    isCancelled: /^CANCELL?ED$/i.test(properties.status?.[0]?.value ?? ""),
    sequence: Number(properties.sequence?.[0]?.value) || 0,
    start,
    durationMs,
    recurrenceId: readTimes(properties["recurrence-id"], start.zone, resolveZone)[0],
    changesFuture: properties["recurrence-id"]?.[0]?.range === "THISANDFUTURE",
    rules: properties.rrule?.map(({ value }) => parseRule(value, start)) ?? [],
    addedTimes: readTimes(properties.rdate, start.zone, resolveZone),
    excludedTimes: readTimes(properties.exdate, start.zone, resolveZone),
  };
}
