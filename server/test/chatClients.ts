import { randomUUID } from "node:crypto";
import { EMPTY_CONTENT, type MessageKey } from "@quadmate/common/chats/message";
import { writeMessage } from "../../client/src/services/chats/writeMessage";
import { createTestConversation } from "../../dev/fixtures/chatFixtures";
import { createSignedInClient, type TestClient } from "./testClients";

export async function createDirectChatClients() {
  const [sender, recipient] = await Promise.all([createSignedInClient(), createSignedInClient()]);
  const { id } = await createTestConversation({ memberIds: [sender.id, recipient.id] });
  return { sender, recipient, conversationId: id };
}

export async function createGroupClients() {
  const [owner, member, otherMember] = await Promise.all([
    createSignedInClient(),
    createSignedInClient(),
    createSignedInClient(),
  ]);
  const memberIds = [owner.id, member.id, otherMember.id];
  const { id } = await createTestConversation({
    type: "group",
    name: "Flat 4B",
    ownerId: owner.id,
    memberIds,
  });
  return { owner, member, otherMember, conversationId: id };
}

/** Sends as the app does. Passing an earlier `messageId` is a resend. */
export async function sendTestText(
  sender: TestClient,
  conversationId: string,
  body = "Hello",
  messageId: string = randomUUID(),
): Promise<MessageKey> {
  const key = { conversationId, messageId };
  await writeMessage(sender.firestore, key, sender.id, { ...EMPTY_CONTENT, kind: "text", body });
  return key;
}
