const SURROGATES_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Firestore cannot store half of a character, which cutting text can leave. The length is kept. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATES_PATTERN, (match) => (match.length === 2 ? match : "\ufffd"));
}
