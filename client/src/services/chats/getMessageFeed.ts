import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";
import { createMessageSource } from "./createMessageSource";
import { MessageFeed } from "./MessageFeed";

const getFeedsById = createSessionResource(() => new Map<string, MessageFeed>());

export function getMessageFeed(session: Session, conversationId: string): MessageFeed {
  const feedsById = getFeedsById(session);
  const feed =
    feedsById.get(conversationId) ??
    new MessageFeed(
      createMessageSource(session.backend.firestore, conversationId),
      session.storage,
      `cache/messages/${conversationId}`,
    );
  feedsById.set(conversationId, feed);
  return feed;
}
