import { toInstant, toLocalDate, toLocalTime, type LocalDate, type LocalTime } from "./localDate";

/** Converts between instants and the dates and times of one time zone. */
export interface LocalClock {
  toLocalDate: (instant: number) => LocalDate;
  toLocalTime: (instant: number) => LocalTime;
  toInstant: (date: LocalDate, time?: LocalTime) => Date;
}

export const DEVICE_CLOCK: LocalClock = { toLocalDate, toLocalTime, toInstant };
