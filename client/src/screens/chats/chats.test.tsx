import type { Conversation } from "@quadmate/common/chats/conversation";
import { MAX_MESSAGE_LENGTH, type Message } from "@quadmate/common/chats/message";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { MESSAGE_NOTIFICATION_SETTINGS } from "@quadmate/common/notifications/notificationSettings";
import { toProfile } from "@quadmate/common/people/profile";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { FakePushService } from "../../../../dev/fakes/FakePushService";
import { buildConversation, buildMessage } from "../../../../dev/fixtures/buildChats";
import { buildSubject, buildTerm } from "../../../../dev/fixtures/buildRecords";
import { buildUser } from "../../../../dev/fixtures/buildUser";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import { getChatStore } from "../../services/chats/chatStore";
import { createWindow } from "../../services/chats/messageWindow";
import { LectureChatButton } from "./LectureChatButton";

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const IMAGE = { mediaUrl: "media/photo", w: 400, h: 300 };
const DIRECT_CHAT = buildConversation({
  id: "direct",
  lastMessage: buildMessage({ body: "Lunch?" }),
});
const GROUP = buildConversation({
  id: "group",
  type: "group",
  name: "Flat 4B",
  ownerId: "user-1",
  memberIds: ["user-1", "mira", "jon"],
  lastMessage: buildMessage({ senderId: "jon", body: "Out of milk" }),
});
const PROFILES = [
  buildUser({ id: "mira", displayName: "Mira Kapoor" }),
  buildUser({ id: "jon", displayName: "Jon Okafor" }),
].map((user) => ({ profile: toProfile(user), fetchedAt: Date.now() }));

