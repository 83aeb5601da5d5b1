import { randomUUID } from "node:crypto";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestSplitGroup } from "../../dev/fixtures/createTestSplitGroup";
import { anonymizeSplitMember } from "../../server/src/splits/anonymizeSplitMember";
import { deleteSplitEntry } from "../../server/src/splits/manageEntries";
import { removeSplitParticipant } from "../../server/src/splits/manageGroups";
import { getUserReference } from "../../server/src/users/userDocuments";
import {
  dismissSheet,
  fillField,
  getVisibleText,
  pressButton,
  selectTab,
} from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { createStudentWithMarks } from "../support/attendanceFixtures";
import { captureScreen } from "../support/captureScreen";
import { suspendUser } from "../support/classmates";
import { test } from "../support/fixtures";
import { denyPermission } from "../support/media";
import { addEqualBill, openSplitGroup, openSplits, writeBudget } from "../support/moneyActions";

test("a budget in mid-month", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await getVisibleText(page, "₹7,420").waitFor();
  await captureScreen(page, "budget-tile");
  await pressButton(page, /^Budget left/);
  await captureScreen(page, "budget-month");
  await pressButton(page, /^Food/);
  await captureScreen(page, "budget-category");
  await pressButton(page, /^Friday pizza/);
  await captureScreen(page, "budget-share-menu");
  await dismissSheet(page);
  await pressButton(page, /^Biryani/);
  await captureScreen(page, "budget-expense-edit");
  await pressButton(page, /^Currency/);
  await captureScreen(page, "budget-currency");
  await page.getByLabel("Search all currencies").fill("galleon");
  await captureScreen(page, "budget-currency-no-match");
  await dismissSheet(page);
  await pressButton(page, "Close");
  await pressButton(page, "By date");
  await pressButton(page, "Previous month");
  await captureScreen(page, "budget-by-date");
});

test("the first budget", async ({ openDevice }) => {
  const page = await openDevice(await createStudentWithMarks(9, 1));
  await getVisibleText(page, "Set a budget").waitFor();
  await captureScreen(page, "budget-tile-empty");
  await selectTab(page, "Money");
  await captureScreen(page, "budget-empty");
  await pressButton(page, "Add expense");
  await fillField(page, "Amount", "86.405");
  await pressButton(page, "Save expense");
  await captureScreen(page, "budget-expense-error");
  await fillField(page, "Amount", "4250.50");
  await pressButton(page, "Save expense");
  await captureScreen(page, "budget-no-limit");
  await pressButton(page, "Set limit");
  await fillField(page, "Monthly limit", "5000");
  await captureScreen(page, "budget-limit");
  await pressButton(page, "Save limit");
  await captureScreen(page, "budget-warning");
  await pressButton(page, "Previous month");
  await captureScreen(page, "budget-empty-month");
  await selectTab(page, "Today");
  await captureScreen(page, "budget-tile-warning");
});

test("an exceeded budget with another currency", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(9, 1);
  await writeBudget(userId, 400_000, [
    { amount: 1_234_567_890, category: "books" },
    {
      amount: 5400,
      currency: "JPY",
      note: "東京駅の駅弁と抹茶ラテ、それからお土産をたくさん買いました",
    },
  ]);
  const page = await openDevice(userId);
  await getVisibleText(page, "Over budget").waitFor();
  await captureScreen(page, "budget-tile-over");
  await selectTab(page, "Money");
  await captureScreen(page, "budget-over");
  await pressButton(page, /^Books/);
  await captureScreen(page, "budget-category-long");
  await pressButton(page, /^東京駅/);
  await captureScreen(page, "budget-expense-foreign");
});

test("a flat's bills", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await openSplits(page);
  await getVisibleText(page, "Goa weekend").waitFor();
  await captureScreen(page, "splits-groups");
  await pressButton(page, /^Flat 4B/);
  await getVisibleText(page, "Jon paid you").waitFor();
  await captureScreen(page, "splits-group");
  await pressButton(page, /^Friday pizza/);
  await captureScreen(page, "splits-bill");
  await pressButton(page, "Delete bill");
  await captureScreen(page, "splits-bill-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await pressButton(page, /^Jon paid you/);
  await captureScreen(page, "splits-payment");
  await pressButton(page, "Back");
  await pressButton(page, "Record: Jon pays you");
  await fillField(page, "Amount", "500");
  await captureScreen(page, "splits-record");
});

