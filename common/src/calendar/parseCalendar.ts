import { ApiError } from "../api/ApiError";
import { createIanaZone } from "../dates/timeZones";
import { enforceOccurrenceLimit, enforceSizeLimit } from "./calendarLimits";
import type { CalendarOccurrence } from "./calendarOccurrence";
import { createOccurrences } from "./createOccurrences";
import { createZoneResolver } from "./createZoneResolver";
import { estimateOccurrenceCount } from "./estimateOccurrenceCount";
import { expandEvents } from "./expandEvents";
import { findRawTitle, parseProperties, readComponents } from "./readComponents";
import { readEvent, type CalendarEvent, type CalendarZones } from "./readEvent";
import { skipInvalidEvent, type InvalidEventHandler } from "./skipInvalidEvent";

/** Stops at the event with which the calendar is estimated to exceed the occurrence limit. */
function readEvents(
  eventLines: readonly string[][],
  zones: CalendarZones,
  onInvalidEvent: InvalidEventHandler,
): CalendarEvent[] {
  enforceOccurrenceLimit(eventLines.length);
  const events: CalendarEvent[] = [];
  let estimatedCount = 0;
  for (const lines of eventLines) {
    const event = skipInvalidEvent(
      () => readEvent(parseProperties(lines), zones),
      () => onInvalidEvent(findRawTitle(lines)),
    );
    if (!event) continue;
    events.push(event);
    estimatedCount += estimateOccurrenceCount(event);
    enforceOccurrenceLimit(estimatedCount);
  }
  return events;
}

/**
 * Lists the occurrences of the iCalendar `text` in chronological order, in the local time of the
 * IANA zone `timeZone`. An invalid event is left out and reported to `onInvalidEvent`. Throws an
 * `ApiError` that names the cause if `text` as a whole cannot be used. This module loads ical.js,
 * so the app imports it on first use.
 */
export function parseCalendar(
  text: string,
  timeZone: string,
  onInvalidEvent?: InvalidEventHandler,
): CalendarOccurrence[] {
  enforceSizeLimit(text.length);
  const components = readComponents(text);
  const resolveZone = createZoneResolver(components.timeZoneDefinitions);
  const localZone = createIanaZone(timeZone);
  const zones = { resolveZone, localZone, calendarTimeZoneId: components.calendarTimeZoneId };

  let firstInvalidTitle: string | undefined;
  function reportInvalidEvent(title: string) {
    firstInvalidTitle ??= title.slice(0, 80);
    onInvalidEvent?.(title);
  }

  const events = readEvents(components.events, zones, reportInvalidEvent);
  const instances = expandEvents(events, reportInvalidEvent);
  if (instances.length === 0 && firstInvalidTitle !== undefined) {
    throw new ApiError(
      "calendarInvalidEvent",
      `text has no valid event; the first invalid one is "${firstInvalidTitle}"`,
      { title: firstInvalidTitle },
    );
  }
  return createOccurrences(instances, localZone);
}
