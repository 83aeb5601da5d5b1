import { z } from "zod";
import { replaceLoneSurrogates } from "../text/replaceLoneSurrogates";

/** Safe as a Firestore document id and as a storage key segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().nonnegative();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Counts UTF-16 code units, as the rules and text inputs do. Zod's `max` counts code points. */
export function createLengthCheck(maxLength: number): z.core.CheckFn<string> {
  return ({ value, issues }) => {
    if (value.length <= maxLength) return;
    issues.push({ code: "too_big", origin: "string", maximum: maxLength, input: value });
  };
}

/** Trimmed, non-blank text. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .overwrite(replaceLoneSurrogates)
    .min(1)
    .check(createLengthCheck(maxLength));
}
