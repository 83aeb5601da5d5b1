import { randomUUID } from "node:crypto";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { MAX_NOTE_LENGTH } from "@quadmate/common/budget/budgetRecords";
import { CATEGORIES } from "@quadmate/common/budget/categories";
import { MAX_AMOUNT } from "@quadmate/common/money/amount";
import { MAX_GROUP_NAME_LENGTH } from "@quadmate/common/splits/splitGroup";
import type { User } from "@quadmate/common/users/user";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore";
import { buildBill, buildBudget, buildExpense } from "../../../dev/fixtures/buildMoney";
import { describeSyncedRules } from "../describeSyncedRules";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

describeSyncedRules(rules, "budgets", buildBudget(), [
  { month: "2027-03" },
  { limit: 0 },
  { currency: "inr" },
]);

describeSyncedRules(rules, "expenses", buildExpense(), [
  { amount: 0 },
  { amount: 1.5 },
  { amount: MAX_AMOUNT + 1 },
  { month: "2027-13" },
  { date: "today" },
  { category: "unknown" },
  { note: "x".repeat(MAX_NOTE_LENGTH + 1) },
  { source: { groupId: "group-1" } },
]);

it.each(CATEGORIES)("allows the largest valid expense in category %s", async (category) => {
  const owner = await rules.createCaller();
  const { id, ...fields } = buildExpense({
    category,
    amount: MAX_AMOUNT,
    note: "語".repeat(MAX_NOTE_LENGTH),
    source: { groupId: "group-1", groupName: "語".repeat(MAX_GROUP_NAME_LENGTH), billId: "bill-1" },
  });
  const data = { ...fields, updatedAt: 1, syncedAt: serverTimestamp(), deleted: false };

  await assertSucceeds(setDoc(doc(owner.firestore, "users", owner.id, "expenses", id), data));
});

async function createGroupMember(overrides?: Partial<User>) {
  const member = await rules.createCaller(overrides);
  const groupPath = `splitGroups/${randomUUID()}`;
  const paths = { group: groupPath, entry: `${groupPath}/entries/bill-1` };
  await rules.seedDocument(paths.group, { memberIds: [member.id] });
  await rules.seedDocument(paths.entry, buildBill());
  return { ...member, paths };
}

describe.each(["group", "entry"] as const)("a split %s", (kind) => {
  it.each(["active", "suspended"] as const)(
    "allows a read by a member who is %s",
    async (status) => {
      const { firestore, paths } = await createGroupMember({ status });

      await assertSucceeds(getDoc(doc(firestore, paths[kind])));
    },
  );

  it("denies a read by a banned member", async () => {
    const { firestore, paths } = await createGroupMember({ status: "banned" });

    await assertFails(getDoc(doc(firestore, paths[kind])));
  });

  it.each(["student", "moderator"] as const)("denies a read by a %s outside it", async (role) => {
    const { paths } = await createGroupMember();
    const stranger = await rules.createCaller({ role });

    await assertFails(getDoc(doc(stranger.firestore, paths[kind])));
  });

  it("denies a signed-out read", async () => {
    const { paths } = await createGroupMember();

    await assertFails(getDoc(doc(rules.getSignedOutFirestore(), paths[kind])));
  });

  it("denies a write by a member", async () => {
    const { firestore, paths } = await createGroupMember();

    await assertFails(setDoc(doc(firestore, paths[kind]), { amount: 1 }, { merge: true }));
  });

  it("denies a deletion by a member", async () => {
    const { firestore, paths } = await createGroupMember();

    await assertFails(deleteDoc(doc(firestore, paths[kind])));
  });
});

it("allows listing the caller's own groups", async () => {
  const { id, firestore } = await createGroupMember();

  await assertSucceeds(
    getDocs(query(collection(firestore, "splitGroups"), where("memberIds", "array-contains", id))),
  );
});

it.each(["splitGroups", "splitInvites"])("denies listing all %s", async (collectionName) => {
  const { firestore } = await createGroupMember();

  await assertFails(getDocs(collection(firestore, collectionName)));
});
