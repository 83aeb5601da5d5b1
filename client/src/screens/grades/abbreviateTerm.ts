const MAX_LABEL_LENGTH = 7;

/** Fits a term name under a chart point: "Semester 4" gives "Sem 4", "Spring 2026" "Spr 26". */
export function abbreviateTerm(name: string): string {
  if ([...name].length <= MAX_LABEL_LENGTH) return name;

  const words = name
    .replace(/\b20(\d\d)\b/g, "$1")
    .split(/\s+/)
    .map((word) => (/\d/.test(word) ? word : [...word].slice(0, 3).join("")));
  const abbreviation = words.join(" ");
  if ([...abbreviation].length <= MAX_LABEL_LENGTH) return abbreviation;

  // Numbers distinguish terms, so each remaining word shrinks to its initial.
  const initials = abbreviation.replace(/([^\d\s])[^\d\s]*/gu, "$1").replace(/\s/g, "");
  return [...initials].slice(0, MAX_LABEL_LENGTH).join("");
}
