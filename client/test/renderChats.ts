import type { Conversation } from "@quadmate/common/chats/conversation";
import type { Message } from "@quadmate/common/chats/message";
import { toProfile } from "@quadmate/common/people/profile";
import { screen } from "@testing-library/react-native";
import { buildConversation, buildMessage } from "../../dev/fixtures/buildChats";
import { buildUser } from "../../dev/fixtures/buildUser";
import { createWindow } from "../src/services/chats/messageWindow";
import { renderApp, type RenderOptions } from "./renderApp";

export const DIRECT_CHAT = buildConversation({
  lastMessage: buildMessage({ body: "Lunch?" }),
});
export const GROUP = buildConversation({
  id: "group",
  type: "group",
  name: "Flat 4B",
  ownerId: "user-1",
  memberIds: ["user-1", "mira", "jon"],
  lastMessage: buildMessage({ senderId: "jon", body: "Out of milk" }),
});
export const BLOCKER = { hiddenUserIds: ["mira"] };

const PROFILES = [
  buildUser({ id: "mira", displayName: "Mira Kapoor" }),
  buildUser({ id: "jon", displayName: "Jon Okafor" }),
].map((user) => ({ profile: toProfile(user), fetchedAt: Date.now() }));

/** Renders the Chats tab, or `options.route`, with `DIRECT_CHAT` and `GROUP` in the cache. */
export function renderChats(options: RenderOptions = {}) {
  return renderApp({
    route: { name: "Tabs", params: { screen: "Chats" } },
    ...options,
    cachedQueries: {
      conversations: [DIRECT_CHAT, GROUP],
      profiles: PROFILES,
      ...options.cachedQueries,
    },
  });
}

export async function renderConversation(
  { id }: Conversation,
  contents: Partial<Message>[],
  user?: RenderOptions["user"],
) {
  const messages = contents.map((content, index) =>
    buildMessage({ id: `message-${index}`, createdAt: Date.now() + index, ...content }),
  );
  const session = await renderChats({
    route: { name: "Conversation", params: { conversationId: id } },
    cachedQueries: { [`messages/${id}`]: createWindow(messages) },
    user,
  });
  await screen.findAllByTestId("message-bubble");
  return session;
}
