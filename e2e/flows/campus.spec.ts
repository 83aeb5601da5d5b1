import type { Page } from "@playwright/test";
import type { TestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../dev/fixtures/createTestPost";
import { removeReportedPost } from "../../server/src/campus/removePost";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { getBubbles, openChat } from "../support/chats";
import { createClassmates, suspendUser } from "../support/classmates";
import { expect, test } from "../support/fixtures";
import { choosePhotoFile } from "../support/media";

async function openCampus(openDevice: (userId: string) => Promise<Page>, account: TestAccount) {
  const page = await openDevice(account.id);
  await selectTab(page, "Campus");
  return page;
}

test("acceptance check 8: a user is in Free now only while sharing is on", async ({
  openDevice,
}) => {
  const { asha, mira } = await createClassmates();
  const ashaPhone = await openCampus(openDevice, asha);
  const miraPhone = await openCampus(openDevice, mira);
  await pressButton(ashaPhone, /Free for a bit/);
  await pressButton(miraPhone, /Free for a bit/);
  await expect(getVisibleText(ashaPhone, "Nobody’s free right now")).toBeVisible();

  await miraPhone.getByRole("switch", { name: /I’m free/ }).click();
  await expect(getVisibleText(ashaPhone, "Mira Kapoor")).toBeVisible();

  await pressButton(miraPhone, "Back");
  await pressButton(miraPhone, "Profile and settings");
  await miraPhone.getByRole("switch", { name: "Share when I’m free" }).click();
  await expect(getVisibleText(ashaPhone, "Nobody’s free right now")).toBeVisible();
});

test("acceptance check 10: a block hides posts and stories in both directions", async ({
  openDevice,
}) => {
  const { asha, mira } = await createClassmates();
  await createTestPost(asha.user, { text: "Vibe by Asha" });
  await createTestPost(mira.user, { text: "Vibe by Mira" });
  await createTestPost(mira.user, { kind: "story" });
  const ashaPhone = await openCampus(openDevice, asha);
  const miraPhone = await openCampus(openDevice, mira);
  await getVisibleText(miraPhone, "Vibe by Asha").waitFor();

  await pressButton(ashaPhone, "More for the post by Mira Kapoor");
  await pressButton(ashaPhone, /^Block Mira/);
  await pressButton(ashaPhone, "Block");

  await expect(getVisibleText(ashaPhone, "Vibe by Mira")).toBeHidden();
  await expect(ashaPhone.getByRole("button", { name: /story by Mira/ })).toBeHidden();
  await expect(getVisibleText(miraPhone, "Vibe by Asha")).toBeHidden();
});

test("a photo vibe posted offline reaches a classmate behind the pill", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  await createTestPost(mira.user, { text: "Earlier vibe" });
  const ashaPhone = await openCampus(openDevice, asha);
  const miraPhone = await openCampus(openDevice, mira);
  await getVisibleText(miraPhone, "Earlier vibe").waitFor();
  await setAirplaneMode(ashaPhone, true);

  await pressButton(ashaPhone, "Post a vibe");
  await fillField(ashaPhone, "Your vibe", "छत पर मिलो 🌇");
  await pressButton(ashaPhone, "Add a photo");
  await choosePhotoFile(ashaPhone, () => pressButton(ashaPhone, "Choose from library"));
  await ashaPhone.getByRole("button", { name: "Remove photo" }).waitFor();
  await pressButton(ashaPhone, "Post to Campus");
  await getVisibleText(ashaPhone, "Waiting to send").waitFor();
  await setAirplaneMode(ashaPhone, false);
  await pressButton(miraPhone, "1 new vibe");

  await expect(getVisibleText(miraPhone, "छत पर मिलो 🌇")).toBeVisible();
  await expect(miraPhone.getByLabel("Photo by Asha Rao")).toBeVisible();
});

test("a removed vibe leaves an older page of the feed", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  const oldestPost = await createTestPost(mira.user, { text: "Oldest vibe", createdAt: 1 });
  await Promise.all(
    Array.from({ length: 33 }, (_, index) =>
      createTestPost(mira.user, { text: `Vibe ${index}.`, createdAt: 1000 + index }),
    ),
  );
  const page = await openCampus(openDevice, asha);
  await getVisibleText(page, "Vibe 32.").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(getVisibleText(page, "Oldest vibe")).toBeVisible({ timeout: 500 });
  }).toPass();

  await removeReportedPost(oldestPost.id);

  await expect(getVisibleText(page, "Oldest vibe")).toBeHidden();
  await expect(getVisibleText(page, "Vibe 0.")).toBeVisible();
});

test("stepping through a classmate's stories marks them as seen", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  await createTestPost(mira.user, { kind: "story", text: "First story" });
  await createTestPost(mira.user, { kind: "story", text: "Second story" });
  const page = await openCampus(openDevice, asha);

  await pressButton(page, "New story by Mira Kapoor");
  await pressButton(page, "Next story");
  await getVisibleText(page, "Second story").waitFor();
  await pressButton(page, "Next story");

  await expect(
    page.getByRole("button", { name: "Story by Mira Kapoor", exact: true }),
  ).toBeVisible();
});

test("a reply to a new story starts a DM with its author", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  const ashaPhone = await openCampus(openDevice, asha);
  const miraPhone = await openCampus(openDevice, mira);
  await pressButton(miraPhone, "Add story");
  await fillField(miraPhone, "Your story, for 24 hours", "Portfolio handed in");
  await pressButton(miraPhone, "Share to Campus");

  await pressButton(ashaPhone, "New story by Mira Kapoor");
  await fillField(ashaPhone, "Reply to Mira…", "Well done");
  await pressButton(ashaPhone, "Send reply");

  await openChat(miraPhone, "Asha Rao");
  await expect(getBubbles(miraPhone)).toHaveText([/Replying to your story: Well done/]);
});

test("a vibe that its author deletes leaves a classmate's feed", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  await createTestPost(asha.user, { text: "Vibe by Asha" });
  const ashaPhone = await openCampus(openDevice, asha);
  const miraPhone = await openCampus(openDevice, mira);
  await getVisibleText(miraPhone, "Vibe by Asha").waitFor();

  await pressButton(ashaPhone, "More for the post by Asha Rao");
  await pressButton(ashaPhone, "Delete");
  await pressButton(ashaPhone.getByRole("dialog", { name: "Delete this vibe?" }), "Delete");

  await expect(getVisibleText(miraPhone, "Your campus is quiet")).toBeVisible();
});

test("a vibe queued before a suspension says why it was refused", async ({ openDevice }) => {
  const { asha } = await createClassmates();
  const page = await openCampus(openDevice, asha);
  await pressButton(page, "Post the first vibe");
  await setAirplaneMode(page, true);
  await fillField(page, "Your vibe", "Hello");
  await pressButton(page, "Post to Campus");

  await suspendUser(asha.id);
  await setAirplaneMode(page, false);

  await expect(getVisibleText(page, "while your account is suspended")).toBeVisible();
});
