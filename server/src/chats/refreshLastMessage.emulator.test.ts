import { randomUUID } from "node:crypto";
import { buildMessage } from "../../../dev/fixtures/buildChats";
import { createTestConversation, createTestMessage } from "../../../dev/fixtures/chatFixtures";
import { findConversation } from "./chatDocuments";
import { refreshLastMessage } from "./refreshLastMessage";
import { removeMessage } from "./removeMessage";

const senderId = randomUUID();

async function readLastMessage(conversationId: string) {
  return (await findConversation(conversationId))?.lastMessage;
}

it("previews a newer createdMessage without querying the messages", async () => {
  const { id } = await createTestConversation({ memberIds: [senderId] });

  await refreshLastMessage(id, buildMessage({ id: "never-stored", senderId }));

  expect(await readLastMessage(id)).toMatchObject({ id: "never-stored" });
});

it("does not restore the text of a createdMessage that has been removed", async () => {
  const { id } = await createTestConversation({ memberIds: [senderId] });
  const createdMessage = await createTestMessage(id, { senderId });
  await removeMessage({ conversationId: id, messageId: createdMessage.id });

  await refreshLastMessage(id, createdMessage);

  expect(await readLastMessage(id)).toMatchObject({ removed: true, body: null });
});

it("ignores a createdMessage whose sender is no longer a member", async () => {
  const { id } = await createTestConversation({ memberIds: [randomUUID()] });

  await refreshLastMessage(id, buildMessage({ senderId }));

  expect(await readLastMessage(id)).toBeNull();
});
