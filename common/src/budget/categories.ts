import { z } from "zod";

export const categorySchema = z.enum([
  "food",
  "groceries",
  "travel",
  "books",
  "home",
  "fun",
  "shopping",
  "other",
]);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORIES = categorySchema.options;

const TITLE_PATTERNS: [Category, RegExp][] = [
  ["groceries", /\b(grocer(y|ies)|supermarket|milk|egg|bread|vegetable|veggie|fruit)s?\b/i],
  ["food", /\b(food|breakfast|brunch|lunch|dinner|snack|pizza|burger|biryani|sushi|cake)s?\b/i],
  ["food", /\b(chai|tea|coffee|cafe|canteen|restaurant|takeaway|takeout|ice cream)s?\b/i],
  ["travel", /\b(taxi|cab|uber|auto|bus|train|metro|flight|fuel|petrol|scooter|hotel|trip)s?\b/i],
  ["books", /\b((text|note)?book|print(ing|out)?|stationery|tuition|course)s?\b/i],
  ["home", /\b(rent|wi-?fi|internet|electricity|water|gas|laundry|cleaning|deposit|repair)s?\b/i],
  ["fun", /\b(movie|cinema|film|concert|party|game|bowling|drink|beer|netflix|ticket)s?\b/i],
  ["shopping", /\b(shopping|clothes|shoe|gift|present)s?\b/i],
];

/** Suggests a category from the English words in a bill's `title`. */
export function suggestCategory(title: string): Category {
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? "other";
}
