import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestSplitGroup } from "../../dev/fixtures/createTestSplitGroup";
import { deleteSplitEntry } from "../../server/src/splits/manageEntries";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";
import {
  addEqualBill,
  openSplitGroup,
  openSplits,
  typeInFocusedField,
  writeBudget,
} from "../support/moneyActions";

async function createMemberWithGuest() {
  const { id, user } = await createTestAccount();
  const { addBill } = await createTestSplitGroup(user, { guestNames: ["Ravi"] });
  return { id, user, addBill };
}

test("acceptance check 7: 100.00 split among 3 leaves 33.33 each and 66.66 owed", async ({
  openDevice,
}) => {
  const collegeId = crypto.randomUUID();
  const [ashaPage, miraPage, jonPage] = await Promise.all(
    ["Asha Rao", "Mira Kapoor", "Jon Okafor"].map(async (displayName) =>
      openDevice((await createTestAccount({ displayName, collegeId })).id),
    ),
  );

  await openSplits(ashaPage);
  await pressButton(ashaPage, "New group");
  await fillField(ashaPage, "Group name", "Flat 4B");
  await pressButton(ashaPage, "Create group");
  await pressButton(ashaPage, "Add people");
  await pressButton(ashaPage, /^Invite with a code/);
  const code = await ashaPage.getByTestId("short-code").innerText();
  await pressButton(ashaPage, "Back");
  await ashaPage
    .getByRole("checkbox", { name: /^Mira Kapoor/ })
    .first()
    .click();
  await pressButton(ashaPage, "Add 1 person");

  await openSplits(jonPage);
  await pressButton(jonPage, "Join with a code");
  await fillField(jonPage, "Invite code", code);
  await pressButton(jonPage, "Find group");
  await pressButton(jonPage, "Join group");
  // Jon's initials show that his joining has reached Asha's phone.
  await ashaPage
    .getByRole("button", { name: /^Your balance/ })
    .getByText("JO")
    .waitFor();

  await addEqualBill(ashaPage, "100.00", "Chai after lab");
  await openSplitGroup(miraPage);

  await expect(ashaPage.getByRole("button", { name: /^You are owed ₹66\.66/ })).toBeVisible();
  await expect(miraPage.getByRole("button", { name: /^You owe ₹33\.33/ })).toBeVisible();
  await expect(jonPage.getByRole("button", { name: /^You owe ₹33\.33/ })).toBeVisible();
});

test("a bill and a payment added offline outlast a restart and count once", async ({
  openDevice,
}) => {
  const { id, user, addBill } = await createMemberWithGuest();
  await addBill(user, { title: "Rent", amount: 100_000 });
  const page = await openDevice(id);
  await openSplitGroup(page);
  await getVisibleText(page, "Rent").waitFor();

  await setAirplaneMode(page, true);
  await addEqualBill(page, "86,40", "Taxi");
  await pressButton(page, "Record: Ravi pays you");
  await fillField(page, "Amount", "200");
  await pressButton(page, "Save payment");
  await getVisibleText(page, "2 pending changes").waitFor();
  await page.reload();
  await openSplitGroup(page);
  await expect(page.getByRole("button", { name: /^Taxi.*Pending/ })).toBeVisible();
  await setAirplaneMode(page, false);

  await expect(page.getByRole("button", { name: /^You are owed ₹343\.20$/ })).toBeVisible();
});

test("the creator edits a bill", async ({ openDevice }) => {
  const { id, user, addBill } = await createMemberWithGuest();
  await addBill(user, { title: "Rent" });
  const page = await openDevice(id);
  await openSplitGroup(page);

  await pressButton(page, /^Rent/);
  await pressButton(page, "Edit bill");
  await selectTab(page, "Amounts");
  await fillField(page, "Amount for You", "0.01");
  await page.keyboard.press("Enter");
  await typeInFocusedField(page, "Amount for Ravi", "99.99");
  await pressButton(page, "Save bill");
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: /^You are owed ₹99\.99$/ })).toBeVisible();
});

test("the creator deletes a bill", async ({ openDevice }) => {
  const { id, user, addBill } = await createMemberWithGuest();
  await addBill(user, { title: "Rent" });
  const page = await openDevice(id);
  await openSplitGroup(page);

  await pressButton(page, /^Rent/);
  await pressButton(page, "Delete bill");
  await pressButton(page.getByRole("dialog"), "Delete bill");

  await expect(getVisibleText(page, "All settled up")).toBeVisible();
});

test("my share follows a friend's bill on Today, on two devices", async ({ openDevice }) => {
  const [asha, mira] = await Promise.all([createTestAccount(), createTestAccount()]);
  const { groupId, addBill } = await createTestSplitGroup(mira.user, {
    members: [asha.user],
    guestNames: ["Ravi", "Zoe"],
  });
  const bill = await addBill(mira.user, { title: "Dinner", amount: 30_000 });
  await writeBudget(asha.id, 100_000);
  const [phone, tablet] = await Promise.all([openDevice(asha.id), openDevice(asha.id)]);
  const tile = tablet.getByRole("button", { name: /^Budget left/ });

  await openSplitGroup(phone);
  await pressButton(phone, "Group settings");
  await phone.getByRole("switch", { name: /^Count my share/ }).click();
  await expect(tile).toContainText("₹925");

  await setAirplaneMode(tablet, true);
  await addBill(mira.user, { ...bill, amount: 40_000, updatedAt: 2 });
  await setAirplaneMode(tablet, false);
  await expect(tile).toContainText("₹900");

  await deleteSplitEntry({ groupId, entryId: bill.id }, { user: mira.user, now: Date.now() });
  await expect(tile).toContainText("₹1,000");
});

test("an expense takes three taps and the amount from Today", async ({ openDevice }) => {
  const { id } = await createTestAccount();
  await writeBudget(id, 200_000);
  const page = await openDevice(id);

  await pressButton(page, "Add expense");
  await typeInFocusedField(page, "Amount", "1.234,56");
  await page.getByRole("radio", { name: "Books" }).click();
  await pressButton(page, "Save expense");

  await expect(getVisibleText(page, "₹765.44")).toBeVisible();
});

test("an equal split takes two taps, the amount and the title from its group", async ({
  openDevice,
}) => {
  const page = await openDevice((await createMemberWithGuest()).id);
  await openSplitGroup(page);

  await addEqualBill(page, "86,40", "Taxi");

  await expect(page.getByRole("button", { name: /^Taxi.*you lent ₹43\.20$/ })).toBeVisible();
});

test("a group shows earlier bills on request", async ({ openDevice }) => {
  const { id, user, addBill } = await createMemberWithGuest();
  await addBill(user, { title: "Deposit", date: "2020-01-01" });
  for (let count = 0; count < 25; count++) await addBill(user);
  const page = await openDevice(id);
  await openSplitGroup(page);

  await pressButton(page, "Show earlier");

  await expect(page.getByRole("button", { name: /^Deposit/ })).toBeVisible();
});
