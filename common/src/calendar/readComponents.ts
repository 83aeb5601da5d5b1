import ICAL from "ical.js";
import { ApiError } from "../api/ApiError";
import { enforceUtf8 } from "./calendarEncoding";

export interface CalendarProperty {
  value: string;
  timeZoneId: string | undefined;
  range: string | undefined;
}

/** An event's properties by lower-case name. */
export type EventProperties = Partial<Record<string, CalendarProperty[]>>;

interface CalendarComponents {
  /** The content lines of each event. */
  events: string[][];
  /** The source of each VTIMEZONE. */
  timeZoneDefinitions: string[];
  /** The value of X-WR-TIMEZONE. */
  calendarTimeZoneId: string | undefined;
}

const TEXT_PROPERTIES = "UID|SUMMARY|LOCATION|CATEGORIES|STATUS";
const RAW_PROPERTIES = "DTSTART|DTEND|DUE|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|SEQUENCE";
const COMPONENT_BOUNDARY = "(?:BEGIN|END): ?V(?:EVENT|TODO|ALARM)";

/** Other lines are skipped, so that a malformed description cannot fail the file. */
const CONTENT_LINE_PATTERN = new RegExp(
  `^(?:${COMPONENT_BOUNDARY}|(?:${TEXT_PROPERTIES}|${RAW_PROPERTIES})[;:].*)`,
  "gim",
);
const TEXT_LINE_PATTERN = new RegExp(`^(?:${TEXT_PROPERTIES})`, "i");
const BOUNDARY_LINE_PATTERN = /^(BEGIN|END): ?(\w+)/i;
const LINE_FOLD_PATTERN = /(?:\r*\n|\r)[ \t]/g;
const UNQUOTED_TIME_ZONE_PATTERN = /TZID=([^";:]*:[^";:]*):(?=\d{8})/;

/** Leaves values as written: ical.js slices dates by position, which garbles non-standard ones. */
const RAW_DESIGN = { ...ICAL.design.icalendar, property: {}, value: {} };

type JCalProperty = [
  name: string,
  parameters: { tzid?: string; range?: string },
  type: string,
  value: unknown,
];

function parseContentLine(line: string): JCalProperty {
  const property: unknown = TEXT_LINE_PATTERN.test(line)
    ? ICAL.parse.property(line)
    : ICAL.parse.property(line.replace(UNQUOTED_TIME_ZONE_PATTERN, 'TZID="$1":'), RAW_DESIGN);
  // ical.js does not type its jCal (RFC 7265).
  return property as JCalProperty;
}

/** Throws if one of `lines` is malformed. */
export function parseProperties(lines: readonly string[]): EventProperties {
  const properties: EventProperties = {};
  for (const line of lines) {
    const [name, parameters, , parsedValue] = parseContentLine(line);
    const value = String(parsedValue).trim();
    if (value === "") continue;
    (properties[name] ??= []).push({
      value,
      timeZoneId: parameters.tzid,
      range: parameters.range,
    });
  }
  return properties;
}

/** Names an event whose `lines` cannot be parsed. */
export function findRawTitle(lines: readonly string[]): string {
  const summary = /^SUMMARY[^:]*:(.*)/im.exec(lines.join("\n"))?.[1] ?? "";
  return summary.replaceAll("\\", "").trim();
}

function listEventLines(unfoldedText: string): string[][] {
  const events: string[][] = [];
  const openComponents: string[][] = [];

  for (const line of unfoldedText.match(CONTENT_LINE_PATTERN) ?? []) {
    const boundary = BOUNDARY_LINE_PATTERN.exec(line);
    if (boundary?.[1]?.toUpperCase() === "BEGIN") {
      const lines: string[] = [];
      openComponents.push(lines);
      if (boundary[2]?.toUpperCase() !== "VALARM") events.push(lines);
    } else if (boundary) {
      openComponents.pop();
    } else {
      openComponents.at(-1)?.push(line);
    }
  }
  return events;
}

export function readComponents(text: string): CalendarComponents {
  const unfoldedText = text.replace(LINE_FOLD_PATTERN, "");
  enforceUtf8(unfoldedText);
  if (!/^[\ufeff \t]*BEGIN: ?VCALENDAR/im.test(text)) {
    throw new ApiError("notCalendar", "text is not a calendar: it has no BEGIN:VCALENDAR line");
  }
  // Some exporters stop after the last event.
  if (!/END: ?(VCALENDAR|VEVENT\s*$)/i.test(text)) {
    throw new ApiError("calendarTruncated", "text is truncated: it has no END:VCALENDAR line");
  }

  return {
    events: listEventLines(unfoldedText),
    timeZoneDefinitions: unfoldedText.match(/BEGIN:VTIMEZONE[^]*?(?:END:VTIMEZONE|$)/gi) ?? [],
    calendarTimeZoneId: /X-WR-TIMEZONE[^:\n]*:(.+)/i.exec(unfoldedText)?.[1]?.trim(),
  };
}
