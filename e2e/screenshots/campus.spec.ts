import { randomUUID } from "node:crypto";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../dev/fixtures/createTestPost";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { suspendUser } from "../support/classmates";
import { test } from "../support/fixtures";
import { choosePhotoFile } from "../support/media";

test("seeded campus", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await selectTab(page, "Campus");
  await page.getByLabel("Photo by Mira Kapoor").locator("img").first().waitFor();
  await captureScreen(page, "campus-feed");

  await pressButton(page, /are free right now/);
  await captureScreen(page, "campus-free-now");
  await pressButton(page, "Back");

  // A focused reply field pauses the story.
  await pressButton(page, "New story by Mira Kapoor");
  await page.getByRole("textbox").focus();
  await captureScreen(page, "campus-story");
  await page.getByRole("textbox").blur();
  await pressButton(page, "Next story");
  await page.getByRole("textbox").focus();
  await captureScreen(page, "campus-story-text");
  await pressButton(page, "Close");

  await selectTab(page, "Global");
  await getVisibleText(page, "Lena Vogel").waitFor();
  await captureScreen(page, "campus-global");
  await pressButton(page, "More for the post by Lena Vogel");
  await captureScreen(page, "campus-post-menu");
});

test("new campus", async ({ openDevice }) => {
  const college = {
    collegeId: randomUUID(),
    collegeName: "Санкт-Петербургский государственный электротехнический университет",
  };
  const { id } = await createTestAccount({
    ...college,
    displayName: "Александра Константинопольская-Иванова",
  });
  const page = await openDevice(id);
  await selectTab(page, "Campus");
  await getVisibleText(page, "Your campus is quiet").waitFor();
  await captureScreen(page, "campus-empty");

  await pressButton(page, /Free for a bit/);
  await page.getByRole("switch").click();
  await getVisibleText(page, "I’m free until").waitFor();
  await captureScreen(page, "campus-free-now-empty");
  await pressButton(page, "Back");

  const classmate = await createTestAccount(college);
  await createTestPost(classmate.user, { text: "Anyone here yet?" });
  await getVisibleText(page, "Anyone here yet?").waitFor();
  await createTestPost(classmate.user);
  await getVisibleText(page, "1 new vibe").waitFor();

  await pressButton(page, "Post a vibe");
  await fillField(page, "Your vibe", "नमस्ते 😀 ".repeat(29));
  await pressButton(page, "Post");
  await captureScreen(page, "campus-composer-too-long");
  await fillField(page, "Your vibe", "First evening on campus");
  await pressButton(page, "Add a photo");
  await choosePhotoFile(page, () => pressButton(page, "Choose from library"));
  await captureScreen(page, "campus-composer");

  await setAirplaneMode(page, true);
  await pressButton(page, "Post");
  await captureScreen(page, "campus-offline-queued");

  await suspendUser(id);
  await setAirplaneMode(page, false);
  await getVisibleText(page, "Not posted").scrollIntoViewIfNeeded();
  await captureScreen(page, "campus-post-refused");
});

test("suspended user", async ({ openDevice }) => {
  const { id } = await createTestAccount({
    status: "suspended",
    statusReason: "spam",
    suspendedUntil: Date.now() + DAY_MS,
  });
  const page = await openDevice(id);
  await selectTab(page, "Campus");
  await getVisibleText(page, "Mira Kapoor").waitFor();
  await captureScreen(page, "campus-suspended");
});
