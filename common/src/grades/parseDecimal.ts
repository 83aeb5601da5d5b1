import { normalizeNumerals } from "../text/normalizeNumerals";

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

type DecimalResult =
  | { ok: true; value: number }
  | { ok: false; errorCode: "empty" | "negative" | "notANumber" | "tooManyDecimals" };

/** Parses a grade or a credit count. Both are below 1,000, so a comma is a decimal separator. */
export function parseDecimal(text: string, maxDecimalCount: number): DecimalResult {
  const normalized = normalizeNumerals(text).trim().replace(/[,٫]/g, ".");

  if (normalized === "") return { ok: false, errorCode: "empty" };
  if (/^[-−]/.test(normalized)) return { ok: false, errorCode: "negative" };
  if (!DECIMAL_PATTERN.test(normalized)) return { ok: false, errorCode: "notANumber" };

  const value = Number(normalized);
  if (value === Infinity) return { ok: false, errorCode: "notANumber" };
  const isExact = Number(value.toFixed(maxDecimalCount)) === value;
  return isExact ? { ok: true, value } : { ok: false, errorCode: "tooManyDecimals" };
}
