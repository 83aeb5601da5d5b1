import { randomInt } from "node:crypto";
import { SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from "@quadmate/common/codes/shortCode";

export function generateShortCode(): string {
  return Array.from({ length: SHORT_CODE_LENGTH }, () =>
    SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length)),
  ).join("");
}