function renderChats(options: RenderOptions = {}) {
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

async function renderConversation(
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

describe("the list", () => {
  it("counts unread conversations on the tab, except muted ones", async () => {
    await renderChats({
      records: { conversationStates: { save: [{ id: GROUP.id, lastReadAt: 0, muted: true }] } },
    });

    expect(await screen.findByLabelText("Chats, 1 unread")).toBeOnTheScreen();
  });

  it("filters by type", async () => {
    await renderChats();
    await screen.findByText("Mira Kapoor");

    fireEvent.press(screen.getByLabelText("Groups"));

    expect(screen.getByText("Out of milk")).toBeOnTheScreen();
    expect(screen.queryByText("Lunch?")).toBeNull();
  });
});

describe("a conversation", () => {
  it.each<[Partial<Message>, RegExp]>([
    [{ kind: "photo", ...IMAGE }, /Photo from Mira Kapoor/],
    [
      { kind: "voice", mediaUrl: "media/voice", durationMs: 14_000, waveform: "7".repeat(40) },
      /Play voice note/,
    ],
    [{ kind: "gif", clipId: "hello", w: 480, h: 480 }, /GIF: Hi!/],
  ])("shows %j", async (content, name) => {
    await renderConversation(DIRECT_CHAT, [content]);

    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  });

  it("warns before a view-once photo opens", async () => {
    await renderConversation(DIRECT_CHAT, [{ kind: "viewonce", ...IMAGE }]);

    fireEvent.press(screen.getByText("View-once photo"));

    expect(await screen.findByText("You can see this once")).toBeOnTheScreen();
  });

  it("shows a sent text as queued before any I/O", async () => {
    await renderConversation(DIRECT_CHAT, [{}]);

    fireEvent.changeText(screen.getByLabelText("Message"), "My treat");
    fireEvent.press(screen.getByLabelText("Send"));

    expect(screen.getByText("My treat")).toBeOnTheScreen();
    expect(screen.getByLabelText("Queued")).toBeOnTheScreen();
    // The record button has returned and is reading the microphone permission.
    await act(() => Promise.resolve());
  });

  it("refuses to send an overlong text", async () => {
    await renderConversation(DIRECT_CHAT, [{}]);

    fireEvent.changeText(screen.getByLabelText("Message"), "a".repeat(MAX_MESSAGE_LENGTH + 2));

    expect(screen.getByText("That’s 2 characters too long.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Send")).toBeDisabled();
  });

  it("shows a reaction before it is sent", async () => {
    await renderConversation(DIRECT_CHAT, [{}]);

    fireEvent(screen.getByText("Hello"), "longPress");
    fireEvent.press(await screen.findByLabelText("React with 🔥"));

    expect(screen.getByLabelText("Reactions: 🔥 1")).toBeOnTheScreen();
  });

  it("replaces the composer for a suspended user", async () => {
    await renderConversation(DIRECT_CHAT, [{}], {
      status: "suspended",
      suspendedUntil: Date.now() + DAY_MS,
    });

    expect(screen.getByText(/Suspended until/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });
});

describe("a block", () => {
  const BLOCKER = { hiddenUserIds: ["mira"] };

  it("hides cached messages and their quotes", async () => {
    await renderConversation(
      GROUP,
      [{ body: "Insult" }, { senderId: "jon", replyToId: "message-0" }],
      BLOCKER,
    );

    expect(screen.queryByText("Insult")).toBeNull();
  });

  it("hides reactions", async () => {
    await renderConversation(
      GROUP,
      [{ senderId: "jon", reactions: [{ userId: "mira", emoji: "👎" }] }],
      BLOCKER,
    );

    expect(screen.queryByLabelText(/Reactions/)).toBeNull();
  });

  it("hides the member", async () => {
    await renderChats({
      route: { name: "ConversationInfo", params: { conversationId: GROUP.id } },
      user: BLOCKER,
    });
    await screen.findByText("Jon Okafor");

    expect(screen.queryByText(/Mira Kapoor|Blocked user/)).toBeNull();
  });

  it("lets a group's owner remove the hidden member", async () => {
    const { backend } = await renderChats({
      route: { name: "ConversationInfo", params: { conversationId: GROUP.id } },
      user: BLOCKER,
    });
    const callApi = jest.spyOn(backend, "callApi").mockResolvedValue(undefined);

    await pressControl("button", "Remove blocked members");
    await pressControl("button", "Remove from group");

    expect(callApi.mock.calls).toEqual([
      ["removeGroupChatMember", { conversationId: GROUP.id, userId: "mira" }],
    ]);
  });

  it("closes the DM", async () => {
    await renderChats({
      route: { name: "Conversation", params: { conversationId: DIRECT_CHAT.id } },
      user: BLOCKER,
    });

    expect(await screen.findByText("This chat isn’t available")).toBeOnTheScreen();
  });
});

describe("a push message", () => {
  async function receivePush(options: RenderOptions = {}) {
    const pushService = new FakePushService();
    await renderChats({ services: { pushService }, ...options });
    await screen.findAllByText(/Flat 4B|Mira Kapoor/);
    const target = { type: "conversation", conversationId: DIRECT_CHAT.id } as const;
    await act(async () =>
      pushService.emitMessage({ title: "Mira Kapoor", body: "Where are you?", target }),
    );
  }

  it("shows a banner that opens the conversation", async () => {
    await receivePush();

    fireEvent.press(screen.getByText("Where are you?"));

    expect(await screen.findByLabelText("Chat options")).toBeOnTheScreen();
  });

  it.each<[string, RenderOptions]>([
    [
      "muted",
      {
        records: {
          conversationStates: { save: [{ id: DIRECT_CHAT.id, lastReadAt: 0, muted: true }] },
        },
      },
    ],
    [
      "switched off",
      {
        records: {
          settings: { save: [{ id: MESSAGE_NOTIFICATION_SETTINGS.dm.id, value: false }] },
        },
      },
    ],
    ["blocked", { user: { hiddenUserIds: ["mira"] } }],
    ["open", { route: { name: "Conversation", params: { conversationId: DIRECT_CHAT.id } } }],
  ])("shows no banner for a conversation that is %s", async (_name, options) => {
    await receivePush(options);

    expect(screen.queryByText("Where are you?")).toBeNull();
  });
});

describe("a conversation that appears in the list", () => {
  async function receiveConversation(type: Conversation["type"]) {
    const store = getChatStore(await renderChats({ route: { name: "Tabs" } }));
    const conversation = buildConversation({
      type,
      lastMessage: buildMessage({ body: "Quiz today" }),
    });
    await act(async () => {
      store.setState({ conversations: [], isFromCache: false });
      store.setState({ conversations: [conversation] });
    });
  }

  it("shows a banner for a new DM", async () => {
    await receiveConversation("dm");

    expect(screen.getByText("Quiz today")).toBeOnTheScreen();
  });

  it("shows no banner for a lecture that the user has just joined", async () => {
    await receiveConversation("lecture");

    expect(screen.queryByText(/Quiz today/)).toBeNull();
  });
});

it.each([
  ["NewChat", "New group"],
  ["NewGroupChat", "Continue"],
  ["AddChatMembers", "Add people"],
  ["ConversationInfo", "Rename group"],
] as const)("renders %s", async (name, expectedText) => {
  await renderChats({ route: { name, params: { conversationId: GROUP.id } } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("explains how to join the lecture chat of a subject without a code", async () => {
  await renderApp({
    element: <LectureChatButton subject={buildSubject()} />,
    records: { terms: { save: [buildTerm({ endDate: "2999-01-01" })] } },
  });

  fireEvent.press(screen.getByText("Lecture chat"));

  expect(await screen.findByText("Add the course code to join")).toBeOnTheScreen();
});

it("asks before a conversation with an unsent voice note is left", async () => {
  await renderConversation(DIRECT_CHAT, [{ body: "Lunch?" }]);
  await pressControl("button", "Record a voice note");

  await pressControl("button", "Back");

  expect(await screen.findByText("Discard this voice note?")).toBeOnTheScreen();
});
