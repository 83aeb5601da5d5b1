import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { WriteBatch } from "firebase-admin/firestore";
import { buildMessage } from "../../../dev/fixtures/buildChats";
import {
  createTestConversation,
  createTestMessage,
  createTestPhoto,
  writeTestMessages,
} from "../../../dev/fixtures/chatFixtures";
import { createDirectChatClients, sendTestText } from "../../test/chatClients";
import { uploadMedia } from "../../test/mediaClients";
import { createSignedInClient } from "../../test/testClients";
import { waitUntil } from "../../test/waitUntil";
import { findMediaFile } from "../media/mediaFiles";
import { findUser, getUserReference } from "../users/userDocuments";
import { conversations, findConversation, findMessage } from "./chatDocuments";
import { MESSAGE_LIMIT, processNewMessage } from "./processNewMessage";

async function setUpSentText() {
  const chat = await createDirectChatClients();
  const key = await sendTestText(chat.sender, chat.conversationId);
  const resendText = () => sendTestText(chat.sender, chat.conversationId, "Hello", key.messageId);
  return { ...chat, key, resendText };
}

describe("handleMessageCreated", () => {
  it("copies the message to lastMessage", async () => {
    const { conversationId, sender } = await setUpSentText();

    await waitUntil(async () => {
      expect(await findConversation(conversationId)).toMatchObject({
        lastMessage: { senderId: sender.id, body: "Hello" },
      });
    });
  });

  it("adds at most two writes to a photo sent to 100 members", async () => {
    const sender = await createSignedInClient();
    const memberIds = [sender.id, ...Array.from({ length: 99 }, (_, index) => `member-${index}`)];
    const { id: conversationId } = await createTestConversation({ type: "group", memberIds });
    const message = await createTestMessage(conversationId, { senderId: sender.id });
    await conversations.doc(conversationId).update({ lastMessage: null });
    const mediaUrl = await uploadMedia(sender, { kind: "conversation", conversationId });
    // Every write of the Admin SDK, in a transaction or not, goes through a WriteBatch.
    const writeSpies = (["create", "set", "update", "delete"] as const).map((method) =>
      jest.spyOn(WriteBatch.prototype, method),
    );

    await processNewMessage(conversationId, { ...message, kind: "photo", mediaUrl }, Date.now());

    const writeCount = writeSpies.reduce((total, spy) => total + spy.mock.calls.length, 0);
    // The emulator's own trigger may already have written the preview.
    expect([1, 2]).toContain(writeCount);
  });

  it("writes nothing when the trigger of an older message runs last", async () => {
    const { conversationId, sender } = await createDirectChatClients();
    const olderMessage = await createTestMessage(conversationId, {
      senderId: sender.id,
      createdAt: 1000,
    });
    await createTestMessage(conversationId, { senderId: sender.id, createdAt: 2000 });
    const { updateTime } = await conversations.doc(conversationId).get();

    await processNewMessage(conversationId, olderMessage, Date.now());

    expect((await conversations.doc(conversationId).get()).updateTime).toEqual(updateTime);
  });
});

describe("setReaction", () => {
  it("keeps one reaction for each user", async () => {
    const { recipient, key } = await setUpSentText();

    await recipient.callApi("setReaction", { ...key, emoji: "👍" });
    await recipient.callApi("setReaction", { ...key, emoji: "🔥" });

    expect((await findMessage(key))?.reactions).toEqual([{ userId: recipient.id, emoji: "🔥" }]);
  });

  it("removes the reaction for a null emoji", async () => {
    const { recipient, key } = await setUpSentText();
    await recipient.callApi("setReaction", { ...key, emoji: "👍" });

    await recipient.callApi("setReaction", { ...key, emoji: null });

    expect(await findMessage(key)).toMatchObject({ reactions: [], reactorIds: [] });
  });

  it("is not undone by a resend", async () => {
    const { recipient, key, resendText } = await setUpSentText();
    await recipient.callApi("setReaction", { ...key, emoji: "👍" });

    await resendText();

    expect((await findMessage(key))?.reactorIds).toEqual([recipient.id]);
  });

  it("refuses a non-member", async () => {
    const { key } = await setUpSentText();
    const stranger = await createSignedInClient();

    await expect(stranger.callApi("setReaction", { ...key, emoji: "👍" })).rejects.toMatchObject({
      reason: "notChatMember",
    });
  });

  it("refuses a blocked user", async () => {
    const { sender, recipient, key } = await setUpSentText();
    await getUserReference(recipient.id).update({ hiddenUserIds: [sender.id] });

    await expect(recipient.callApi("setReaction", { ...key, emoji: "👍" })).rejects.toMatchObject({
      reason: "notChatMember",
    });
  });
});

describe("deleteMessage", () => {
  it("clears the text from lastMessage", async () => {
    const { sender, key } = await setUpSentText();

    await sender.callApi("deleteMessage", key);

    expect(await findConversation(key.conversationId)).toMatchObject({
      lastMessage: { removed: true, body: null },
    });
  });

  it("is not undone by a resend", async () => {
    const { sender, key, resendText } = await setUpSentText();
    await sender.callApi("deleteMessage", key);

    await resendText();

    expect(await findMessage(key)).toMatchObject({ removed: true, body: null });
  });

  it("deletes the message's file", async () => {
    const { sender, conversationId } = await createDirectChatClients();
    const photo = await createTestPhoto(conversationId, sender.id, "photo");
    const { id: messageId } = await createTestMessage(conversationId, photo);

    await sender.callApi("deleteMessage", { conversationId, messageId });

    expect(await findMediaFile(getMediaId(photo.mediaUrl))).toBeNull();
  });

  it("accepts a message that was never stored", async () => {
    const { sender, conversationId } = await createDirectChatClients();

    await expect(
      sender.callApi("deleteMessage", { conversationId, messageId: "cancelled" }),
    ).resolves.toBeNull();
  });

  it("refuses another user's message", async () => {
    const { recipient, key } = await setUpSentText();

    await expect(recipient.callApi("deleteMessage", key)).rejects.toMatchObject({
      reason: "forbidden",
    });
  });
});

describe("flood throttling", () => {
  it("leaves a sender below the limit alone", async () => {
    const { sender, conversationId } = await setUpSentText();

    await processNewMessage(conversationId, buildMessage({ senderId: sender.id }), Date.now());

    expect((await findUser(sender.id))?.throttledUntil).toBe(0);
  });

  it("makes the rules deny a sender at the limit", async () => {
    const { sender, conversationId } = await createDirectChatClients();
    const message = buildMessage({ senderId: sender.id, createdAt: Date.now() });
    const messages = Array.from({ length: MESSAGE_LIMIT.maxCount }, (_, index) => ({
      ...message,
      id: `message-${index}`,
    }));
    await writeTestMessages(conversationId, messages);

    await processNewMessage(conversationId, message, Date.now());

    await expect(sendTestText(sender, conversationId)).rejects.toMatchObject({
      reason: "forbidden",
    });
  });
});
