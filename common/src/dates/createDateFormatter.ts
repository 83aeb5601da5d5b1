import { toInstant, type LocalDate, type LocalTime } from "./localDate";

const DATE_STYLES = {
  /** Wednesday 10 February */
  long: { weekday: "long", day: "numeric", month: "long" },
  /** Wed 10 Feb */
  medium: { weekday: "short", day: "numeric", month: "short" },
  /** 10 Feb */
  short: { day: "numeric", month: "short" },
  /** 10 February 2027 */
  longWithYear: { day: "numeric", month: "long", year: "numeric" },
  /** 10 Feb 2027 */
  shortWithYear: { day: "numeric", month: "short", year: "numeric" },
  month: { month: "long" },
  monthWithYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  day: { day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** A date on which no zone changes its offset, so that every wall-clock time exists. */
export const REFERENCE_DATE = "2027-01-12";

/** Styles that are short enough to stay on one line. */
const NON_BREAKING_STYLES: DateStyle[] = ["medium", "short"];

function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

export function createDateFormatter(languageTag: string, uses24HourClock: boolean | undefined) {
  // Constructing a DateTimeFormat is slow on Hermes, so each is created once, on first use.
  const formats = new Map<string, Intl.DateTimeFormat>();

  function getFormat(name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      formats.get(name) ??
      new Intl.DateTimeFormat(languageTag, { ...options, calendar: "gregory" });
    formats.set(name, format);
    return format;
  }

  /** `date` is a local date or an instant in milliseconds. */
  function formatDate(date: LocalDate | number, style: DateStyle = "medium"): string {
    const instant = typeof date === "string" ? toInstant(date, "12:00") : date;
    const text = getFormat(style, DATE_STYLES[style]).format(instant);
    return NON_BREAKING_STYLES.includes(style) ? preventLineBreaks(text) : text;
  }

  /** `time` is a wall-clock time or an instant in milliseconds. */
  function formatTime(time: LocalTime | number): string {
    const instant = typeof time === "string" ? toInstant(REFERENCE_DATE, time) : time;
    const options: Intl.DateTimeFormatOptions = { hour: "numeric", minute: "2-digit" };
    if (uses24HourClock !== undefined) options.hourCycle = uses24HourClock ? "h23" : "h12";
    return preventLineBreaks(getFormat("time", options).format(instant));
  }

  /** A day period that both times end with is written once: "9:00 – 10:00 am". */
  function formatTimeRange(start: LocalTime, end: LocalTime): string {
    const endText = formatTime(end);
    const startText = formatTime(start).replace(/\s[a-z.\s]+$/i, (dayPeriod) =>
      endText.endsWith(dayPeriod) ? "" : dayPeriod,
    );
    return `${startText} – ${endText}`;
  }

  return { formatDate, formatTime, formatTimeRange };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;
