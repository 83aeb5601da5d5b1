import { buildMessage } from "../../dev/fixtures/buildChats";
import { createTestConversation, writeTestMessages } from "../../dev/fixtures/chatFixtures";
import { createClassmates } from "./classmates";

export const MEDIA_REQUEST_PATTERN = /\/handleMediaRequest\//;

/** Creates a DM between new accounts named Asha Rao and Mira Kapoor. */
export async function createMediaChat() {
  const { asha, mira } = await createClassmates();
  const conversation = await createTestConversation({ memberIds: [asha.id, mira.id] });
  await writeTestMessages(conversation.id, [
    buildMessage({ id: "text", senderId: mira.id, body: "Where are you?", createdAt: Date.now() }),
  ]);
  return { ashaId: asha.id, miraId: mira.id, conversationId: conversation.id };
}
