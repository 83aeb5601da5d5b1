/** Arabic, the Indic scripts, Thai, Lao, Tibetan, Burmese and Khmer. */
const TALL_SCRIPT_PATTERN = /[\u0600-\u109f\u1780-\u17ff]/;
const TALL_LINE_HEIGHT_RATIO = 1.5;

/** Phones clip marks that extend beyond the line, so text in a tall script gets a taller line. */
export function getLineHeight(
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  text: string,
): number {
  return TALL_SCRIPT_PATTERN.test(text) ? Math.ceil(fontSize * TALL_LINE_HEIGHT_RATIO) : lineHeight;
}
