import { createTestConversation, createTestMessage } from "../../../dev/fixtures/chatFixtures";
import { findConversation, findMessage } from "./chatDocuments";
import {
  EMPTY_CONVERSATION_RETENTION_MS,
  purgeEmptyConversations,
} from "./purgeEmptyConversations";

const SENT_AT = 1000;
const PURGE_AT = SENT_AT + EMPTY_CONVERSATION_RETENTION_MS;

async function setUpGroup(memberIds: string[]) {
  const { id: conversationId } = await createTestConversation({ type: "group", memberIds });
  const { id: messageId } = await createTestMessage(conversationId, { createdAt: SENT_AT });
  return { conversationId, messageId };
}

it("deletes an inactive conversation without members, and its messages", async () => {
  const key = await setUpGroup([]);

  await purgeEmptyConversations(PURGE_AT);

  expect(await findConversation(key.conversationId)).toBeNull();
  expect(await findMessage(key)).toBeNull();
});

it("keeps a conversation during the retention period", async () => {
  const key = await setUpGroup([]);

  await purgeEmptyConversations(PURGE_AT - 1);

  expect(await findMessage(key)).not.toBeNull();
});

it("keeps a conversation that has a member", async () => {
  const key = await setUpGroup(["member-1"]);

  await purgeEmptyConversations(PURGE_AT);

  expect(await findMessage(key)).not.toBeNull();
});
