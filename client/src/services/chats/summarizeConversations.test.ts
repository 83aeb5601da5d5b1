import type { Conversation } from "@quadmate/common/chats/conversation";
import {
  buildConversation,
  buildMessage,
  buildOutgoingItem,
} from "../../../../dev/fixtures/buildChats";
import { summarizeConversations, type SummaryContext } from "./summarizeConversations";

const DIRECT_CHAT = buildConversation({ lastMessage: buildMessage({ createdAt: 1000 }) });
const GROUP = buildConversation({
  id: "group",
  type: "group",
  lastMessage: buildMessage({ createdAt: 2000 }),
});
const SENT_PREVIEW = buildMessage({ id: "sent", senderId: "user-1" });

function summarize(conversations: Conversation[], overrides: Partial<SummaryContext> = {}) {
  return summarizeConversations(conversations, {
    userId: "user-1",
    hiddenUserIds: new Set(),
    statesById: new Map(),
    outboxItems: [],
    sentPreviews: {},
    ...overrides,
  });
}

it.each([
  [999, true],
  [1000, false],
])("with lastReadAt %d reports isUnread %s", (lastReadAt, isUnread) => {
  const statesById = new Map([[DIRECT_CHAT.id, { id: DIRECT_CHAT.id, lastReadAt, muted: false }]]);

  expect(summarize([DIRECT_CHAT], { statesById })).toMatchObject([{ isUnread }]);
});

it("does not count the user's own message as unread", () => {
  expect(summarize([buildConversation({ lastMessage: SENT_PREVIEW })])).toMatchObject([
    { isUnread: false },
  ]);
});

it("stays unread when the newest message is deleted", () => {
  const lastMessage = buildMessage({ body: null, removed: true });

  expect(summarize([buildConversation({ lastMessage })])).toMatchObject([{ isUnread: true }]);
});

it("moves a conversation with a queued message to the top", () => {
  const [first] = summarize([GROUP, DIRECT_CHAT], {
    outboxItems: [buildOutgoingItem({ createdAt: 3000 })],
  });

  expect(first).toMatchObject({ conversation: DIRECT_CHAT, status: "queued" });
});

it("previews an acknowledged message until lastMessage changes", () => {
  const sentPreviews = { [DIRECT_CHAT.id]: { preview: SENT_PREVIEW, previousActivityAt: 1000 } };

  expect(summarize([DIRECT_CHAT], { sentPreviews })).toMatchObject([{ preview: SENT_PREVIEW }]);
});

it("previews lastMessage once it is newer than the acknowledged message", () => {
  const sentPreviews = { [DIRECT_CHAT.id]: { preview: SENT_PREVIEW, previousActivityAt: 500 } };

  expect(summarize([DIRECT_CHAT], { sentPreviews })).toMatchObject([
    { preview: DIRECT_CHAT.lastMessage },
  ]);
});

it("drops the DM with a hidden user", () => {
  expect(summarize([DIRECT_CHAT], { hiddenUserIds: new Set(["mira"]) })).toEqual([]);
});

it("shows no trace of a hidden user's message in a group", () => {
  expect(summarize([GROUP], { hiddenUserIds: new Set(["mira"]) })).toMatchObject([
    { preview: null, isUnread: false, sortKey: 0 },
  ]);
});
