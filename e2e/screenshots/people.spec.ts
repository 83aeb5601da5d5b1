import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { SUSPENSION } from "../../dev/fixtures/buildUser";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../dev/fixtures/createTestPost";
import { setBlock } from "../../server/src/people/blocks";
import { mirrorProfile } from "../../server/src/people/mirrorProfile";
import { getUserReference } from "../../server/src/users/userDocuments";
import { pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { createClassmates } from "../support/classmates";
import { test } from "../support/fixtures";

const LONG_NAME = "Venkatanarasimha Raju Subrahmanyam Iyer";

async function openAuthorProfile(page: Page, name: string) {
  await selectTab(page, "Campus");
  await page
    .getByRole("button", { name: `More for the post by ${name}` })
    .first()
    .click();
  await pressButton(page, "View profile");
  await page.getByRole("button", { name: "Report profile" }).waitFor();
}

test("profile and report", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await openAuthorProfile(page, "Mira Kapoor");
  await page.locator("img").filter({ visible: true }).first().waitFor();
  await captureScreen(page, "people-profile");

  await pressButton(page, "Report profile");
  await pressButton(page, "Send report");
  await captureScreen(page, "people-report-no-reason");
  await page.getByRole("radio", { name: /^Harassment/ }).click();
  await captureScreen(page, "people-report");
});

test("edit profile", async ({ openDevice }) => {
  const page = await openDevice("mira");
  await pressSettingsRow(page, "Edit profile");
  await captureScreen(page, "people-edit-profile");

  await fillField(page, "Name", "");
  await pressButton(page, "Save");
  await setAirplaneMode(page, true);
  await getVisibleText(page, "Saving your profile needs a connection.").waitFor();
  await captureScreen(page, "people-edit-profile-offline");
});

test("edit profile while suspended", async ({ openDevice }) => {
  const { id } = await createTestAccount(SUSPENSION);
  const page = await openDevice(id);
  await pressSettingsRow(page, "Edit profile");
  await captureScreen(page, "people-suspended");
});

test("people picker", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await selectTab(page, "Chats");
  await pressButton(page, "New chat");
  await pressButton(page, /^New group/);
  await page.getByRole("checkbox", { name: /Mira Kapoor/ }).click();
  await page.getByRole("checkbox", { name: /Jon Okafor/ }).click();
  await captureScreen(page, "people-picker");

  await fillField(page, "Search by name", "zzz");
  await getVisibleText(page, "No one by that name").waitFor();
  await captureScreen(page, "people-picker-no-match");
});

test("blocking", async ({ openDevice }) => {
  const collegeId = randomUUID();
  const viewer = await createTestAccount({ collegeId });
  const author = await createTestAccount({
    collegeId,
    displayName: LONG_NAME,
    course: "Metallurgical Engineering and Materials Science",
  });
  await createTestPost(author.user);
  const page = await openDevice(viewer.id);
  await pressSettingsRow(page, "Blocked people");
  await getVisibleText(page, "You haven’t blocked anyone").waitFor();
  await captureScreen(page, "people-blocked-empty");

  await page.reload();
  await openAuthorProfile(page, LONG_NAME);
  await captureScreen(page, "people-profile-long");

  await pressButton(page, /^Block Venkata/);
  await captureScreen(page, "people-block-sheet");

  await pressButton(page, "Block");
  await captureScreen(page, "people-profile-blocked");

  for (const displayName of ["Dev Varma", "रोहन मेहता"]) {
    const { id: userId } = await createTestAccount({ collegeId, displayName });
    await setBlock({ userId, isBlocked: true }, { user: viewer.user, now: Date.now() });
  }
  await page.reload();
  await pressSettingsRow(page, "Blocked people");
  await getVisibleText(page, "रोहन मेहता").waitFor();
  await captureScreen(page, "people-blocked");
});

test("own, deleted and unavailable profiles", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  await Promise.all([createTestPost(asha.user), createTestPost(mira.user)]);
  const page = await openDevice(asha.id);
  await selectTab(page, "Campus");

  await pressButton(page, /^Asha Rao/);
  await captureScreen(page, "people-profile-own");
  await pressButton(page, "Back");

  await getUserReference(mira.id).update({ status: "deleted" });
  await mirrorProfile(mira.id);
  await pressButton(page, /^Mira Kapoor/);
  await getVisibleText(page, "This account no longer exists.").waitFor();
  await captureScreen(page, "people-profile-deleted");

  await getUserReference(asha.id).update({ hiddenUserIds: [mira.id] });
  await getVisibleText(page, "Profile not available").waitFor();
  await captureScreen(page, "people-profile-unavailable");
});
