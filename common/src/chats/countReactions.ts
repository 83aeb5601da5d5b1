import type { Reaction } from "./message";

/** Most used first. */
export function countReactions(reactions: readonly Reaction[]): { emoji: string; count: number }[] {
  const counts = new Map<string, number>();
  for (const { emoji } of reactions) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return [...counts]
    .map(([emoji, count]) => ({ emoji, count }))
    .sort((left, right) => right.count - left.count);
}
