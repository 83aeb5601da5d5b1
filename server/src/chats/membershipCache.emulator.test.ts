import { collection, doc, getDocsFromServer, updateDoc } from "firebase/firestore";
import { createTestConversation } from "../../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createDirectChatClients, createGroupClients } from "../../test/chatClients";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { getUserReference } from "../users/userDocuments";
import { conversations } from "./chatDocuments";
import { cacheMemberships, MAX_CACHED_CHAT_COUNT } from "./membershipCache";
import { removeMember } from "./removeMember";

const DENIAL = { code: "permission-denied" };

function readMessages({ firestore }: TestClient, conversationId: string) {
  return getDocsFromServer(collection(firestore, "conversations", conversationId, "messages"));
}

async function readCachedChatIds(userId: string) {
  return (await getUserReference(userId).get()).get("cachedChatIds");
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

it("drops the oldest id beyond MAX_CACHED_CHAT_COUNT", async () => {
  const user = await createTestAccount();
  const cachedChatIds = Array.from(
    { length: MAX_CACHED_CHAT_COUNT },
    (_, index) => `chat-${index}`,
  );
  await getUserReference(user.id).update({ cachedChatIds });
  const { id } = await createTestConversation({ memberIds: [user.id] });

  await cacheMemberships(id);

  expect(await readCachedChatIds(user.id)).toEqual([...cachedChatIds.slice(1), id]);
});

describe("the rules", () => {
  it("let a cached member read without looking up the conversation", async () => {
    const { sender, conversationId } = await createDirectChatClients();
    await cacheMemberships(conversationId);
    await conversations.doc(conversationId).delete();

    await expect(readMessages(sender, conversationId)).resolves.toMatchObject({ empty: true });
  });

  it("deny a removed member", async () => {
    const { member, conversationId } = await createGroupClients();
    await cacheMemberships(conversationId);

    await removeMember(conversationId, member.id);

    await expect(readMessages(member, conversationId)).rejects.toMatchObject(DENIAL);
  });

  it("deny a cached DM after a block", async () => {
    const { sender, recipient, conversationId } = await createDirectChatClients();
    await cacheMemberships(conversationId);

    await recipient.callApi("setBlock", { userId: sender.id, isBlocked: true });

    await expect(readMessages(sender, conversationId)).rejects.toMatchObject(DENIAL);
  });

  it("deny a cached member who is banned", async () => {
    const { sender, conversationId } = await createDirectChatClients();
    await cacheMemberships(conversationId);

    await getUserReference(sender.id).update({ status: "banned" });

    await expect(readMessages(sender, conversationId)).rejects.toMatchObject(DENIAL);
  });

  it("deny a user's own write to cachedChatIds", async () => {
    const { id, firestore } = await createSignedInClient();

    const write = updateDoc(doc(firestore, "users", id), { cachedChatIds: ["conversation-1"] });

    await expect(write).rejects.toMatchObject(DENIAL);
  });
});
