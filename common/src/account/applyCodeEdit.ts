import { normalizeNumerals } from "../text/normalizeNumerals";
import { CODE_LENGTH } from "./credentials";

/** Returns the digits typed so far, or the code within pasted text such as "Code: 481 907". */
function extractSignInCode(text: string): string {
  const asciiText = normalizeNumerals(text);
  const code = /\b\d{3}[\s-]?\d{3}\b/.exec(asciiText)?.[0] ?? asciiText;
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

/**
 * Returns the code after its input changed from `previousCode` to `text`. A pasted code replaces
 * what was there, and so does a digit typed after a complete code.
 */
export function applyCodeEdit(previousCode: string, text: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : "";
  const addedDigits = extractSignInCode(addedText);
  const isOverflowing = previousCode.length + addedDigits.length > CODE_LENGTH;
  return isOverflowing ? addedDigits : extractSignInCode(text);
}
