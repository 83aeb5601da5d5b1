import { STORY_LIFETIME_MS } from "@quadmate/common/campus/post";
import type { ScheduledJob } from "../api/handlerTypes";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { drainQuery } from "../database/drainQuery";
import { freeStatuses } from "./freeStatusDocuments";
import { posts } from "./postDocuments";
import { removePost } from "./removePost";

export function purgeExpiredStories(now: number): Promise<void> {
  return drainQuery(
    posts.where("kind", "==", "story").where("createdAt", "<=", new Date(now - STORY_LIFETIME_MS)),
    ({ id }) => removePost(id),
  );
}

export function purgeExpiredFreeStatuses(now: number): Promise<void> {
  return deleteQueryResults(freeStatuses.where("until", "<=", now));
}

export const campusJobs: ScheduledJob[] = [purgeExpiredStories, purgeExpiredFreeStatuses];
