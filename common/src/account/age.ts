import { z } from "zod";
import { MINUTE_MS } from "../dates/durations";
import type { LocalDate } from "../dates/localDate";
import { localDateSchema } from "../validation/fieldSchemas";

export const MINIMUM_AGE = 18;
export const EARLIEST_BIRTH_DATE = "1900-01-01";

export const ageClaimSchema = z.object({
  birthDate: localDateSchema.refine((date) => date >= EARLIEST_BIRTH_DATE),
  /** The phone's offset, from UTC−12 to UTC+14, so that a birthday starts at local midnight. */
  utcOffsetMinutes: z
    .int()
    .min(-12 * 60)
    .max(14 * 60),
});
export type AgeClaim = z.infer<typeof ageClaimSchema>;

/** In a common year, a birthday on 29 February counts from 1 March. */
export function calculateAge(birthDate: LocalDate, today: LocalDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

export function isAdult({ birthDate, utcOffsetMinutes }: AgeClaim, now: number): boolean {
  const today = new Date(now + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
  return calculateAge(birthDate, today) >= MINIMUM_AGE;
}
