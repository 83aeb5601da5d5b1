/** Removes the differences of case, spacing and Unicode composition between two typed names. */
export function normalizeName(name: string): string {
  return name.normalize("NFKC").toLowerCase().replace(/\s/g, "");
}

export function isSameName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}
