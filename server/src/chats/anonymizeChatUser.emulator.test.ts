import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { buildMessage } from "../../../dev/fixtures/buildChats";
import {
  createTestConversation,
  createTestMessage,
  createTestPhoto,
  writeTestMessages,
} from "../../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { findMediaFile } from "../media/mediaFiles";
import { anonymizeChatUser } from "./anonymizeChatUser";
import { conversations, findMessage } from "./chatDocuments";
import { removeMember } from "./removeMember";

const OTHER_REACTION = { userId: "classmate", emoji: "👍" };

/** Creates a group that refers to the user in every possible way. */
async function setUpGroup() {
  const { id: userId } = await createTestAccount();
  const { id: conversationId } = await createTestConversation({
    type: "group",
    ownerId: userId,
    memberIds: [userId, "classmate"],
  });
  await conversations
    .doc(`${conversationId}/readReceipts/${userId}`)
    .set({ userId, lastReadAt: 1000 });
  await writeTestMessages(conversationId, [
    buildMessage({
      id: "reacted",
      senderId: "classmate",
      reactions: [OTHER_REACTION, { userId, emoji: "🔥" }],
    }),
    buildMessage({ id: "opened", senderId: "classmate", kind: "viewonce", openedBy: [userId] }),
    buildMessage({ id: "sent", senderId: userId, body: "Goodbye", createdAt: 2000 }),
  ]);
  return { userId, conversationId };
}

async function serializeConversation(conversationId: string): Promise<string> {
  const reference = conversations.doc(conversationId);
  const subcollections = await Promise.all(
    (await reference.listCollections()).map((collection) => collection.get()),
  );
  const snapshots = [await reference.get(), ...subcollections.flatMap(({ docs }) => docs)];
  return JSON.stringify(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

it("leaves no reference to the user", async () => {
  const { userId, conversationId } = await setUpGroup();

  await anonymizeChatUser(userId);

  expect(await serializeConversation(conversationId)).not.toContain(userId);
});

it("keeps the user's text without a sender", async () => {
  const { userId, conversationId } = await setUpGroup();

  await anonymizeChatUser(userId);

  expect(await findMessage({ conversationId, messageId: "sent" })).toMatchObject({
    senderId: null,
    body: "Goodbye",
  });
});

it("keeps other users' reactions", async () => {
  const { userId, conversationId } = await setUpGroup();

  await anonymizeChatUser(userId);

  expect((await findMessage({ conversationId, messageId: "reacted" }))?.reactions).toEqual([
    OTHER_REACTION,
  ]);
});

it("deletes the user's files", async () => {
  const { userId, conversationId } = await setUpGroup();
  const photo = await createTestPhoto(conversationId, userId, "photo");
  await createTestMessage(conversationId, photo);

  await anonymizeChatUser(userId);

  expect(await findMediaFile(getMediaId(photo.mediaUrl))).toBeNull();
});

it("completes a run that was interrupted after its first step", async () => {
  const { userId, conversationId } = await setUpGroup();
  await removeMember(conversationId, userId);

  await anonymizeChatUser(userId);

  expect(await serializeConversation(conversationId)).not.toContain(userId);
});

it("processes more messages than fit in one page", async () => {
  const { userId, conversationId } = await setUpGroup();
  const messages = Array.from({ length: 51 }, (_, index) =>
    buildMessage({ id: `message-${index}`, senderId: userId }),
  );
  await writeTestMessages(conversationId, messages);

  await anonymizeChatUser(userId);

  expect(await serializeConversation(conversationId)).not.toContain(userId);
});
