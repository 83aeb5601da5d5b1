import { z } from "zod";
import { deriveId } from "../records/deriveId";
import { createTextSchema, idSchema } from "../validation/fieldSchemas";
import { countryCodeSchema } from "./countries";
import { getInitials, STOP_WORDS, toComparisonKey, toSearchWords } from "./searchWords";

const MIN_KEY_LENGTH = 2;
const MAX_KEY_LENGTH = 5;

/** Too common to narrow a search. */
const GENERIC_WORDS = [
  ..."academy college engineering government institute management".split(" "),
  ..."school sciences technology university".split(" "),
];

function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .overwrite((text) => text.replace(/\s+/g, " "))
    .refine((text) => toSearchWords(text).length > 0);
}

/** What a student enters for a college that the directory lacks. */
export const newCollegeSchema = z.object({
  name: createNameSchema(120).min(3),
  city: createNameSchema(60),
  country: countryCodeSchema,
});
export type NewCollege = z.infer<typeof newCollegeSchema>;

/** `colleges/{id}`, which also holds `searchKeys`. */
export const addedCollegeSchema = newCollegeSchema.extend({ id: idSchema });

/** A college that exists, or one to add. */
export const collegeChoiceSchema = z.union([z.object({ id: idSchema }), newCollegeSchema]);
export type CollegeChoice = z.infer<typeof collegeChoiceSchema>;

/** Two classmates who add the same college get the same id. */
export function deriveCollegeId({ name, city, country }: NewCollege): string {
  return deriveId("college", country, toComparisonKey(name), toComparisonKey(city));
}

/** The word prefixes by which Firestore, which has no text search, finds an added college. */
export function listSearchKeys({ name, city }: NewCollege): string[] {
  const nameWords = toSearchWords(name);
  const keys = new Set<string>();
  for (const word of [...nameWords, getInitials(nameWords), ...toSearchWords(city)]) {
    for (let length = MIN_KEY_LENGTH; length <= MAX_KEY_LENGTH; length++) {
      keys.add(word.slice(0, length));
    }
  }
  return [...keys];
}

/** Returns the key of the first distinctive word of `query`, or else of its first word. */
export function selectSearchKey(query: string): string | null {
  const words = toSearchWords(query).filter(
    (word) => word.length >= MIN_KEY_LENGTH && !STOP_WORDS.has(word),
  );
  const keys = words.map((word) => word.slice(0, MAX_KEY_LENGTH));
  const isDistinctive = (key: string) => !GENERIC_WORDS.some((word) => word.startsWith(key));
  return keys.find(isDistinctive) ?? keys[0] ?? null;
}
