import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { createTestConversation, createTestMessage } from "../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { readArchive, type Archive } from "../../dev/fixtures/readArchive";
import { findAuthUserByEmail } from "../../server/src/account/authUsers";
import { startDeletion } from "../../server/src/dataRights/startDeletion";
import { findUser, getUserReference } from "../../server/src/users/userDocuments";
import { enterMailedCode, pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { getBubbles, openChat } from "../support/chats";
import { expect, test } from "../support/fixtures";

const DELETED_NOTICE = "Your account has been deleted.";

async function addTask(page: Page, title: string): Promise<void> {
  await pressButton(page, /No deadlines this week/);
  await fillField(page, "Title", title);
  await pressButton(page, "Save task");
}

async function saveArchive(page: Page): Promise<Archive> {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Save")]);
  return readArchive(await readFile(await download.path()));
}

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function deleteAccountElsewhere(userId: string): Promise<void> {
  await startDeletion(userId, Date.now());
  await expect.poll(() => findUser(userId)).toBeNull();
}

test("acceptance check 12: an export holds the user's tasks, and deletion leads to a fresh account", async ({
  openDevice,
}) => {
  const { id, email } = await createTestAccount();
  const page = await openDevice(id);
  await addTask(page, "Lab report");

  await pressSettingsRow(page, "Download my data");
  await pressButton(page, "Prepare my copy");
  await expect(getVisibleText(page, "Your copy is ready")).toBeVisible();
  const archive = await saveArchive(page);
  expect(archive.readRecords("tasks.json")).toMatchObject([{ title: "Lab report", done: false }]);

  await pressButton(page, "Back");
  await pressButton(page, /^Delete my data/);
  expect(await readDeviceStorage(page)).toContain("Lab report");
  await fillField(page, "Type DELETE to confirm", "DELETE");
  await pressButton(page, "Delete my account and data");
  await expect(getVisibleText(page, DELETED_NOTICE)).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(new RegExp(`${id}|Lab report`));

  await pressButton(page, "Sign in");
  await fillField(page, "E-mail", email);
  await pressButton(page, "E-mail me a code instead");
  await enterMailedCode(page, email);
  await expect(page.getByRole("button", { name: /^Date of birth/ })).toBeVisible();
  expect((await findAuthUserByEmail(email))?.uid).not.toBe(id);
});

test("a phone that was offline during the deletion is cleared and writes nothing back", async ({
  openDevice,
}) => {
  const { id } = await createTestAccount();
  const page = await openDevice(id);
  await getVisibleText(page, "No deadlines this week").waitFor();
  await setAirplaneMode(page, true);
  await addTask(page, "Written offline");
  await deleteAccountElsewhere(id);

  await setAirplaneMode(page, false);

  await expect(getVisibleText(page, DELETED_NOTICE)).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain(id);
  expect(await getUserReference(id).listCollections()).toEqual([]);
});

test("a deleted user's message stays in the other person's chat", async ({ openDevice }) => {
  const [sender, recipient] = await Promise.all([createTestAccount(), createTestAccount()]);
  const conversation = await createTestConversation({ memberIds: [sender.id, recipient.id] });
  await createTestMessage(conversation.id, { senderId: sender.id, body: "See you at the lab" });
  await deleteAccountElsewhere(sender.id);

  const page = await openDevice(recipient.id);
  await openChat(page, "Deleted user");

  await expect(getBubbles(page, "See you at the lab")).toBeVisible();
});
