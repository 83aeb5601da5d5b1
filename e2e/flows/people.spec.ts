import type { Page } from "@playwright/test";
import { createTestPost } from "../../dev/fixtures/createTestPost";
import { mirrorProfile, profilesCollection } from "../../server/src/people/mirrorProfile";
import { getUserReference } from "../../server/src/users/userDocuments";
import { pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { getStatusIcon, sendText } from "../support/chats";
import { createClassmates } from "../support/classmates";
import { expect, test } from "../support/fixtures";
import { choosePhotoFile } from "../support/media";

async function createClassmatesWithPost() {
  const { asha, mira } = await createClassmates();
  await createTestPost(mira.user, { text: "Vibe by Mira" });
  return { asha, mira };
}

async function openAuthorProfile(page: Page) {
  await selectTab(page, "Campus");
  await pressButton(page, /^More for the post by [^…]/);
  await pressButton(page, "View profile");
}

test("an edited name and photo reach a classmate", async ({ openDevice }) => {
  const { asha, mira } = await createClassmatesWithPost();
  const [ashaPhone, miraPhone] = await Promise.all([openDevice(asha.id), openDevice(mira.id)]);

  await pressSettingsRow(miraPhone, "Edit profile");
  await pressButton(miraPhone, "Add photo");
  await choosePhotoFile(miraPhone, () => pressButton(miraPhone, "Choose from library"));
  await miraPhone.getByRole("button", { name: "Change photo" }).waitFor();
  await fillField(miraPhone, "Name", "  मीरा कपूर ");
  await pressButton(miraPhone, "Save");
  await expect
    .poll(async () => (await profilesCollection.doc(mira.id).get()).get("displayName"))
    .toBe("मीरा कपूर");

  const photoResponse = ashaPhone.waitForResponse(
    (response) =>
      response.url().includes("/handleMediaRequest/") && response.request().method() === "GET",
  );
  await openAuthorProfile(ashaPhone);
  await expect(ashaPhone.getByRole("heading", { name: "मीरा कपूर" })).toBeVisible();
  expect((await photoResponse).status()).toBe(200);
});

test("a block made offline outlasts a restart, until it is lifted in Settings", async ({
  openDevice,
}) => {
  const { asha } = await createClassmatesWithPost();
  const page = await openDevice(asha.id);
  await openAuthorProfile(page);
  await setAirplaneMode(page, true);

  await pressButton(page, "Block Mira Kapoor");
  await pressButton(page, "Block");
  await getVisibleText(page, "You blocked Mira Kapoor").waitFor();
  await page.reload();
  await selectTab(page, "Campus");
  await expect(getVisibleText(page, "Your campus is quiet")).toBeVisible();

  await setAirplaneMode(page, false);
  await pressSettingsRow(page, "Blocked people");
  await pressButton(page, "Unblock Mira Kapoor");
  await pressButton(page, "Unblock");
  await getVisibleText(page, "You haven’t blocked anyone").waitFor();
  await page.reload();
  await selectTab(page, "Campus");
  await expect(getVisibleText(page, "Vibe by Mira")).toBeVisible();
});

test("opening a DM replaces a cached name", async ({ openDevice }) => {
  const { asha, mira } = await createClassmatesWithPost();
  const page = await openDevice(asha.id);
  await selectTab(page, "Campus");
  await pressButton(page, "More for the post by Mira Kapoor");
  await getUserReference(mira.id).update({ displayName: "Mira Sethi" });
  await mirrorProfile(mira.id);

  await pressButton(page, "Reply by message");

  await expect(getVisibleText(page, "Mira Sethi")).toBeVisible();
});

test("a profile's Message button opens a new DM", async ({ openDevice }) => {
  const page = await openDevice((await createClassmatesWithPost()).asha.id);
  await openAuthorProfile(page);

  await pressButton(page, "Message");
  await sendText(page, "Hello");

  await expect(getStatusIcon(page, "Hello", "Sent")).toBeVisible();
});
