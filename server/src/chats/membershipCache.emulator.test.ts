import { randomUUID } from "node:crypto";
import { collection, doc, getDocsFromServer, updateDoc } from "firebase/firestore";
import { createTestConversation } from "../../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createDirectChatClients, createGroupClients, sendTestText } from "../../test/chatClients";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { getUserReference } from "../users/userDocuments";
import { conversations } from "./chatDocuments";
import { cacheMemberships, MAX_CACHED_CHAT_COUNT } from "./membershipCache";
import { removeMember } from "./removeMember";

const DENIAL = { code: "permission-denied" };
const REFUSAL = { reason: "forbidden" };

function readMessages({ firestore }: TestClient, conversationId: string) {
  return getDocsFromServer(collection(firestore, "conversations", conversationId, "messages"));
}

async function readCachedChatIds(userId: string) {
  return Object.keys((await getUserReference(userId).get()).get("cachedChats") ?? {});
}

it("caches a new DM for the recipient", async () => {
  const [sender, recipient] = await Promise.all([createSignedInClient(), createTestAccount()]);

  const { conversationId } = await sender.callApi("openDirectChat", { userId: recipient.id });

  expect(await readCachedChatIds(recipient.id)).toEqual([conversationId]);
});

it("caches a group for an added member", async () => {
  const { owner, conversationId } = await createGroupClients();
  const { id } = await createTestAccount();

  await owner.callApi("addGroupChatMembers", { conversationId, userIds: [id] });

  expect(await readCachedChatIds(id)).toEqual([conversationId]);
});

it("drops the oldest entry beyond MAX_CACHED_CHAT_COUNT", async () => {
  const user = await createTestAccount();
  const chatIds = Array.from({ length: MAX_CACHED_CHAT_COUNT }, () => randomUUID());
  const entries = chatIds.map((chatId, index) => [chatId, { peerId: null, cachedAt: index }]);
  await getUserReference(user.id).update({ cachedChats: Object.fromEntries(entries) });
  const { id } = await createTestConversation({ type: "group", memberIds: [user.id] });

  await cacheMemberships(id);

  expect(new Set(await readCachedChatIds(user.id))).toEqual(new Set([...chatIds.slice(1), id]));
});

it("does not cache a DM whose peer is deleted", async () => {
  const user = await createTestAccount();
  const { id } = await createTestConversation({ type: "dm", memberIds: [user.id] });

  await cacheMemberships(id);

  expect(await readCachedChatIds(user.id)).toEqual([]);
});

describe("without looking up the conversation, the rules", () => {
  /** A lookup of the deleted conversation would deny the request. */
  async function createCacheOnlyChat() {
    const chat = await createDirectChatClients();
    await cacheMemberships(chat.conversationId);
    await conversations.doc(chat.conversationId).delete();
    return chat;
  }

  it("let a cached member read", async () => {
    const { sender, conversationId } = await createCacheOnlyChat();

    await expect(readMessages(sender, conversationId)).resolves.toMatchObject({ empty: true });
  });

  it("let a cached member send", async () => {
    const { sender, conversationId } = await createCacheOnlyChat();

    await expect(sendTestText(sender, conversationId)).resolves.toMatchObject({ conversationId });
  });

  it("let a cached member who has blocked a third user read", async () => {
    const { sender, conversationId } = await createCacheOnlyChat();

    await getUserReference(sender.id).update({ hiddenUserIds: ["third-user"] });

    await expect(readMessages(sender, conversationId)).resolves.toMatchObject({ empty: true });
  });
});

describe("the rules", () => {
  it("deny a removed member", async () => {
    const { member, conversationId } = await createGroupClients();
    await cacheMemberships(conversationId);

    await removeMember(conversationId, member.id);

    await expect(readMessages(member, conversationId)).rejects.toMatchObject(DENIAL);
  });

  it("deny reading a cached DM after a block", async () => {
    const { sender, recipient, conversationId } = await createDirectChatClients();
    await cacheMemberships(conversationId);

    await recipient.callApi("setBlock", { userId: sender.id, isBlocked: true });

    await expect(readMessages(sender, conversationId)).rejects.toMatchObject(DENIAL);
  });

  it("deny sending to a cached DM after a block", async () => {
    const { sender, recipient, conversationId } = await createDirectChatClients();
    await cacheMemberships(conversationId);

    await recipient.callApi("setBlock", { userId: sender.id, isBlocked: true });

    await expect(sendTestText(sender, conversationId)).rejects.toMatchObject(REFUSAL);
  });

  it("deny sending to a cached DM whose peer is deleted", async () => {
    const { sender, recipient, conversationId } = await createDirectChatClients();
    await cacheMemberships(conversationId);

    await removeMember(conversationId, recipient.id);

    await expect(sendTestText(sender, conversationId)).rejects.toMatchObject(REFUSAL);
  });

  it("deny a cached member who is banned", async () => {
    const { sender, conversationId } = await createDirectChatClients();
    await cacheMemberships(conversationId);

    await getUserReference(sender.id).update({ status: "banned" });

    await expect(readMessages(sender, conversationId)).rejects.toMatchObject(DENIAL);
  });

  it("deny a user's own write to cachedChats", async () => {
    const { id, firestore } = await createSignedInClient();

    const write = updateDoc(doc(firestore, "users", id), {
      cachedChats: { "conversation-1": { peerId: null, cachedAt: 1 } },
    });

    await expect(write).rejects.toMatchObject(DENIAL);
  });
});
