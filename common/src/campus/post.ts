import { z } from "zod";
import { DAY_MS } from "../dates/durations";
import type { User } from "../users/user";
import { createLengthCheck, idSchema, instantSchema } from "../validation/fieldSchemas";

export const MAX_POST_LENGTH = 280;
export const STORY_LIFETIME_MS = DAY_MS;

export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  collegeId: idSchema,
  scope: z.enum(["campus", "global"]),
  kind: z.enum(["vibe", "story"]),
  text: z.string().check(createLengthCheck(MAX_POST_LENGTH)),
  mediaUrl: z.string().nullable(),
  mediaW: z.int().positive().nullable(),
  mediaH: z.int().positive().nullable(),
  /** Server time. */
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;
export type PostScope = Post["scope"];

/** Derived from server time instead of being stored, so that no client can extend it. */
export function getStoryExpiry(story: Pick<Post, "createdAt">): number {
  return story.createdAt + STORY_LIFETIME_MS;
}

export function canReadPost(post: Post, user: User, now: number): boolean {
  if (user.hiddenUserIds.includes(post.authorId)) return false;
  if (post.kind === "story" && getStoryExpiry(post) <= now) return false;
  return post.scope === "global" || post.collegeId === user.collegeId;
}
