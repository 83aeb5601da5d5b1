import { groupBy } from "../collections/groupBy";
import { DAY_MS } from "../dates/durations";
import type { WallTime } from "../dates/timeZones";
import { enforceOccurrenceLimit } from "./calendarLimits";
import { convertTime, type EventTime } from "./eventTime";
import { expandRule } from "./expandRule";
import type { CalendarEvent } from "./readEvent";
import { skipInvalidEvent, type InvalidEventHandler } from "./skipInvalidEvent";

export interface EventInstance {
  event: CalendarEvent;
  /** On the clock of `event.start.zone`. */
  start: WallTime;
  /** The start before any override. Undefined if the event does not recur. */
  originalStart: WallTime | undefined;
}

function getDayIndex(wallTime: WallTime): number {
  return Math.floor(wallTime / DAY_MS);
}

/** Exporters often give an exception the wrong time of day; it then removes its whole day. */
function removeExceptions(starts: Set<WallTime>, exceptions: EventTime[], event: CalendarEvent) {
  const excludedStarts = new Set<WallTime>();
  const excludedDays = new Set<number>();
  for (const exception of exceptions) {
    const { wallTime } = convertTime(exception, event.start.zone);
    const isMidnight = exception.wallTime % DAY_MS === 0;
    if (starts.has(wallTime) && !exception.isDate) excludedStarts.add(wallTime);
    else excludedDays.add(getDayIndex(isMidnight ? exception.wallTime : wallTime));
  }
  return [...starts].filter(
    (start) => !excludedStarts.has(start) && !excludedDays.has(getDayIndex(start)),
  );
}

function getOriginalStart({ recurrenceId, start }: CalendarEvent, zone = start.zone): WallTime {
  return convertTime(recurrenceId ?? start, zone).wallTime;
}

function applyFutureChanges(event: CalendarEvent, start: WallTime, changes: CalendarEvent[]) {
  const { zone } = event.start;
  const change = changes.findLast((override) => getOriginalStart(override, zone) <= start);
  if (!change) return { event, start, originalStart: start };
  const shiftedStart = change.start.wallTime + start - getOriginalStart(change, zone);
  return { event: change, start: shiftedStart, originalStart: start };
}

function expandEvent(
  event: CalendarEvent,
  overrides: CalendarEvent[],
  previousCount: number,
): EventInstance[] {
  const { start, rules, addedTimes } = event;
  if (event.recurrenceId) {
    return [{ event, start: start.wallTime, originalStart: getOriginalStart(event) }];
  }

  const exceptions = [
    ...event.excludedTimes,
    ...overrides.flatMap((override) => override.recurrenceId ?? []),
  ];
  if (rules.length + addedTimes.length + exceptions.length === 0) {
    return [{ event, start: start.wallTime, originalStart: undefined }];
  }

  const starts = new Set(rules.flatMap((rule) => expandRule(rule, previousCount)));
  if (rules.length === 0) starts.add(start.wallTime);
  for (const time of addedTimes) {
    const timeOfDay = time.isDate ? start.wallTime % DAY_MS : 0;
    starts.add(convertTime(time, start.zone).wallTime + timeOfDay);
  }

  const futureChanges = overrides
    .filter((override) => override.changesFuture)
    .sort((left, right) => getOriginalStart(left) - getOriginalStart(right));
  return removeExceptions(starts, exceptions, event).map((wallTime) =>
    applyFutureChanges(event, wallTime, futureChanges),
  );
}

/** Compares only events that also share a start, because some exporters reuse one UID. */
function removeSupersededEvents(events: CalendarEvent[]): CalendarEvent[] {
  if (events.length === 1) return events;
  const revisionGroups = groupBy(events, (event) =>
    event.recurrenceId ? getOriginalStart(event) : `${event.start.wallTime} ${event.title}`,
  );
  return [...revisionGroups.values()].flatMap((revisions) => {
    const maxSequence = revisions.reduce((max, { sequence }) => Math.max(max, sequence), -Infinity);
    return revisions.filter(({ sequence }) => sequence === maxSequence);
  });
}

/** Expands rules and applies exceptions, overrides and cancellations. */
export function expandEvents(
  events: CalendarEvent[],
  onInvalidEvent: InvalidEventHandler,
): EventInstance[] {
  const instances: EventInstance[] = [];
  for (const relatedEvents of groupBy(events, (event) => event.uid ?? event.title).values()) {
    const currentEvents = removeSupersededEvents(relatedEvents);
    const overrides = currentEvents.filter((event) => event.recurrenceId);
    for (const event of currentEvents) {
      const eventInstances = skipInvalidEvent(
        () => expandEvent(event, overrides, instances.length),
        () => onInvalidEvent(event.title),
      );
      for (const instance of eventInstances ?? []) instances.push(instance);
      enforceOccurrenceLimit(instances.length);
    }
  }
  return instances.filter(({ event }) => !event.isCancelled);
}
