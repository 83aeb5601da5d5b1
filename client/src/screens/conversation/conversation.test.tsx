import { MAX_MESSAGE_LENGTH, type Message } from "@quadmate/common/chats/message";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { FakePushService } from "../../../../dev/fakes/FakePushService";
import { buildOutgoingItem } from "../../../../dev/fixtures/buildChats";
import { pressControl } from "../../../test/pressControl";
import {
  BLOCKER,
  DIRECT_CHAT,
  GROUP,
  renderChats,
  renderConversation,
} from "../../../test/renderChats";
import { deliverMessage } from "../../services/chats/deliverMessage";
import { outgoingMessageSchema } from "../../services/chats/outgoingMessage";
import { sendFileMessage, sendMessage } from "../../services/chats/sendMessages";
import * as messageWriter from "../../services/chats/writeMessage";

const IMAGE_FIELDS = { mediaUrl: "media/photo", w: 400, h: 300 };
const PICKED_PHOTO = {
  uri: "file:///photo.jpg",
  mimeType: "image/jpeg",
  width: 4,
  height: 3,
} as const;
const DIRECT_CHAT_ROUTE = {
  name: "Conversation",
  params: { conversationId: DIRECT_CHAT.id },
} as const;

it.each<[Partial<Message>, RegExp]>([
  [{ kind: "photo", ...IMAGE_FIELDS }, /Photo from Mira Kapoor/],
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
  await renderConversation(DIRECT_CHAT, [{ kind: "viewonce", ...IMAGE_FIELDS }]);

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

it("replaces a lone surrogate, which Firestore cannot store", async () => {
  await renderConversation(DIRECT_CHAT, [{}]);

  fireEvent.changeText(screen.getByLabelText("Message"), "Party \ud83c");
  await pressControl("button", "Send");

  expect(screen.getByText("Party \ufffd")).toBeOnTheScreen();
});

describe("a picked photo", () => {
  async function pickPhoto() {
    const { services } = await renderConversation(DIRECT_CHAT, [{}]);
    jest.spyOn(services, "pickPhoto").mockResolvedValue(PICKED_PHOTO);
    await pressControl("button", "Attach");
    await pressControl("button", "Photo library");
    return services;
  }

  it("is not sent with a caption above MAX_MESSAGE_LENGTH UTF-16 code units", async () => {
    await pickPhoto();

    fireEvent.changeText(screen.getByLabelText("Caption"), "🎉".repeat(MAX_MESSAGE_LENGTH / 2 + 1));
    await pressControl("button", "Send photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/4,?000/);
  });

  it("is deleted when its sheet is dismissed", async () => {
    const { mediaFileSystem } = await pickPhoto();
    const discardFile = jest.spyOn(mediaFileSystem, "discardTemporaryFile").mockClear();

    fireEvent(screen.getByLabelText("Caption"), "accessibilityEscape");

    expect(discardFile).toHaveBeenCalledWith(PICKED_PHOTO.uri);
  });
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

it("asks before a conversation with an unsent voice note is left", async () => {
  await renderConversation(DIRECT_CHAT, [{ body: "Lunch?" }]);
  await pressControl("button", "Record a voice note");

  await pressControl("button", "Back");

  expect(await screen.findByText("Discard this voice note?")).toBeOnTheScreen();
});

describe("a text that is sent while a photo is being copied", () => {
  async function sendPhotoAndText(copyFile: () => Promise<string>) {
    const session = await renderConversation(DIRECT_CHAT, [{}]);
    jest.spyOn(session.services.mediaFileSystem, "saveFile").mockImplementationOnce(copyFile);

    await act(async () => {
      const photoEnqueue = sendFileMessage(
        session,
        DIRECT_CHAT.id,
        { kind: "photo" },
        PICKED_PHOTO,
      );
      sendMessage(session, DIRECT_CHAT.id, { kind: "text", body: "Look" });
      await Promise.allSettled([photoEnqueue]);
    });
    return session.outbox.state
      .getState()
      .items.filter(({ queueId }) => queueId === DIRECT_CHAT.id)
      .map(({ payload }) => outgoingMessageSchema.parse(payload).content.kind);
  }

  it("is queued after the photo", async () => {
    const queuedKinds = await sendPhotoAndText(() => Promise.resolve("file:///copy.jpg"));

    expect(queuedKinds).toEqual(["photo", "text"]);
  });

  it("is queued if the copy fails", async () => {
    const queuedKinds = await sendPhotoAndText(() => Promise.reject(new Error("storage is full")));

    expect(queuedKinds).toEqual(["text"]);
  });
});

it("does not show a resent message as the newest", async () => {
  const session = await renderConversation(DIRECT_CHAT, [{}]);
  jest.spyOn(messageWriter, "writeMessage").mockResolvedValueOnce({ isResend: true });

  await act(() => deliverMessage(buildOutgoingItem(), session));

  expect(screen.queryByText("On my way")).toBeNull();
});

describe("a block", () => {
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

  it("closes the DM", async () => {
    await renderChats({ route: DIRECT_CHAT_ROUTE, user: BLOCKER });

    expect(await screen.findByText("This chat isn’t available")).toBeOnTheScreen();
  });
});

describe("opening another conversation from its banner", () => {
  async function setUpGroupPush() {
    const pushService = new FakePushService();
    await renderChats({ route: DIRECT_CHAT_ROUTE, services: { pushService } });
    const target = { type: "conversation", conversationId: GROUP.id } as const;
    return (body: string) =>
      act(async () => pushService.emitMessage({ title: "Flat 4B", body, target }));
  }

  it("keeps an unsent voice note", async () => {
    const receivePush = await setUpGroupPush();
    await pressControl("button", "Record a voice note");
    await receivePush("Rent is due");

    await pressControl("button", /Rent is due/);
    await pressControl("button", "Back");

    expect(await screen.findByLabelText("Send voice note")).toBeOnTheScreen();
  });

  it("suppresses the further banners of that conversation", async () => {
    const receivePush = await setUpGroupPush();
    await receivePush("Rent is due");
    await pressControl("button", /Rent is due/);

    await receivePush("By Friday");

    expect(screen.queryByText("By Friday")).toBeNull();
  });
});
