import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { setUpSplitGroup } from "../../test/setUpSplitGroup";
import { createSignedInClient } from "../../test/testClients";
import { getUserReference } from "../users/userDocuments";
import { splitGroups } from "./splitDocuments";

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

it("lets any member rename a group", async () => {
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
