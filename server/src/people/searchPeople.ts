import { splitIntoBatches } from "@quadmate/common/collections/splitIntoBatches";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import { listLookupKeys, matchesName } from "@quadmate/common/people/nameSearch";
import { profileSchema, type Profile } from "@quadmate/common/people/profile";
import type { Query } from "firebase-admin/firestore";
import { z } from "zod";
import type { UserContext } from "../api/handlerTypes";
import { conversations } from "../chats/chatDocuments";
import { enforceRateLimit } from "../security/rateLimits";
import { profilesCollection } from "./mirrorProfile";

const SEARCH_RATE_LIMIT = { name: "searchPeople", maxCount: 300, windowMs: HOUR_MS };
const MAX_RESULT_COUNT = 20;
const MAX_CONVERSATION_COUNT = 50;
const MAX_CONTACT_COUNT = 300;
/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** Members of the user's latest direct chats and groups. Lecture members share the college. */
async function listContactIds(userId: string): Promise<string[]> {
  const { docs } = await conversations
    .where("memberIds", "array-contains", userId)
    .where("type", "in", ["dm", "group"])
    .orderBy("lastActivityAt", "desc")
    .limit(MAX_CONVERSATION_COUNT)
    .select("memberIds")
    .get();
  const memberIds = docs.flatMap((conversation) =>
    z.array(z.string()).parse(conversation.get("memberIds")),
  );
  return [...new Set(memberIds)].filter((id) => id !== userId);
}

function createContactScopes(contactIds: string[]): Query[] {
  return splitIntoBatches(contactIds, MAX_FILTER_VALUE_COUNT).map((ids) =>
    profilesCollection.where("id", "in", ids),
  );
}

async function findMatches(scope: Query, query: string): Promise<Profile[]> {
  const pages = await Promise.all(
    listLookupKeys(query).map((key) =>
      scope.where("searchKeys", "array-contains", key).limit(MAX_RESULT_COUNT).get(),
    ),
  );
  return pages
    .flatMap((page) => page.docs.map((snapshot) => profileSchema.parse(snapshot.data())))
    .filter((profile) => matchesName(profile.displayName, query));
}

/** Returns contacts first, most recent chat first, then the rest of the college by name. */
export async function searchPeople(
  { query }: { query: string },
  { user, now }: UserContext,
): Promise<Profile[]> {
  await enforceRateLimit(SEARCH_RATE_LIMIT, user.id, now);

  // The empty query matches every contact, so it needs no more of them than it returns.
  const contactCount = query.trim() === "" ? MAX_RESULT_COUNT : MAX_CONTACT_COUNT;
  const contactIds = (await listContactIds(user.id)).slice(0, contactCount);
  const scopes = [
    ...createContactScopes(contactIds),
    profilesCollection.where("collegeId", "==", user.collegeId),
  ];
  const matches = (await Promise.all(scopes.map((scope) => findMatches(scope, query)))).flat();

  function getRank({ id }: Profile): number {
    return contactIds.includes(id) ? contactIds.indexOf(id) : contactIds.length;
  }

  return [...new Map(matches.map((profile) => [profile.id, profile])).values()]
    .filter(({ id }) => id !== user.id && !user.hiddenUserIds.includes(id))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || left.displayName.localeCompare(right.displayName),
    )
    .slice(0, MAX_RESULT_COUNT);
}
