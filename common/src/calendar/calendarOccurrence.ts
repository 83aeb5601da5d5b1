import type { LocalDate, LocalTime } from "../dates/localDate";

/** One occurrence of a calendar event, in local time. An all-day occurrence has no times. */
export interface CalendarOccurrence {
  /** Unique within a calendar. It stays the same when an event that has its own UID moves. */
  sourceId: string;
  /** Empty if the event has no summary. */
  title: string;
  date: LocalDate;
  /** The last date, if it is later than `date`. */
  endDate?: LocalDate;
  startTime?: LocalTime;
  endTime?: LocalTime;
  room?: string;
  /** Moodle puts the course here. */
  category?: string;
}
