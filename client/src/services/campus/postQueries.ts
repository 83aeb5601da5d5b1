import { FEED_PAGE_SIZE } from "@quadmate/common/campus/mergeFeedPages";
import {
  postSchema,
  STORY_LIFETIME_MS,
  type Post,
  type PostScope,
} from "@quadmate/common/campus/post";
import {
  collection,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
} from "firebase/firestore";
import { createListQuery } from "../queries/liveQuery";
import { createRollingQuery } from "./createRollingQuery";

const MAX_STORY_COUNT = 50;

/** Selects the global feed, or the feed of one college. */
export interface FeedSource {
  scope: PostScope;
  collegeId: string;
}

export function getFeedKey({ scope, collegeId }: FeedSource): string {
  return scope === "global" ? scope : collegeId;
}

function queryPosts(firestore: Firestore, source: FeedSource, kind: Post["kind"]) {
  return query(
    collection(firestore, "posts"),
    where("scope", "==", source.scope),
    ...(source.scope === "campus" ? [where("collegeId", "==", source.collegeId)] : []),
    where("kind", "==", kind),
    orderBy("createdAt", "desc"),
  );
}

export function createFeedQuery(firestore: Firestore, source: FeedSource) {
  return createListQuery(
    { key: `feed/${getFeedKey(source)}` },
    query(queryPosts(firestore, source, "vibe"), limit(FEED_PAGE_SIZE)),
    postSchema,
  );
}

/** Includes the whole millisecond `maxCreatedAt`, because server time is finer than that. */
export function createFeedPageQuery(
  firestore: Firestore,
  source: FeedSource,
  maxCreatedAt: number,
) {
  const upperBound = where("createdAt", "<", Timestamp.fromMillis(maxCreatedAt + 1));
  return createListQuery(
    { key: `feed/${getFeedKey(source)}/${maxCreatedAt}`, cacheKey: null },
    query(queryPosts(firestore, source, "vibe"), upperBound, limit(FEED_PAGE_SIZE + 1)),
    postSchema,
  );
}

/** Stories are never stored on the device, so none outlasts its 24 hours there. */
export function createStoriesQuery(firestore: Firestore, source: FeedSource) {
  return createRollingQuery((now) =>
    createListQuery(
      { key: `stories/${getFeedKey(source)}`, cacheKey: null },
      query(
        queryPosts(firestore, source, "story"),
        where("createdAt", ">", Timestamp.fromMillis(now - STORY_LIFETIME_MS)),
        limit(MAX_STORY_COUNT),
      ),
      postSchema,
    ),
  );
}
