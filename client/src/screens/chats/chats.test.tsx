import type { Conversation } from "@quadmate/common/chats/conversation";
import { MESSAGE_NOTIFICATION_SETTINGS } from "@quadmate/common/notifications/notificationSettings";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { FakePushService } from "../../../../dev/fakes/FakePushService";
import { buildConversation, buildMessage } from "../../../../dev/fixtures/buildChats";
import { buildSubject, buildTerm } from "../../../../dev/fixtures/buildRecords";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import {
  BLOCKER,
  DIRECT_CHAT,
  GROUP,
  renderChats,
  type RenderOptions,
} from "../../../test/renderChats";
import { getChatStore } from "../../services/chats/chatStore";
import { createWindow } from "../../services/chats/messageWindow";
import { LectureChatButton } from "./LectureChatButton";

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

describe("a block", () => {
  it("previews a group by its newest visible message", async () => {
    const messages = [
      buildMessage({ id: "visible", body: "Rent is due", createdAt: 500 }),
      buildMessage({ id: "hidden", senderId: "jon", body: "Out of milk" }),
    ];

    await renderChats({
      user: { hiddenUserIds: ["jon"] },
      cachedQueries: { [`messages/${GROUP.id}`]: createWindow(messages) },
    });

    expect(await screen.findByText("Rent is due")).toBeOnTheScreen();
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
  const NEW_MESSAGE = buildMessage({ body: "Quiz today", createdAt: GROUP.lastActivityAt + 1 });

  async function setUpList() {
    const store = getChatStore(await renderChats({ route: { name: "Tabs" } }));
    await act(async () => store.setState({ conversations: [GROUP], isFromCache: false }));
    const addConversation = (overrides: Partial<Conversation> = {}) =>
      store.setState({
        conversations: [GROUP, buildConversation({ lastMessage: NEW_MESSAGE, ...overrides })],
      });
    return { store, addConversation };
  }

  it("shows a banner for a new DM", async () => {
    const { addConversation } = await setUpList();

    await act(async () => addConversation());

    expect(screen.getByText("Quiz today")).toBeOnTheScreen();
  });

  it.each<[string, Partial<Conversation>]>([
    ["a lecture that the user has just joined", { type: "lecture" }],
    ["a DM on the next page", { lastMessage: { ...NEW_MESSAGE, createdAt: 1 } }],
  ])("shows no banner for %s", async (_name, overrides) => {
    const { addConversation } = await setUpList();

    await act(async () => addConversation(overrides));

    expect(screen.queryByText(/Quiz today/)).toBeNull();
  });

  it("shows no banner if it is opened while the sender's profile loads", async () => {
    const { store, addConversation } = await setUpList();

    await act(async () => {
      addConversation({ id: "opened" });
      store.setState({ openConversationId: "opened" });
    });

    expect(screen.queryByText("Quiz today")).toBeNull();
  });
});

it("explains how to join the lecture chat of a subject without a code", async () => {
  await renderApp({
    element: <LectureChatButton subject={buildSubject()} />,
    records: { terms: { save: [buildTerm({ endDate: "2999-01-01" })] } },
  });

  fireEvent.press(screen.getByText("Lecture chat"));

  expect(await screen.findByText("Add the course code to join")).toBeOnTheScreen();
});
