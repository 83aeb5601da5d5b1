/** Latin, Greek and Cyrillic. Words in other scripts are left to wrap. */
const ALPHABETIC_WORD = /^[!-\u052f]+$/;
const PREFIX_BEFORE_VOWEL = /^.{2,}[^aeiouy](?=[aeiouy])/i;

/** Shortens `name` for a column `lineLength` characters wide, so that no word breaks in two. */
export function abbreviateName(name: string, lineLength: number): string {
  return name.replace(/\S+/g, (word) => abbreviateWord(word, lineLength));
}

function abbreviateWord(word: string, maxLength: number): string {
  if (word.length <= maxLength || !ALPHABETIC_WORD.test(word)) return word;
  const prefix = word.slice(0, maxLength);
  return `${PREFIX_BEFORE_VOWEL.exec(prefix)?.[0] ?? prefix.slice(0, -1)}.`;
}
