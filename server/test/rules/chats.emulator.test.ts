import { randomUUID } from "node:crypto";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { Conversation } from "@quadmate/common/chats/conversation";
import { MAX_MESSAGE_LENGTH } from "@quadmate/common/chats/message";
import { MAX_IMAGE_DIMENSION, MAX_VOICE_NOTE_MS } from "@quadmate/common/media/mediaLimits";
import type { User } from "@quadmate/common/users/user";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from "firebase/firestore";
import { buildConversation, buildMessage } from "../../../dev/fixtures/buildChats";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { describeSyncedRules } from "../describeSyncedRules";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

const PEER_ID = "peer";
const BLOCKED: Partial<User> = { hiddenUserIds: [PEER_ID] };
const WITHOUT_CALLER: Partial<Conversation> = { memberIds: [PEER_ID, "third"] };
const IMAGE = { body: null, mediaUrl: "media/own", w: 1600, h: MAX_IMAGE_DIMENSION };
const VOICE = {
  kind: "voice",
  body: null,
  mediaUrl: "media/own",
  durationMs: MAX_VOICE_NOTE_MS,
  waveform: "0f".repeat(20),
};

type Scenario = [name: string, user: Partial<User>, conversation: Partial<Conversation>];

async function setUpConversation(user: Partial<User> = {}, overrides: Partial<Conversation> = {}) {
  const caller = await rules.createCaller(user);
  const { id, ...conversation } = buildConversation({
    id: randomUUID(),
    memberIds: [caller.id, PEER_ID],
    ...overrides,
  });
  await rules.seedDocument(`conversations/${id}`, conversation);
  const reference = doc(caller.firestore, "conversations", id);
  const messages = collection(reference, "messages");
  const receipts = collection(reference, "readReceipts");

  async function sendMessage(fields: object = {}) {
    await rules.seedMediaRecords(caller.id);
    const { id: messageId, ...message } = buildMessage({ senderId: caller.id });
    return setDoc(doc(messages, messageId), {
      ...message,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
      ...fields,
    });
  }

  function sendReceipt(fields: object = {}) {
    return setDoc(doc(receipts, caller.id), { userId: caller.id, lastReadAt: 1000, ...fields });
  }

  return { caller, reference, messages, receipts, sendMessage, sendReceipt };
}

describeSyncedRules(
  rules,
  "conversationStates",
  { id: "conversation-1", lastReadAt: 1, muted: false },
  [{ lastReadAt: -1 }, { muted: "yes" }],
);

describe("conversations", () => {
  it("allows a member to list their conversations", async () => {
    const { caller, reference } = await setUpConversation();

    await assertSucceeds(
      getDocs(query(reference.parent, where("memberIds", "array-contains", caller.id))),
    );
  });

  it("denies listing another user's conversations", async () => {
    const { reference } = await setUpConversation();

    await assertFails(
      getDocs(query(reference.parent, where("memberIds", "array-contains", PEER_ID))),
    );
  });

  it.each<Scenario>([
    ["a non-member", {}, WITHOUT_CALLER],
    ["a banned member", { status: "banned" }, {}],
  ])("denies a read by %s", async (_name, user, conversation) => {
    await assertFails(getDoc((await setUpConversation(user, conversation)).reference));
  });

  it("denies a write by a member", async () => {
    await assertFails(updateDoc((await setUpConversation()).reference, { name: "Renamed" }));
  });
});

