import { groupBy } from "../collections/groupBy";
import type { TimeZone, WallTime } from "../dates/timeZones";
import type { CalendarOccurrence } from "./calendarOccurrence";
import type { EventInstance } from "./expandEvents";

/** Returns `YYYY-MM-DDTHH:mm`. */
function formatWallTime(wallTime: WallTime): string {
  return new Date(wallTime).toISOString().slice(0, 16);
}

function getSourceId({ event, start, originalStart }: EventInstance): string {
  if (event.uid !== undefined && originalStart === undefined) return event.uid;
  return `${event.uid ?? event.title}/${formatWallTime(originalStart ?? start).slice(0, 10)}`;
}

function createOccurrence(instance: EventInstance, localZone: TimeZone): CalendarOccurrence {
  const { event } = instance;
  const { zone, isDate } = event.start;
  const toLocalWallTime = (wallTime: WallTime) =>
    zone === localZone ? wallTime : localZone.toWallTime(zone.toInstant(wallTime));
  // The end of an all-day event is exclusive.
  const durationMs = isDate ? Math.max(0, event.durationMs - 1) : event.durationMs;
  const start = formatWallTime(toLocalWallTime(instance.start));
  const end = formatWallTime(toLocalWallTime(instance.start + durationMs));

  const occurrence: CalendarOccurrence = {
    sourceId: getSourceId(instance),
    title: event.title,
    date: start.slice(0, 10),
  };
  if (!end.startsWith(occurrence.date)) occurrence.endDate = end.slice(0, 10);
  if (!isDate) {
    occurrence.startTime = start.slice(11);
    occurrence.endTime = end.slice(11);
  }
  if (event.room) occurrence.room = event.room;
  if (event.category) occurrence.category = event.category;
  return occurrence;
}

/** Keys sort chronologically. Two courses can have deadlines that differ only by category. */
function getContentKey(occurrence: CalendarOccurrence): string {
  const { date, endDate = "", startTime = "", endTime = "", title, category = "" } = occurrence;
  return `${date} ${startTime} ${endTime} ${endDate} ${title} ${startTime === endTime ? category : ""}`;
}

/** Returns occurrences in chronological order. A meeting listed once per room becomes one. */
export function createOccurrences(
  instances: EventInstance[],
  localZone: TimeZone,
): CalendarOccurrence[] {
  const occurrencesByKey = new Map<string, CalendarOccurrence>();
  for (const instance of instances) {
    const occurrence = createOccurrence(instance, localZone);
    const key = getContentKey(occurrence);
    const original = occurrencesByKey.get(key);
    if (!original) occurrencesByKey.set(key, occurrence);
    else if (occurrence.room) original.room = joinRooms(original.room, occurrence.room);
  }

  const occurrences = [...occurrencesByKey.keys()]
    .sort()
    .flatMap((key) => occurrencesByKey.get(key) ?? []);
  disambiguateSourceIds(occurrences);
  return occurrences;
}

function joinRooms(rooms: string | undefined, room: string): string {
  if (rooms === undefined) return room;
  return `, ${rooms}, `.includes(`, ${room}, `) ? rooms : `${rooms}, ${room}`;
}

function disambiguateSourceIds(occurrences: CalendarOccurrence[]): void {
  for (const group of groupBy(occurrences, ({ sourceId }) => sourceId).values()) {
    if (group.length === 1) continue;
    for (const occurrence of group) occurrence.sourceId += `/${getContentKey(occurrence)}`;
  }
}
