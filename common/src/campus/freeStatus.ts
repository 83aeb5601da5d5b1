import { z } from "zod";
import { HOUR_MS } from "../dates/durations";
import { toInstant } from "../dates/localDate";
import type { ClassOccurrence } from "../timetable/expandClassSlots";
import { idSchema, instantSchema } from "../validation/fieldSchemas";

const MAX_FREE_DURATION_MS = 8 * HOUR_MS;

/** `freeStatuses/{uid}`. It holds an expiry and nothing of the timetable. */
export const freeStatusSchema = z.object({
  id: idSchema,
  collegeId: idSchema,
  until: instantSchema,
});
export type FreeStatus = z.infer<typeof freeStatusSchema>;

/** Returns null if none of `classes`, in chronological order, starts within the longest status. */
export function findNextClassStart(
  classes: readonly ClassOccurrence[],
  now: number,
): number | null {
  const start = classes
    .map(({ date, slot }) => toInstant(date, slot.start).getTime())
    .find((instant) => instant > now);
  return start !== undefined && start - now <= MAX_FREE_DURATION_MS ? start : null;
}