describe("messages", () => {
  it.each<Scenario>([
    ["a member", {}, {}],
    ["a suspended member", SUSPENSION, {}],
    ["a group member who blocked another member", BLOCKED, { type: "group" }],
  ])("allows a read by %s", async (_name, user, conversation) => {
    await assertSucceeds(getDocs((await setUpConversation(user, conversation)).messages));
  });

  it.each<Scenario>([
    ["a non-member", {}, WITHOUT_CALLER],
    ["a banned member", { status: "banned" }, {}],
    ["a member of a blocked DM", BLOCKED, {}],
  ])("denies a read by %s", async (_name, user, conversation) => {
    await assertFails(getDocs((await setUpConversation(user, conversation)).messages));
  });

  it("denies a signed-out read", async () => {
    const { messages } = await setUpConversation();

    await assertFails(getDocs(collection(rules.getSignedOutFirestore(), messages.path)));
  });

  it.each([
    ["the longest text", { body: "क".repeat(MAX_MESSAGE_LENGTH) }],
    ["the longest emoji text", { body: "🎉".repeat(MAX_MESSAGE_LENGTH / 2) }],
    ["a reply", { replyToId: "message-0" }],
    ["a photo with a caption", { ...IMAGE, kind: "photo", body: "Sunset" }],
    ["a view-once photo", { ...IMAGE, kind: "viewonce" }],
    ["an uploaded GIF", { ...IMAGE, kind: "gif" }],
    ["a bundled GIF", { ...IMAGE, kind: "gif", mediaUrl: null, clipId: "hello" }],
    ["the longest voice note", VOICE],
  ])("allows %s", async (_name, fields) => {
    await assertSucceeds((await setUpConversation()).sendMessage(fields));
  });

  it.each([
    ["another senderId", { senderId: PEER_ID }],
    ["an empty text", { body: "" }],
    ["an overlong text", { body: "a".repeat(MAX_MESSAGE_LENGTH + 1) }],
    ["an unknown kind", { kind: "poll" }],
    ["an unknown field", { pinned: true }],
    ["a text with a file", { mediaUrl: "media/own" }],
    ["an absolute mediaUrl", { ...IMAGE, kind: "photo", mediaUrl: "https://example.org/a.jpg" }],
    ["another user's photo", { ...IMAGE, kind: "photo", mediaUrl: "media/foreign" }],
    ["another user's voice note", { ...VOICE, mediaUrl: "media/foreign" }],
    ["a photo without dimensions", { ...IMAGE, kind: "photo", w: null }],
    ["a view-once caption", { ...IMAGE, kind: "viewonce", body: "Look" }],
    ["an overlong voice note", { ...VOICE, durationMs: MAX_VOICE_NOTE_MS + 1 }],
    ["a replyToId that is a path", { replyToId: "a/b" }],
    ["forged reactions", { reactions: [{ userId: PEER_ID, emoji: "👍" }] }],
    ["a forged opening", { openedBy: [PEER_ID] }],
    ["a client timestamp", { createdAt: Timestamp.fromMillis(1000) }],
  ])("denies %s", async (_name, fields) => {
    await assertFails((await setUpConversation()).sendMessage(fields));
  });

  it.each<Scenario>([
    ["a non-member", {}, WITHOUT_CALLER],
    ["a suspended member", SUSPENSION, {}],
    ["a banned member", { status: "banned" }, {}],
    ["a throttled member", { throttledUntil: Number.MAX_SAFE_INTEGER }, {}],
    ["a member of a blocked DM", BLOCKED, {}],
    ["the only member of a DM", { id: "survivor" }, { memberIds: ["survivor"] }],
  ])("denies sending by %s", async (_name, user, conversation) => {
    await assertFails((await setUpConversation(user, conversation)).sendMessage());
  });

  it("denies the sender overwriting a message", async () => {
    const { sendMessage } = await setUpConversation();
    await sendMessage();

    await assertFails(sendMessage());
  });

  it("denies the sender deleting the document", async () => {
    const { sendMessage, messages } = await setUpConversation();
    await sendMessage();

    await assertFails(deleteDoc(doc(messages, "message-1")));
  });
});

describe("readReceipts", () => {
  const DENIED_SCENARIOS: Scenario[] = [
    ["a member with receipts off", { readReceipts: false }, {}],
    ["a non-member", {}, WITHOUT_CALLER],
    ["a member of a blocked DM", BLOCKED, {}],
  ];

  it("allows a member to write their receipt", async () => {
    await assertSucceeds((await setUpConversation()).sendReceipt());
  });

  it("allows a member to read receipts", async () => {
    await assertSucceeds(getDocs((await setUpConversation()).receipts));
  });

  it.each(DENIED_SCENARIOS)("denies a read by %s", async (_name, user, conversation) => {
    await assertFails(getDocs((await setUpConversation(user, conversation)).receipts));
  });

  it.each(DENIED_SCENARIOS)("denies a write by %s", async (_name, user, conversation) => {
    await assertFails((await setUpConversation(user, conversation)).sendReceipt());
  });

  it("denies writing another member's receipt", async () => {
    const { receipts } = await setUpConversation();

    await assertFails(setDoc(doc(receipts, PEER_ID), { userId: PEER_ID, lastReadAt: 1000 }));
  });

  it("denies a lastReadAt in the future", async () => {
    await assertFails(
      (await setUpConversation()).sendReceipt({ lastReadAt: Number.MAX_SAFE_INTEGER }),
    );
  });

  it("denies moving lastReadAt back", async () => {
    const { sendReceipt } = await setUpConversation();
    await sendReceipt();

    await assertFails(sendReceipt({ lastReadAt: 999 }));
  });
});
