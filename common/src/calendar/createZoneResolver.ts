import ICAL from "ical.js";
import { findIana } from "windows-iana";
import { SECOND_MS } from "../dates/durations";
import { createIanaZone, createZone, UTC_ZONE, type TimeZone } from "../dates/timeZones";
import { toIcalTime } from "./icalTime";

/** Returns undefined for a zone that is neither known nor defined by the calendar. */
export type ResolveZone = (timeZoneId: string | undefined) => TimeZone | undefined;

const UTC_NAME_PATTERN = /^(UTC|GMT|Z)$/i;
/** Also finds the name in a prefixed id, such as `/mozilla.org/20050126_1/Europe/Berlin`. */
const IANA_NAME_PATTERN =
  /(Africa|America|Antarctica|Asia|Atlantic|Australia|Canada|Etc|Europe|Indian|Pacific|US)\/.+/i;

function findKnownZone(timeZoneId: string): TimeZone | undefined {
  if (UTC_NAME_PATTERN.test(timeZoneId)) return UTC_ZONE;
  const name = IANA_NAME_PATTERN.exec(timeZoneId)?.[0] ?? findIana(timeZoneId, "001")[0];
  try {
    return name === undefined ? undefined : createIanaZone(name);
  } catch {
    return undefined;
  }
}

function findDefinedZone(timeZoneId: string, definitions: readonly string[]): TimeZone | undefined {
  const definition = definitions.find(
    (source) => /^TZID[^:]*:(.+)/im.exec(source)?.[1]?.replace(/\\/g, "").trim() === timeZoneId,
  );
  if (definition === undefined) return undefined;

  // ical.js rejects trailing spaces in a rule.
  const lines = definition.split(/[\r\n]+/).map((line) => line.trim());
  const zone = new ICAL.Timezone(ICAL.Component.fromString(lines.join("\n")));
  const getWallTimeOffset = (wallTime: number) => zone.utcOffset(toIcalTime(wallTime)) * SECOND_MS;
  return createZone((instant) => getWallTimeOffset(instant + getWallTimeOffset(instant)));
}

/** Prefers the platform's zone data to `definitions`, which are often partial or out of date. */
export function createZoneResolver(definitions: readonly string[]): ResolveZone {
  const zones = new Map<string, TimeZone | undefined>();
  return (timeZoneId) => {
    if (timeZoneId === undefined) return undefined;
    if (!zones.has(timeZoneId)) {
      zones.set(timeZoneId, findKnownZone(timeZoneId) ?? findDefinedZone(timeZoneId, definitions));
    }
    return zones.get(timeZoneId);
  };
}
