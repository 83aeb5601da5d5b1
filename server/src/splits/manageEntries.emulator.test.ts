import { calculateBalances } from "@quadmate/common/splits/calculateBalances";
import { splitEntrySchema } from "@quadmate/common/splits/splitEntry";
import { buildEqualSplit, buildSettlement } from "../../../dev/fixtures/buildMoney";
import { setUpSplitGroup } from "../../test/setUpSplitGroup";
import { createSignedInClient } from "../../test/testClients";
import { getUserReference } from "../users/userDocuments";
import { recordSettlement, saveBill } from "./manageEntries";
import { getEntriesCollection } from "./splitDocuments";

describe("bills", () => {
  it("applies a repeated bill once", async () => {
    const { asha, groupId, createBillInput, readBalance } = await setUpSplitGroup();
    const bill = createBillInput(asha.user);

    await asha.callApi("saveBill", { groupId, bill });
    await asha.callApi("saveBill", { groupId, bill });

    expect(await readBalance(asha.id)).toBe(7500);
  });

  it("keeps an edit when the original is resent", async () => {
    const { asha, groupId, addBill, readBalance } = await setUpSplitGroup();
    const bill = await addBill(asha.user);

    await asha.callApi("saveBill", { groupId, bill: { ...bill, amount: 400, updatedAt: 2 } });
    await asha.callApi("saveBill", { groupId, bill });

    expect(await readBalance(asha.id)).toBe(300);
  });

  it("does not restore a deleted bill that is resent", async () => {
    const { asha, groupId, addBill, readGroup } = await setUpSplitGroup();
    const bill = await addBill(asha.user);

    await asha.callApi("deleteSplitEntry", { groupId, entryId: bill.id });
    await asha.callApi("saveBill", { groupId, bill });

    expect((await readGroup()).balances).toEqual({});
  });

  it("refuses an edit by another member", async () => {
    const { asha, mira, groupId, addBill } = await setUpSplitGroup();
    const bill = { ...(await addBill(asha.user)), updatedAt: 2 };

    await expect(mira.callApi("saveBill", { groupId, bill })).rejects.toMatchObject({
      reason: "notEntryCreator",
    });
  });

  it("refuses a deletion by another member", async () => {
    const { asha, mira, groupId, addBill } = await setUpSplitGroup();
    const { id: entryId } = await addBill(asha.user);

    await expect(mira.callApi("deleteSplitEntry", { groupId, entryId })).rejects.toMatchObject({
      reason: "notEntryCreator",
    });
  });

  it("refuses a bill from outside the group", async () => {
    const { asha, groupId, createBillInput } = await setUpSplitGroup();
    const stranger = await createSignedInClient();
    const bill = createBillInput(asha.user);

    await expect(stranger.callApi("saveBill", { groupId, bill })).rejects.toMatchObject({
      reason: "notInSplitGroup",
    });
  });

  it("refuses a bill from a suspended member", async () => {
    const { asha, groupId, createBillInput } = await setUpSplitGroup();
    await getUserReference(asha.id).update({ status: "suspended" });
    const bill = createBillInput(asha.user);

    await expect(asha.callApi("saveBill", { groupId, bill })).rejects.toMatchObject({
      reason: "suspended",
    });
  });

  it("refuses exact amounts that miss the total", async () => {
    const { asha, groupId, createBillInput, getParticipantId } = await setUpSplitGroup();
    const parts = [{ participantId: getParticipantId("Ravi"), amount: 9999 }];
    const bill = createBillInput(asha.user, { split: { method: "exact", parts } });

    await expect(asha.callApi("saveBill", { groupId, bill })).rejects.toMatchObject({
      reason: "sharesMismatch",
    });
  });

  it("refuses a participant who is listed twice", async () => {
    const { asha, groupId, createBillInput, getParticipantId } = await setUpSplitGroup();
    const split = buildEqualSplit(["Ravi", "Ravi"].map(getParticipantId));
    const bill = createBillInput(asha.user, { split });

    await expect(asha.callApi("saveBill", { groupId, bill })).rejects.toMatchObject({
      reason: "invalidRequest",
    });
  });
});

