import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { getPostAudience } from "@quadmate/common/campus/getPostAudience";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../dev/fixtures/createTestPost";
import { seedScene } from "../../dev/seed/seedMedia";
import { freeStatuses } from "../../server/src/campus/freeStatusDocuments";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { createClassmates, suspendUser } from "../support/classmates";
import { test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";
import { choosePhotoFile } from "../support/media";

const LONG_TEXT =
  "Lost: a grey backpack with a laptop, two lab records and my grandmother’s pickle jar, somewhere between the main gate and the old library on Friday evening. The laptop I can live without, the lab records are due on Monday, and the jar has to go home with me. मिल जाए तो बताना 🙏";

/** Focuses the reply field, which pauses the story, and waits for its photo. */
async function pauseStory(page: Page): Promise<void> {
  await page.getByRole("textbox").focus();
  await page.getByRole("progressbar").waitFor({ state: "hidden" });
}

test("seeded campus", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await selectTab(page, "Campus");
  await page.getByLabel("Photo by Mira Kapoor").locator("img").first().waitFor();
  await captureScreen(page, "campus-feed");

  await pressButton(page, /are free right now/);
  await captureScreen(page, "campus-free-now");
  await pressButton(page, "Back");

  await pressButton(page, "New story by Mira Kapoor");
  await pauseStory(page);
  await captureScreen(page, "campus-story");
  await page.getByRole("textbox").blur();
  await pressButton(page, "Next story");
  await pauseStory(page);
  await captureScreen(page, "campus-story-text");
  await pressButton(page, "Close");

  await selectTab(page, "Global");
  await getVisibleText(page, "Lena Vogel").waitFor();
  await captureScreen(page, "campus-global");
  await pressButton(page, "New story by Lena Vogel");
  await pauseStory(page);
  await captureScreen(page, "campus-story-global");
  await pressButton(page, "Close");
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

  const classmate = await createTestAccount({ ...college, course: null });
  await createTestPost(classmate.user, { text: "Anyone here yet?" });
  await getVisibleText(page, "Anyone here yet?").waitFor();
  await createTestPost(classmate.user);
  await getVisibleText(page, "1 new vibe").waitFor();
  await captureScreen(page, "campus-new-vibe");

  await pressButton(page, "Post a vibe");
  await fillField(page, "Your vibe", "नमस्ते 😀 ".repeat(29));
  await pressButton(page, "Post to Campus");
  await captureScreen(page, "campus-composer-too-long");
  await fillField(page, "Your vibe", "First evening on campus");
  await pressButton(page, "Add a photo");
  await choosePhotoFile(page, () => pressButton(page, "Choose from library"));
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
  await captureScreen(page, "campus-composer");

  await setAirplaneMode(page, true);
  await pressButton(page, "Post to Campus");
  await captureScreen(page, "campus-offline-queued");

  await suspendUser(id);
  await setAirplaneMode(page, false);
  await getVisibleText(page, "Not posted").scrollIntoViewIfNeeded();
  await captureScreen(page, "campus-post-refused");
});

test("long content", async ({ openDevice }) => {
  const { asha } = await createClassmates();
  const { collegeId } = asha.user;
  const { user: author } = await createTestAccount({
    collegeId,
    displayName: "Venkatanarasimha Raju Subrahmanyam Iyer",
    course: "Metallurgical Engineering and Materials Science",
  });
  const audience = getPostAudience({ scope: "campus", collegeId });
  const { mediaUrl, width, height } = await seedScene("library", { ownerId: author.id, audience });
  const photoFields = { mediaUrl, mediaW: width, mediaH: height };
  await createTestPost(author, { kind: "story", text: LONG_TEXT, ...photoFields });
  await createTestPost(author, { kind: "story", text: LONG_TEXT });
  await createTestPost(author, { text: LONG_TEXT });
  await freeStatuses.doc(author.id).set({ collegeId, until: Date.now() + 12 * MINUTE_MS });
  const page = await openDevice(asha.id);
  await selectTab(page, "Campus");
  await getVisibleText(page, author.displayName).waitFor();
  await captureScreen(page, "campus-feed-long");

  await pressButton(page, /^New story by/);
  await pauseStory(page);
  await captureScreen(page, "campus-story-long-caption");
  await page.getByRole("textbox").blur();
  await pressButton(page, "Next story");
  await pauseStory(page);
  await captureScreen(page, "campus-story-long-text");
  await pressButton(page, "Close");

  await pressButton(page, /is free right now/);
  await getVisibleText(page, "min left").waitFor();
  await setAirplaneMode(page, true);
  await getVisibleText(page, "This list may be out of date.").waitFor();
  await captureScreen(page, "campus-free-now-offline");
});

test("slow and lost connection", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await selectTab(page, "Campus");
  await page.getByRole("button", { name: "New story by Jon Okafor" }).waitFor();
  await holdQueries(page);
  await pressButton(page, /are free right now/);
  await captureScreen(page, "campus-free-now-loading");
  await pressButton(page, "Back");

  await setAirplaneMode(page, true);
  await pressButton(page, "New story by Jon Okafor");
  await pauseStory(page);
  await getVisibleText(page, "This photo didn’t load").waitFor();
  await captureScreen(page, "campus-story-failed");
  await pressButton(page, "Close");

  await pressButton(page, "Add story");
  await pressButton(page, "Share to Campus");
  await captureScreen(page, "campus-story-composer-empty");
});

test("suspended user", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  await createTestPost(mira.user);
  await createTestPost(mira.user, { kind: "story" });
  await suspendUser(asha.id);
  const page = await openDevice(asha.id);
  await selectTab(page, "Campus");
  await getVisibleText(page, "Mira Kapoor").waitFor();
  await captureScreen(page, "campus-suspended");

  await pressButton(page, /Nobody’s free right now/);
  await getVisibleText(page, "People show up here").waitFor();
  await captureScreen(page, "campus-free-now-suspended");
});
