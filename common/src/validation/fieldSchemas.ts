import { z } from "zod";

/** Safe as a Firestore document id and as a storage key segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().nonnegative();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Non-blank text. `maxLength` counts UTF-16 code units. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}
