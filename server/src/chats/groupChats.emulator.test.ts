import { MAX_GROUP_SIZE } from "@quadmate/common/chats/conversation";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createDirectChatClients, createGroupClients, sendTestText } from "../../test/chatClients";
import { createSignedInClient } from "../../test/testClients";
import { getUserReference } from "../users/userDocuments";
import { conversations, findConversation } from "./chatDocuments";
import { NEW_GROUP_LIMIT } from "./groupChats";

describe("createGroupChat", () => {
  async function setUpCreator() {
    const [creator, invitee] = await Promise.all([createSignedInClient(), createTestAccount()]);
    const createGroup = (requestId = "request-1") =>
      creator.callApi("createGroupChat", { requestId, name: " Flat 4B ", userIds: [invitee.id] });
    return { creator, invitee, createGroup };
  }

  it("makes the creator the owner", async () => {
    const { creator, invitee, createGroup } = await setUpCreator();

    const { conversationId } = await createGroup();

    expect(await findConversation(conversationId)).toMatchObject({
      name: "Flat 4B",
      ownerId: creator.id,
      memberIds: [creator.id, invitee.id],
    });
  });

  it("returns the same group for a repeated requestId", async () => {
    const { createGroup } = await setUpCreator();

    expect(await createGroup()).toEqual(await createGroup());
  });

  it("refuses an invitee hidden by a block", async () => {
    const { creator, invitee, createGroup } = await setUpCreator();
    await getUserReference(creator.id).update({ hiddenUserIds: [invitee.id] });

    await expect(createGroup()).rejects.toMatchObject({ reason: "personUnavailable" });
  });

  it("refuses a group above the rate limit", async () => {
    const { createGroup } = await setUpCreator();
    for (let index = 0; index < NEW_GROUP_LIMIT.maxCount; index += 1)
      await createGroup(`earlier-${index}`);

    await expect(createGroup()).rejects.toMatchObject({ reason: "rateLimited" });
  });
});

describe("the owner", () => {
  it("renames the group", async () => {
    const { owner, conversationId } = await createGroupClients();

    await owner.callApi("renameGroupChat", { conversationId, name: "Flat 5C" });

    expect((await findConversation(conversationId))?.name).toBe("Flat 5C");
  });

  it("adds each member once", async () => {
    const { owner, member, otherMember, conversationId } = await createGroupClients();
    const invitee = await createTestAccount();

    await owner.callApi("addGroupChatMembers", {
      conversationId,
      userIds: [member.id, invitee.id],
    });

    expect((await findConversation(conversationId))?.memberIds).toEqual([
      owner.id,
      member.id,
      otherMember.id,
      invitee.id,
    ]);
  });

  it("cannot exceed MAX_GROUP_SIZE", async () => {
    const { owner, member, conversationId } = await createGroupClients();
    const otherIds = Array.from({ length: MAX_GROUP_SIZE - 1 }, (_, index) => `member-${index}`);
    await conversations.doc(conversationId).update({ memberIds: [owner.id, ...otherIds] });

    await expect(
      owner.callApi("addGroupChatMembers", { conversationId, userIds: [member.id] }),
    ).rejects.toMatchObject({ reason: "groupChatFull" });
  });

  it("removes a member, who can no longer send", async () => {
    const { owner, member, conversationId } = await createGroupClients();

    await owner.callApi("removeGroupChatMember", { conversationId, userId: member.id });

    await expect(sendTestText(member, conversationId)).rejects.toMatchObject({
      reason: "forbidden",
    });
  });

  it("transfers ownership to the earliest member on leaving", async () => {
    const { owner, member, conversationId } = await createGroupClients();

    await owner.callApi("leaveGroupChat", { conversationId });

    expect((await findConversation(conversationId))?.ownerId).toBe(member.id);
  });
});

it.each(["renameGroupChat", "addGroupChatMembers", "removeGroupChatMember"] as const)(
  "refuses %s from a member who is not the owner",
  async (operation) => {
    const { member, otherMember, conversationId } = await createGroupClients();
    const request = {
      conversationId,
      name: "Mine",
      userId: otherMember.id,
      userIds: [otherMember.id],
    };

    await expect(member.callApi(operation, request)).rejects.toMatchObject({
      reason: "notGroupChatOwner",
    });
  },
);

it("refuses to leave a DM", async () => {
  const { sender, conversationId } = await createDirectChatClients();

  await expect(sender.callApi("leaveGroupChat", { conversationId })).rejects.toMatchObject({
    reason: "notFound",
  });
});
