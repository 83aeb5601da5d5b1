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

function buildSummaries(conversations: Conversation[], overrides: Partial<SummaryContext> = {}) {
  return summarizeConversations(conversations, {
    userId: "user-1",
    hiddenUserIds: new Set(),
    statesById: new Map(),
    outboxItems: [],
    deletedMessageIds: [],
    sentPreviews: {},
    recentMessages: {},
    ...overrides,
  });
}

it.each([
  [999, true],
  [1000, false],
])("with lastReadAt %d reports isUnread %s", (lastReadAt, isUnread) => {
  const statesById = new Map([[DIRECT_CHAT.id, { id: DIRECT_CHAT.id, lastReadAt, muted: false }]]);

  expect(buildSummaries([DIRECT_CHAT], { statesById })).toMatchObject([{ isUnread }]);
});

it("does not count the user's own message as unread", () => {
  expect(buildSummaries([buildConversation({ lastMessage: SENT_PREVIEW })])).toMatchObject([
    { isUnread: false },
  ]);
});

it("stays unread when the newest message is deleted", () => {
  const lastMessage = buildMessage({ body: null, removed: true });

  expect(buildSummaries([buildConversation({ lastMessage })])).toMatchObject([{ isUnread: true }]);
});

it("moves a conversation with a queued message to the top", () => {
  const [firstSummary] = buildSummaries([GROUP, DIRECT_CHAT], {
    outboxItems: [buildOutgoingItem({ createdAt: 3000 })],
  });

  expect(firstSummary).toMatchObject({ conversation: DIRECT_CHAT, status: "queued" });
});

it("previews an acknowledged message until lastMessage changes", () => {
  const sentPreviews = { [DIRECT_CHAT.id]: { preview: SENT_PREVIEW, previousActivityAt: 1000 } };

  expect(buildSummaries([DIRECT_CHAT], { sentPreviews })).toMatchObject([
    { preview: SENT_PREVIEW },
  ]);
});

it("previews lastMessage once it is newer than the acknowledged message", () => {
  const sentPreviews = { [DIRECT_CHAT.id]: { preview: SENT_PREVIEW, previousActivityAt: 500 } };

  expect(buildSummaries([DIRECT_CHAT], { sentPreviews })).toMatchObject([
    { preview: DIRECT_CHAT.lastMessage },
  ]);
});

it("previews a message as removed while its deletion is queued", () => {
  const summaries = buildSummaries([buildConversation({ lastMessage: SENT_PREVIEW })], {
    deletedMessageIds: [SENT_PREVIEW.id],
  });

  expect(summaries).toMatchObject([{ preview: { removed: true } }]);
});

it("drops the DM with a hidden user", () => {
  expect(buildSummaries([DIRECT_CHAT], { hiddenUserIds: new Set(["mira"]) })).toEqual([]);
});

describe("a group whose lastMessage is from a hidden user", () => {
  const hiddenUserIds = new Set(["mira"]);

  it("is summarised by the newest visible message", () => {
    const recentMessages = {
      [GROUP.id]: [
        buildMessage({ id: "older", senderId: "jon", createdAt: 1000 }),
        buildMessage({ id: "newer", senderId: "jon", createdAt: 1500 }),
        buildMessage({ id: "hidden", senderId: "mira", createdAt: 2000 }),
      ],
    };

    expect(buildSummaries([GROUP], { hiddenUserIds, recentMessages })).toMatchObject([
      { preview: { id: "newer" }, isUnread: true, sortKey: 1500 },
    ]);
  });

  it("has no preview until its messages are loaded", () => {
    expect(buildSummaries([GROUP], { hiddenUserIds })).toMatchObject([
      { preview: null, isUnread: false, sortKey: 0 },
    ]);
  });
});
