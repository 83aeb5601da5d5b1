import { setUpSplitGroup } from "../../test/setUpSplitGroup";
import { anonymizeSplitMember } from "./anonymizeSplitMember";
import { getEntriesCollection, splitGroups, splitInvites } from "./splitDocuments";

async function listGroupDocuments(groupId: string): Promise<unknown[]> {
  const pages = await Promise.all([
    splitGroups.where("id", "==", groupId).get(),
    splitInvites.where("groupId", "==", groupId).get(),
    getEntriesCollection(groupId).get(),
  ]);
  return pages.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

it("leaves neither the uid nor the name", async () => {
  const { asha, groupId, addBill, createInviteCode } = await setUpSplitGroup();
  await addBill(asha.user);
  await createInviteCode();

  await anonymizeSplitMember(asha.id);

  expect(JSON.stringify(await listGroupDocuments(groupId))).not.toMatch(
    new RegExp(`${asha.id}|${asha.user.displayName}`),
  );
});

it("reaches a group that the user has left", async () => {
  const { asha, groupId, getParticipantId } = await setUpSplitGroup();
  await asha.callApi("removeSplitParticipant", {
    groupId,
    participantId: getParticipantId(asha.id),
  });

  await anonymizeSplitMember(asha.id);

  expect(JSON.stringify(await listGroupDocuments(groupId))).not.toContain(asha.id);
});

it("changes no balance", async () => {
  const { asha, addBill, readGroup } = await setUpSplitGroup();
  await addBill(asha.user);
  const { balances: expectedBalances } = await readGroup();

  await anonymizeSplitMember(asha.id);

  expect((await readGroup()).balances).toEqual(expectedBalances);
});

it("deletes a group with no account left, with its entries and invites", async () => {
  const { asha, mira, groupId, addBill, createInviteCode } = await setUpSplitGroup();
  await addBill(asha.user);
  await createInviteCode();

  await anonymizeSplitMember(asha.id);
  await anonymizeSplitMember(mira.id);

  expect(await listGroupDocuments(groupId)).toEqual([]);
});
