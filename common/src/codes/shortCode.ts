import { z } from "zod";

/** Crockford's Base32, which omits I, L, O and U. */
export const SHORT_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const SHORT_CODE_LENGTH = 8;

/** Accepts a share, invite or pairing code as typed: any case, separators, O for 0, I or L for 1. */
export const shortCodeSchema = z
  .string()
  .max(40)
  .transform((text) =>
    text
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, "")
      .replace(/O/g, "0")
      .replace(/[IL]/g, "1"),
  )
  .pipe(z.string().length(SHORT_CODE_LENGTH));

export function formatShortCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
