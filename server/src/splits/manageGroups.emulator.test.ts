import { DAY_MS } from "@quadmate/common/dates/durations";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { setUpSplitGroup } from "../../test/setUpSplitGroup";
import { createSignedInClient } from "../../test/testClients";
import { getUserReference } from "../users/userDocuments";
import { previewSplitInvite } from "./manageInvites";
import { splitGroups } from "./splitDocuments";
import { INVITE_LOOKUP_LIMIT } from "./splitLimits";

describe("groups", () => {
  it("leaves a group unchanged when its creation is repeated", async () => {
    const { asha, groupId, readGroup } = await setUpSplitGroup();
    const expectedGroup = await readGroup();

    await asha.callApi("createSplitGroup", { groupId, name: "Flat 4B", currency: "INR" });

    expect(await readGroup()).toEqual(expectedGroup);
  });

  it("refuses the id of someone else's group", async () => {
    const { groupId } = await setUpSplitGroup();
    const stranger = await createSignedInClient();

    await expect(
      stranger.callApi("createSplitGroup", { groupId, name: "Mine", currency: "INR" }),
    ).rejects.toMatchObject({ reason: "notInSplitGroup" });
  });

  it("lets any member rename it", async () => {
    const { mira, groupId, readGroup } = await setUpSplitGroup();

    await mira.callApi("renameSplitGroup", { groupId, name: " Flat 5C " });

    expect((await readGroup()).name).toBe("Flat 5C");
  });

  it("refuses to add someone across a block", async () => {
    const { asha, groupId } = await setUpSplitGroup();
    const blocker = await createTestAccount({ hiddenUserIds: [asha.id] });
    await getUserReference(asha.id).update({ hiddenUserIds: [blocker.id] });

    await expect(
      asha.callApi("addSplitParticipants", { groupId, userIds: [blocker.id], guestNames: [] }),
    ).rejects.toMatchObject({ reason: "personUnavailable" });
  });

  it.each(["asha", "mira"] as const)(
    "refuses %s the removal of Mira, with her balance",
    async (caller) => {
      const setup = await setUpSplitGroup();
      await setup.addBill(setup.asha.user);
      const request = {
        groupId: setup.groupId,
        participantId: setup.getParticipantId(setup.mira.id),
      };

      await expect(setup[caller].callApi("removeSplitParticipant", request)).rejects.toMatchObject({
        reason: "balanceNotSettled",
        params: { balance: -2500 },
      });
    },
  );

  it("deletes a group when its last account leaves", async () => {
    const { asha, mira, groupId, getParticipantId } = await setUpSplitGroup();

    for (const { id, callApi } of [asha, mira]) {
      await callApi("removeSplitParticipant", { groupId, participantId: getParticipantId(id) });
    }

    expect((await splitGroups.doc(groupId).get()).exists).toBe(false);
  });
});

describe("invites", () => {
  async function setUpInvite() {
    const [setup, friend] = await Promise.all([setUpSplitGroup(), createSignedInClient()]);
    return { ...setup, friend, code: await setup.createInviteCode() };
  }

  it("returns the same code while it is valid", async () => {
    const { asha, groupId, code } = await setUpInvite();

    expect(await asha.callApi("createSplitInvite", { groupId })).toMatchObject({ code });
  });

  it("adds whoever enters the code", async () => {
    const { friend, code, readGroup } = await setUpInvite();

    await friend.callApi("joinSplitGroup", { code: code.toLowerCase(), guestId: null });

    expect((await readGroup()).memberIds).toContain(friend.id);
  });

  it("links a claimed guest to the account", async () => {
    const { friend, code, getParticipantId, readGroup } = await setUpInvite();
    const guestId = getParticipantId("Ravi");

    await friend.callApi("joinSplitGroup", { code, guestId });

    expect((await readGroup()).participants).toContainEqual(
      expect.objectContaining({ id: guestId, userId: friend.id, guestName: null }),
    );
  });

  it("refuses a removed member's earlier code", async () => {
    const { asha, mira, groupId, code, getParticipantId } = await setUpInvite();
    await asha.callApi("removeSplitParticipant", {
      groupId,
      participantId: getParticipantId(mira.id),
    });

    await expect(mira.callApi("joinSplitGroup", { code, guestId: null })).rejects.toMatchObject({
      reason: "splitInviteNotFound",
    });
  });

  it("refuses a code from across a block", async () => {
    const { asha, friend, code } = await setUpInvite();
    await getUserReference(friend.id).update({ hiddenUserIds: [asha.id] });

    await expect(friend.callApi("previewSplitInvite", { code })).rejects.toMatchObject({
      reason: "splitInviteNotFound",
    });
  });

  it("refuses a code after 7 days", async () => {
    const { friend, code } = await setUpInvite();
    const context = { user: friend.user, now: Date.now() + 7 * DAY_MS };

    await expect(previewSplitInvite({ code }, context)).rejects.toMatchObject({
      reason: "splitInviteNotFound",
    });
  });

  it("limits the rate of lookups", async () => {
    const { friend, code } = await setUpInvite();
    const context = { user: friend.user, now: Date.now() };
    for (let count = 0; count < INVITE_LOOKUP_LIMIT.maxCount; count++) {
      await previewSplitInvite({ code }, context);
    }

    await expect(previewSplitInvite({ code }, context)).rejects.toMatchObject({
      reason: "rateLimited",
    });
  });
});
