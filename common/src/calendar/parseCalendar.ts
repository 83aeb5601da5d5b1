import { createIanaZone } from "../dates/timeZones";
import { attributeErrors } from "./attributeErrors";
import { enforceSizeLimit } from "./calendarLimits";
import type { CalendarOccurrence } from "./calendarOccurrence";
import { createOccurrences } from "./createOccurrences";
import { createZoneResolver } from "./createZoneResolver";
import { expandEvents } from "./expandEvents";
import { readComponents } from "./readComponents";
import { readEvent } from "./readEvent";

/**
 * Lists the occurrences of the iCalendar `text` in chronological order, in the local time of the
 * IANA zone `timeZone`. Throws an `ApiError` that names the cause if `text` cannot be read whole.
 * This module loads ical.js, so the app imports it on first use.
 */
export function parseCalendar(text: string, timeZone: string): CalendarOccurrence[] {
  enforceSizeLimit(text.length);
  const components = readComponents(text);
  const resolveZone = createZoneResolver(components.timeZoneDefinitions);
  const localZone = createIanaZone(timeZone);
  const zones = { resolveZone, localZone, calendarTimeZoneId: components.calendarTimeZoneId };

  const events = components.events.flatMap((properties) =>
    attributeErrors(properties.summary?.[0]?.value ?? "", () => readEvent(properties, zones) ?? []),
  );
  return createOccurrences(expandEvents(events), localZone);
}