test("a trip's balances and settings", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await openSplitGroup(page, "Goa weekend");
  await pressButton(page, "Group settings");
  await getVisibleText(page, "Sana Ali").waitFor();
  await captureScreen(page, "splits-settings");
  await pressButton(page, "Leave group");
  await captureScreen(page, "splits-leave-refused");
  await pressButton(page, "See balances");
  await captureScreen(page, "splits-balances");
});

test("the bill form", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await openSplitGroup(page);
  await pressButton(page, "Add bill");
  await pressButton(page, "Save bill");
  await captureScreen(page, "splits-form-errors");
  await fillField(page, "Amount", "100.00");
  await fillField(page, "Title", "Chai after lab");
  await captureScreen(page, "splits-form-equal");
  await selectTab(page, "Shares");
  await pressButton(page, "Increase shares for Jon");
  await captureScreen(page, "splits-form-shares");
  await selectTab(page, "Amounts");
  for (const name of ["You", "Mira", "Jon"]) await fillField(page, `Amount for ${name}`, "33.33");
  await captureScreen(page, "splits-form-amounts");
});

test("the first group", async ({ openDevice }) => {
  const collegeId = randomUUID();
  for (const displayName of ["Mira Kapoor", "Jon Okafor", "王小明"]) {
    await createTestAccount({ collegeId, displayName });
  }
  const page = await openDevice((await createTestAccount({ collegeId })).id);
  await openSplits(page);
  await getVisibleText(page, "Split bills without the maths").waitFor();
  await captureScreen(page, "splits-empty");
  await pressButton(page, "New group");
  await fillField(page, "Group name", "Lab lunches");
  await captureScreen(page, "splits-new-group");
  await pressButton(page, "Create group");
  await getVisibleText(page, "Who’s in?").waitFor();
  await captureScreen(page, "splits-group-alone");
  await pressButton(page, "Add people");
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "splits-add-people");
  await pressButton(page, /^Invite with a code/);
  await page.getByTestId("short-code").waitFor();
  await captureScreen(page, "splits-invite");
  await pressButton(page, "Back");
  await pressButton(page, /^Add by name/);
  await fillField(page, "Their name", "Ravi");
  await captureScreen(page, "splits-add-guest");
  await pressButton(page, "Add to group");
  await getVisibleText(page, "Added Ravi").click();
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await captureScreen(page, "splits-group-empty");
  await setAirplaneMode(page, true);
  await pressButton(page, "Group settings");
  await pressButton(page, "Add people");
  await captureScreen(page, "splits-add-people-offline");
  await pressButton(page, /^Invite with a code/);
  await captureScreen(page, "splits-invite-offline");
});

test("joining by code", async ({ openDevice }) => {
  const inviter = await createTestAccount();
  const { createInviteCode } = await createTestSplitGroup(inviter.user, {
    guestNames: ["Ravi", "Zoë"],
  });
  const page = await openDevice((await createTestAccount()).id);
  await openSplits(page);
  await pressButton(page, "Join with a code");
  await fillField(page, "Invite code", "AAAA-AAAA");
  await pressButton(page, "Find group");
  await getVisibleText(page, "That code doesn’t work").waitFor();
  await captureScreen(page, "splits-join-error");
  await pressButton(page, "Scan a QR");
  await captureScreen(page, "splits-join-scan");
  await pressButton(page, "Type the code");
  await denyPermission(page, "camera");
  await pressButton(page, "Scan a QR");
  await captureScreen(page, "splits-join-denied");
  await pressButton(page, "Type the code");
  await fillField(page, "Invite code", await createInviteCode());
  await pressButton(page, "Find group");
  await page.getByRole("radio", { name: "I’m Ravi" }).click();
  await captureScreen(page, "splits-join");
});

