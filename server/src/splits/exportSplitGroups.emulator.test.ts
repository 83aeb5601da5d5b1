import { buildSettlement } from "../../../dev/fixtures/buildMoney";
import { setUpSplitGroup } from "../../test/setUpSplitGroup";
import { exportSplitGroups } from "./exportSplitGroups";

it("lists only the bills and settlements that the user wrote", async () => {
  const { asha, mira, groupId, addBill, getParticipantId } = await setUpSplitGroup();
  const [fromId, toId] = ["Ravi", asha.id].map(getParticipantId);
  const settlement = buildSettlement({ fromId, toId, amount: 700 });
  await addBill(asha.user, { title: "Groceries" });
  await addBill(mira.user, { title: "Wi-Fi" });
  await asha.callApi("recordSettlement", { groupId, settlement });

  expect(await exportSplitGroups(asha.id)).toMatchObject([
    { currency: "INR", bills: [{ title: "Groceries" }], settlements: [{ amount: 700 }] },
  ]);
});

it("holds no other member's uid", async () => {
  const { asha, mira, addBill } = await setUpSplitGroup();
  await addBill(asha.user);

  expect(JSON.stringify(await exportSplitGroups(asha.id))).not.toContain(mira.id);
});
