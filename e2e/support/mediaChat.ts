import { randomUUID } from "node:crypto";
import { buildMessage } from "../../dev/fixtures/buildChats";
import { createTestConversation, writeTestMessages } from "../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";

export const MEDIA_REQUEST_PATTERN = /\/handleMediaRequest\//;

/** Creates a DM between new accounts named Asha Rao and Mira Kapoor. */
export async function createMediaChat() {
  const collegeId = randomUUID();
  const asha = await createTestAccount({ displayName: "Asha Rao", collegeId });
  const mira = await createTestAccount({ displayName: "Mira Kapoor", collegeId });
  const conversation = await createTestConversation({ memberIds: [asha.id, mira.id] });
  await writeTestMessages(conversation.id, [
    buildMessage({ id: "text", senderId: mira.id, body: "Where are you?", createdAt: Date.now() }),
  ]);
  return { ashaId: asha.id, miraId: mira.id, conversationId: conversation.id };
}
