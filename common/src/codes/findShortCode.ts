import { SHORT_CODE_ALPHABET, shortCodeSchema } from "./shortCode";

const CODE_HALF = `[${SHORT_CODE_ALPHABET}]{4}`;
/** Messaging apps may replace the hyphen with another dash. */
const FORMATTED_CODE_PATTERN = new RegExp(`\\b${CODE_HALF}[-\u2010-\u2015]${CODE_HALF}\\b`, "g");

/** Returns the code in `text`: either a code as typed, or the last one in a shared message. */
export function findShortCode(text: string): string | null {
  const candidate = text.match(FORMATTED_CODE_PATTERN)?.at(-1) ?? text;
  return shortCodeSchema.safeParse(candidate).data ?? null;
}
