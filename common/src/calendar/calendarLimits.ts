import { ApiError } from "../api/ApiError";

const MAX_CALENDAR_MEGABYTES = 10;
export const MAX_CALENDAR_BYTES = MAX_CALENDAR_MEGABYTES * 1024 * 1024;
const MAX_OCCURRENCE_COUNT = 50_000;

export function enforceSizeLimit(byteCount: number): void {
  if (byteCount <= MAX_CALENDAR_BYTES) return;
  throw new ApiError(
    "calendarTooLarge",
    `byteCount ${byteCount} exceeds the size limit of ${MAX_CALENDAR_MEGABYTES} MB`,
    { limit: MAX_CALENDAR_MEGABYTES },
  );
}

export function enforceOccurrenceLimit(occurrenceCount: number): void {
  if (occurrenceCount <= MAX_OCCURRENCE_COUNT) return;
  throw new ApiError(
    "calendarTooManyOccurrences",
    `the calendar has more than ${MAX_OCCURRENCE_COUNT} occurrences`,
    { limit: MAX_OCCURRENCE_COUNT },
  );
}
