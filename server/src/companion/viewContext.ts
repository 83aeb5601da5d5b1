import { createZoneClock } from "@quadmate/common/dates/createZoneClock";
import type { DateRange, LocalDate, LocalTime } from "@quadmate/common/dates/localDate";
import type { PairingSession } from "../pairing/pairingSessions";

/** What every view of a paired computer needs: the student, and their calendar and date formats. */
export function createViewContext(
  { user, regionalSettings }: PairingSession,
  csrfToken: string,
  now: number,
) {
  const { languageTag, timeZone, firstWeekday, uses24HourClock } = regionalSettings;
  const clock = createZoneClock(timeZone);

  // Local dates and times have no zone, so they are parsed and formatted as UTC.
  function createFormat(options: Intl.DateTimeFormatOptions) {
    return new Intl.DateTimeFormat(languageTag, {
      ...options,
      calendar: "gregory",
      timeZone: "UTC",
    });
  }

  const hourCycle = uses24HourClock ? "h23" : "h12";
  const timeFormat = createFormat({
    hour: "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock === null ? undefined : hourCycle,
  });
  const dateFormats = {
    weekday: createFormat({ weekday: "short" }),
    day: createFormat({ day: "numeric" }),
    short: createFormat({ day: "numeric", month: "short" }),
    medium: createFormat({ weekday: "short", day: "numeric", month: "short" }),
    shortWithYear: createFormat({ day: "numeric", month: "short", year: "numeric" }),
  };

  return {
    user,
    csrfToken,
    now,
    clock,
    timeZone,
    firstWeekday,
    today: clock.toLocalDate(now),
    formatTime: (time: LocalTime) => timeFormat.format(Date.parse(`1970-01-01T${time}Z`)),
    formatDate: (date: LocalDate, style: keyof typeof dateFormats) =>
      dateFormats[style].format(Date.parse(date)),
    formatDateRange: ({ startDate, endDate }: DateRange) =>
      dateFormats.short.formatRange(Date.parse(startDate), Date.parse(endDate)),
  };
}

export type ViewContext = ReturnType<typeof createViewContext>;
