import { buildBill, buildEqualSplit, buildSettlement } from "../../../dev/fixtures/buildMoney";
import { setUpSplitGroup } from "../../test/setUpSplitGroup";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference } from "../users/userDocuments";
import { setCountsInBudget } from "./shareExpenses";
import { getEntriesCollection } from "./splitDocuments";

async function listExpenseAmounts(userId: string): Promise<number[]> {
  const query = getUserReference(userId).collection("expenses").where("deleted", "==", false);
  return (await query.get()).docs.map((snapshot) => snapshot.get("amount"));
}

/** Asha counts her share, and has paid a dinner of 300.00 for 4. */
async function setUpDinner() {
  const setup = await setUpSplitGroup();
  await setup.asha.callApi("setCountsInBudget", { groupId: setup.groupId, countsInBudget: true });
  return { ...setup, bill: await setup.addBill(setup.asha.user, { amount: 30_000 }) };
}

it("counts 75.00 of a 300.00 dinner for 4", async () => {
  const { asha } = await setUpDinner();

  expect(await listExpenseAmounts(asha.id)).toEqual([7500]);
});

it("writes nothing for a member whose switch is off", async () => {
  const { mira } = await setUpDinner();

  expect(await listExpenseAmounts(mira.id)).toEqual([]);
});

it("follows an edit of the bill", async () => {
  const { asha, bill, addBill } = await setUpDinner();

  await addBill(asha.user, { ...bill, amount: 40_000, updatedAt: 2 });

  expect(await listExpenseAmounts(asha.id)).toEqual([10_000]);
});

it("removes the expense when an edit leaves the member out", async () => {
  const { asha, bill, addBill, getParticipantId } = await setUpDinner();
  const split = buildEqualSplit([getParticipantId("Ravi")]);

  await addBill(asha.user, { ...bill, split, updatedAt: 2 });

  expect(await listExpenseAmounts(asha.id)).toEqual([]);
});

it("follows the deletion of the bill", async () => {
  const { asha, groupId, bill } = await setUpDinner();

  await asha.callApi("deleteSplitEntry", { groupId, entryId: bill.id });

  expect(await listExpenseAmounts(asha.id)).toEqual([]);
});

it("ignores repayments", async () => {
  const { asha, groupId, getParticipantId } = await setUpDinner();
  const [fromId, toId] = ["Ravi", asha.id].map(getParticipantId);

  await asha.callApi("recordSettlement", {
    groupId,
    settlement: buildSettlement({ fromId, toId }),
  });

  expect(await listExpenseAmounts(asha.id)).toEqual([7500]);
});

it("removes the expenses when the switch is turned off", async () => {
  const { asha, groupId } = await setUpDinner();

  await asha.callApi("setCountsInBudget", { groupId, countsInBudget: false });

  expect(await listExpenseAmounts(asha.id)).toEqual([]);
});

it("keeps the expenses of a member who leaves", async () => {
  const { asha, mira, groupId, addBill, getParticipantId } = await setUpSplitGroup();
  const participantId = getParticipantId(asha.id);
  const ownBill = { payerId: participantId, split: buildEqualSplit([participantId]) };
  await asha.callApi("setCountsInBudget", { groupId, countsInBudget: true });
  const bill = await addBill(mira.user, { ...ownBill, amount: 500 });
  await asha.callApi("removeSplitParticipant", { groupId, participantId });

  await addBill(mira.user, { ...bill, amount: 900, updatedAt: 2 });

  expect(await listExpenseAmounts(asha.id)).toEqual([500]);
});

it("counts earlier bills beyond the first page when the switch is turned on", async () => {
  const { mira, groupId, getParticipantId } = await setUpSplitGroup();
  const billCount = 401;
  const split = buildEqualSplit([getParticipantId(mira.id)]);
  const batch = firestore.batch();
  for (let index = 0; index < billCount; index++) {
    const id = `bill-${index}`;
    batch.set(getEntriesCollection(groupId).doc(id), buildBill({ id, split }));
  }
  await batch.commit();

  await setCountsInBudget({ groupId, countsInBudget: true }, { user: mira.user, now: Date.now() });

  expect(await listExpenseAmounts(mira.id)).toHaveLength(billCount);
});
