import { randomUUID } from "node:crypto";
import type { Message } from "@quadmate/common/chats/message";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import type { User } from "@quadmate/common/users/user";
import { buildMessage } from "../../dev/fixtures/buildChats";
import {
  createTestConversation,
  createTestPhoto,
  writeTestMessages,
} from "../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { seedVoiceNote } from "../../dev/seed/seedMedia";
import { conversations } from "../../server/src/chats/chatDocuments";

export const GROUP_NAME = "Final-year capstone: autonomous canteen robot";

export async function createPerson(
  displayName: string,
  overrides: Partial<User> = {},
): Promise<string> {
  return (await createTestAccount({ displayName, collegeId: randomUUID(), ...overrides })).id;
}

async function writeReceipt(conversationId: string, userId: string): Promise<void> {
  await conversations
    .doc(`${conversationId}/readReceipts/${userId}`)
    .set({ userId, lastReadAt: Date.now() });
}

function writeRecentMessages(conversationId: string, contents: Partial<Message>[]) {
  const startedAt = Date.now() - contents.length * MINUTE_MS;
  return writeTestMessages(
    conversationId,
    contents.map((content, index) =>
      buildMessage({
        id: `message-${index}`,
        createdAt: startedAt + index * MINUTE_MS,
        ...content,
      }),
    ),
  );
}

export async function createDirectChatScene() {
  const userId = await createPerson("Asha Rao");
  const peerId = await createPerson("Mira Kapoor", { course: "Design" });
  const { id } = await createTestConversation({ memberIds: [userId, peerId] });
  const voiceNote = await seedVoiceNote({
    ownerId: peerId,
    audience: { kind: "conversation", conversationId: id },
  });
  await writeReceipt(id, peerId);
  await writeRecentMessages(id, [
    { senderId: userId, body: "Made it to the roof?" },
    { ...(await createTestPhoto(id, peerId, "photo")), reactions: [{ userId, emoji: "😍" }] },
    { senderId: peerId, kind: "voice", ...voiceNote },
    await createTestPhoto(id, peerId, "viewonce"),
    { senderId: userId, body: "Yes! Canteen after class?", replyToId: "message-2" },
  ]);
  return { userId, peerId };
}

export async function createGroupScene() {
  const userId = await createPerson("Asha Rao");
  const longNameId = await createPerson("Venkatanarasimha Rajuvaripeta Subramanya");
  const japaneseId = await createPerson("佐藤 美咲");
  const memberIds = [userId, longNameId, japaneseId, await createPerson("نور الهدى حداد")];
  const { id } = await createTestConversation({
    type: "group",
    name: GROUP_NAME,
    ownerId: userId,
    memberIds,
  });
  await writeReceipt(id, japaneseId);
  await writeRecentMessages(id, [
    { senderId: null, body: "I’m off to Lisbon, good luck all" },
    {
      senderId: longNameId,
      body: "The motor datasheet is at https://example.org/datasheets/brushless-dc-motor-controller-rev-c.pdf, page 14 has the wiring.",
    },
    { senderId: longNameId, body: null, removed: true },
    {
      senderId: userId,
      body: "Demo is on Friday",
      reactions: [
        { userId: japaneseId, emoji: "🔥" },
        { userId: longNameId, emoji: "😮" },
      ],
    },
    { senderId: japaneseId, body: "了解です！スライドは私が作ります。", replyToId: "message-3" },
    { senderId: japaneseId, kind: "gif", clipId: "celebrate", w: 480, h: 480 },
  ]);
  return { userId, memberIds, conversationId: id };
}