test("long names, hidden people and unsent bills", async ({ openDevice }) => {
  const [account, blocked, deleted] = await Promise.all([1, 2, 3].map(() => createTestAccount()));
  const longName = "Maria-Fernanda de los Ángeles Villanueva";
  const { groupId, addBill, getParticipantId } = await createTestSplitGroup(account.user, {
    name: "Hostel 12 बी-विंग रसोई और साप्ताहिक किराना समिति",
    currency: "JOD",
    members: [blocked.user, deleted.user],
    guestNames: [longName, "王小明"],
  });
  const payerId = getParticipantId(longName);
  await addBill(account.user, { title: "عشاء نهاية الفصل", amount: 6_543_220, payerId });
  // A quarter of the first bill leaves this guest with a balance of zero.
  await addBill(account.user, { amount: 1_635_805, payerId: getParticipantId("王小明") });
  const trip = await createTestSplitGroup(account.user, {
    name: "Yogyakarta",
    currency: "IDR",
    guestNames: ["Putri"],
  });
  await trip.addBill(account.user, { amount: 350_000_000 });
  await anonymizeSplitMember(deleted.id);
  await getUserReference(account.id).update({ hiddenUserIds: [blocked.id] });

  const page = await openDevice(account.id);
  await openSplits(page);
  await getVisibleText(page, "Yogyakarta").waitFor();
  await captureScreen(page, "splits-groups-long");
  await pressButton(page, /^Yogyakarta/);
  await getVisibleText(page, "you lent").waitFor();
  await captureScreen(page, "splits-group-large-amounts");
  await pressButton(page, "Back");
  await pressButton(page, /^Hostel 12/);
  await getVisibleText(page, "Blocked user").waitFor();
  await captureScreen(page, "splits-group-long");
  await pressButton(page, "All balances");
  await captureScreen(page, "splits-balances-long");
  await pressButton(page, /^Record: Deleted user/);
  await captureScreen(page, "splits-record-long");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await setAirplaneMode(page, true);
  await addEqualBill(page, "12.345", "Taxi");
  await page.getByRole("button", { name: /^Taxi/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "splits-group-offline");

  const removal = { groupId, participantId: getParticipantId("王小明") };
  await removeSplitParticipant(removal, { user: account.user, now: Date.now() });
  await pressButton(page, /^Taxi/);
  await setAirplaneMode(page, false);
  await getVisibleText(page, "Not saved").waitFor();
  await captureScreen(page, "splits-bill-refused");
  await pressButton(page, "Edit bill");
  await pressButton(page, /^Paid by you/);
  await captureScreen(page, "splits-form-payer");
  await page.getByRole("radio", { name: longName }).click();
  await selectTab(page, "Amounts");
  await fillField(page, "Amount for You", "1635.8055");
  await captureScreen(page, "splits-form-long");
});

test("splits while suspended or never loaded", async ({ openDevice }) => {
  const { id, user } = await createTestAccount();
  await suspendUser(id);
  const page = await openDevice(id);
  await setAirplaneMode(page, true);
  await openSplits(page);
  await captureScreen(page, "splits-offline");
  await setAirplaneMode(page, false);
  await getVisibleText(page, "Split bills without the maths").waitFor();
  await captureScreen(page, "splits-suspended");
  const { addBill } = await createTestSplitGroup(user, { guestNames: ["Ravi"] });
  await addBill(user);
  await pressButton(page, /^Flat 4B/);
  await getVisibleText(page, "you lent").waitFor();
  await captureScreen(page, "splits-group-suspended");
});

test("a bill and a group that disappear", async ({ openDevice }) => {
  const [owner, member] = await Promise.all([createTestAccount(), createTestAccount()]);
  const { groupId, addBill, getParticipantId } = await createTestSplitGroup(owner.user, {
    members: [member.user],
  });
  const bill = await addBill(owner.user, { title: "Rent" });
  const context = { user: owner.user, now: Date.now() };
  const page = await openDevice(member.id);
  await openSplitGroup(page);
  await pressButton(page, /^Rent/);
  await deleteSplitEntry({ groupId, entryId: bill.id }, context);
  await getVisibleText(page, "This was deleted").waitFor();
  await captureScreen(page, "splits-bill-missing");
  await removeSplitParticipant({ groupId, participantId: getParticipantId(member.id) }, context);
  await getVisibleText(page, "You’re not in this group").waitFor();
  await captureScreen(page, "splits-group-missing");
});
