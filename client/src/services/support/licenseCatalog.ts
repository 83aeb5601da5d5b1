export interface LicenseEntry {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The entry's text, as indexes into `LicenseCatalog.paragraphs`. */
  paragraphIndexes: number[];
}

/** Licences repeat each other, so each distinct paragraph is stored once. */
export interface LicenseCatalog {
  data: LicenseEntry[];
  fonts: LicenseEntry[];
  libraries: LicenseEntry[];
  paragraphs: string[];
}

export const LICENSE_GROUP_NAMES = ["data", "fonts", "libraries"] as const;

/** `dev/scripts/generateLicenses.ts` writes the file. */
export async function loadLicenseCatalog(): Promise<LicenseCatalog> {
  return (await import("@quadmate/common/data/licenses.json")).default;
}

export function getLicense(catalog: LicenseCatalog, name: string) {
  const entries = LICENSE_GROUP_NAMES.flatMap((groupName) => catalog[groupName]);
  const entry = entries.find((candidate) => candidate.name === name);
  if (!entry) throw new Error(`name ${name} is not in the license catalog`);
  const paragraphs = entry.paragraphIndexes.flatMap((index) => catalog.paragraphs[index] ?? []);
  return { license: entry.license, paragraphs };
}