describe("settlements", () => {
  it.each(["asha", "mira"] as const)("lets %s record Mira's payment to Asha", async (recorder) => {
    const setup = await setUpSplitGroup();
    const { asha, mira, groupId, getParticipantId } = setup;
    await setup.addBill(asha.user);
    const [fromId, toId] = [mira.id, asha.id].map(getParticipantId);

    await setup[recorder].callApi("recordSettlement", {
      groupId,
      settlement: buildSettlement({ fromId, toId, amount: 1000 }),
    });

    expect(await setup.readBalance(mira.id)).toBe(-1500);
  });

  it("refuses a member who is not a party", async () => {
    const { asha, mira, groupId, getParticipantId } = await setUpSplitGroup();
    const [fromId, toId] = ["Ravi", asha.id].map(getParticipantId);
    const settlement = buildSettlement({ fromId, toId });

    await expect(mira.callApi("recordSettlement", { groupId, settlement })).rejects.toMatchObject({
      reason: "notPaymentParty",
    });
  });

  it("lets any member record a payment between guests", async () => {
    const { mira, groupId, getParticipantId, readBalance } = await setUpSplitGroup();
    const [fromId, toId] = ["Ravi", "Zoe"].map(getParticipantId);
    const settlement = buildSettlement({ fromId, toId, amount: 700 });

    await mira.callApi("recordSettlement", { groupId, settlement });

    expect(await readBalance("Ravi")).toBe(700);
  });

  it("restores the balances when its creator deletes it", async () => {
    const { mira, groupId, getParticipantId, readGroup } = await setUpSplitGroup();
    const [fromId, toId] = [mira.id, "Zoe"].map(getParticipantId);
    const settlement = buildSettlement({ fromId, toId });
    await mira.callApi("recordSettlement", { groupId, settlement });

    await mira.callApi("deleteSplitEntry", { groupId, entryId: settlement.id });

    expect((await readGroup()).balances).toEqual({});
  });
});

describe("concurrency", () => {
  it("stores balances equal to a recomputation after 50 concurrent and repeated submissions", async () => {
    const { asha, mira, groupId, createBillInput, getParticipantId, readGroup } =
      await setUpSplitGroup();
    // Called directly, because the Functions emulator starts a process for each concurrent request.
    const submissions = Array.from({ length: 25 }, (_, index) => {
      const { user } = index % 2 === 0 ? asha : mira;
      const context = { user, now: Date.now() };
      const fields = { id: `entry-${index}`, amount: 1001 + 37 * index };
      const [fromId, toId] = ["Ravi", user.id].map(getParticipantId);
      const settlement = buildSettlement({ ...fields, fromId, toId });
      return index % 5 === 0
        ? () => recordSettlement({ groupId, settlement }, context)
        : () => saveBill({ groupId, bill: createBillInput(user, fields) }, context);
    });

    await Promise.all([...submissions, ...submissions].map((submit) => submit()));

    const { docs } = await getEntriesCollection(groupId).get();
    const entries = docs.map((snapshot) => splitEntrySchema.parse(snapshot.data()));
    expect(entries).toHaveLength(submissions.length);
    expect((await readGroup()).balances).toEqual(calculateBalances(entries));
  });

  it("applies a bill once when two server instances receive it together", async () => {
    const { asha, groupId, createBillInput, readBalance } = await setUpSplitGroup();
    const billCount = 3;

    for (let count = 0; count < billCount; count++) {
      const request = { groupId, bill: createBillInput(asha.user) };
      await Promise.all([
        asha.callApi("saveBill", request),
        saveBill(request, { user: asha.user, now: Date.now() }),
      ]);
    }

    expect(await readBalance(asha.id)).toBe(billCount * 7500);
  });

  it("loses no bill when two server instances write to one group", async () => {
    const { asha, mira, groupId, createBillInput, addBill, readBalance } = await setUpSplitGroup();
    const billCount = 3;

    for (let count = 0; count < billCount; count++) {
      await Promise.all([
        asha.callApi("saveBill", { groupId, bill: createBillInput(asha.user) }),
        addBill(mira.user),
      ]);
    }

    expect(await readBalance("Ravi")).toBe(2 * billCount * -2500);
  });
});
