import { randomUUID } from "node:crypto";
import type { Page, Request } from "@playwright/test";
import { setMailOutage } from "../../dev/backend/mailServer";
import { TEST_PROFILE } from "../../dev/backend/profiles";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestSplitGroup } from "../../dev/fixtures/createTestSplitGroup";
import { getTestEmail } from "../../dev/fixtures/testLogins";
import { getMessageCollection } from "../../server/src/chats/chatDocuments";
import { startDeletion } from "../../server/src/dataRights/startDeletion";
import { listOwnerMedia } from "../../server/src/media/mediaFiles";
import { getUserReference } from "../../server/src/users/userDocuments";
import {
  enterMailedCode,
  expireSession,
  submitNewAccount,
  submitPassword,
} from "../support/accountActions";
import { getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { createStudentWithMarks } from "../support/attendanceFixtures";
import { getBubbles, getStatusIcon, openChat, sendText } from "../support/chats";
import { expect, test } from "../support/fixtures";
import { choosePhotoFile } from "../support/media";
import { createMediaChat, MEDIA_REQUEST_PATTERN } from "../support/mediaChat";
import { addEqualBill, openSplitGroup } from "../support/moneyActions";
import {
  fillStorage,
  freeStorage,
  restartWithCorruptSubject,
  restartWithInvalidEdit,
} from "../support/storageFaults";

const FIRESTORE_WRITE_PATTERN = /Firestore\/Write\//;
const API_REQUEST_PATTERN = /\/handleApiRequest/;
const TEXT = "Outside";

async function openDirectChat(openDevice) {
  const { ashaId: userId, conversationId } = await createMediaChat();
  const page: Page = await openDevice(userId);
  await openChat(page, "Mira Kapoor");
  await getBubbles(page).waitFor();

  async function listSentKinds() {
    const { docs } = await getMessageCollection(conversationId).get();
    return docs.filter(({ id }) => id !== "text").map((message) => message.get("kind"));
  }
  return { page, userId, listSentKinds };
}

/** Lets a matching request reach the server, and goes offline before its response arrives. */
function cutConnectionAfter(page: Page, url: RegExp, isMatch: (request: Request) => boolean) {
  return page.route(url, async (route) => {
    if (!isMatch(route.request())) return route.fallback();
    await route.fetch();
    await setAirplaneMode(page, true);
  });
}

/** Restarts the app and reopens its chat once `cutConnectionAfter` has acted. */
async function restartAfterCut(page: Page, url: RegExp) {
  await getVisibleText(page, "Offline").waitFor();
  await page.reload();
  await page.unroute(url);
  await openChat(page, "Mira Kapoor");
  await setAirplaneMode(page, false);
}

function listStoredKeys(page: Page, part: string): Promise<string[]> {
  return page.evaluate(
    (text) => Object.keys(localStorage).filter((key) => key.includes(text)),
    part,
  );
}

async function expireWithQueuedText(page: Page, userId: string) {
  await page.route(FIRESTORE_WRITE_PATTERN, (route) => route.abort());
  await sendText(page, TEXT);
  await expireSession(page, userId);
  await page.unroute(FIRESTORE_WRITE_PATTERN);
  await pressButton(page, "Sign in");
}

test("a message whose acknowledgement is cut off arrives once", async ({ openDevice }) => {
  const { page, listSentKinds } = await openDirectChat(openDevice);
  await cutConnectionAfter(page, FIRESTORE_WRITE_PATTERN, (request) =>
    request.postData()?.includes(TEXT),
  );

  await sendText(page, TEXT);
  await restartAfterCut(page, FIRESTORE_WRITE_PATTERN);

  await expect.poll(() => listStoredKeys(page, "/outbox/")).toEqual([]);
  await expect(getStatusIcon(page, TEXT, "Sent")).toHaveCount(1);
  expect(await listSentKinds()).toEqual(["text"]);
});

test("a photo whose upload is cut off is stored once after a restart", async ({ openDevice }) => {
  const { page, userId, listSentKinds } = await openDirectChat(openDevice);
  await cutConnectionAfter(page, MEDIA_REQUEST_PATTERN, (request) => request.method() === "PUT");

  await choosePhotoFile(page, () => pressButton(page, "Take a photo"));
  await pressButton(page, "Send photo");
  await restartAfterCut(page, MEDIA_REQUEST_PATTERN);

  await expect.poll(listSentKinds).toEqual(["photo"]);
  expect(await listOwnerMedia(userId, Date.now())).toHaveLength(1);
});

test("a throttled message waits and is then sent", async ({ openDevice }) => {
  const { page, userId } = await openDirectChat(openDevice);
  await getUserReference(userId).update({ throttledUntil: Number.MAX_SAFE_INTEGER });

  await Promise.all([page.waitForResponse(API_REQUEST_PATTERN), sendText(page, TEXT)]);
  await expect(getStatusIcon(page, TEXT, "Queued")).toBeVisible();
  await getUserReference(userId).update({ throttledUntil: 0 });

  await expect(getStatusIcon(page, TEXT, "Sent")).toBeVisible();
});

test("a bill stays pending while Functions is down, and then counts once", async ({
  openDevice,
}) => {
  const { id, user } = await createTestAccount();
  await createTestSplitGroup(user, { guestNames: ["Ravi"] });
  const page = await openDevice(id);
  await openSplitGroup(page);
  await page.route(API_REQUEST_PATTERN, (route) => route.fulfill({ status: 503 }));

  await Promise.all([
    page.waitForResponse(API_REQUEST_PATTERN),
    addEqualBill(page, "86.40", "Taxi"),
  ]);
  await expect(page.getByRole("button", { name: /^Taxi.*Pending/ })).toBeVisible();
  await page.unroute(API_REQUEST_PATTERN);

  await expect(page.getByRole("button", { name: /^You are owed ₹43\.20$/ })).toBeVisible();
});

test("sign-up explains that SMTP is down, and keeps the form for a retry", async ({
  openDevice,
}) => {
  const email = getTestEmail(randomUUID());
  const page = await openDevice();
  setMailOutage(TEST_PROFILE, email, true);

  await submitNewAccount(page, email);
  await expect(getVisibleText(page, "We couldn’t send the e-mail")).toBeVisible();
  setMailOutage(TEST_PROFILE, email, false);
  await pressButton(page, "Continue");
  await enterMailedCode(page, email);

  await expect(getVisibleText(page, "Date of birth")).toBeVisible();
});

test("a mark made while storage is full is stored once there is space", async ({ openDevice }) => {
  const page = await openDevice(await createStudentWithMarks(0, 0));
  await page.getByRole("button", { name: "Went, Algorithms" }).waitFor();
  await setAirplaneMode(page, true);
  await fillStorage(page);

  await pressButton(page, "Went, Algorithms");
  await expect(getVisibleText(page, "Can’t save on this phone")).toBeVisible();
  await freeStorage(page);
  await expect(getVisibleText(page, "Can’t save on this phone")).toBeHidden();
  await page.reload();

  await expect(getVisibleText(page, "100%")).toBeVisible();
});

test("a corrupt record is reported and pulled again", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(0, 0);
  const page = await openDevice(userId);

  await restartWithCorruptSubject(page, userId);

  await expect(getVisibleText(page, "Some saved data was damaged")).toBeVisible();
  await expect(getVisibleText(page, "Algorithms")).toBeVisible();
});

test("discarding a refused edit restores the synced record", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(0, 0);
  const page = await openDevice(userId);
  await restartWithInvalidEdit(page, userId);

  await pressButton(page, "Review");
  await pressButton(page, /^Discard/);

  await expect(getVisibleText(page, "Algorithms")).toBeVisible();
  await expect(getVisibleText(page, "didn’t sync")).toBeHidden();
});

test("a message queued when the token expires is sent after sign-in", async ({ openDevice }) => {
  const { page, userId, listSentKinds } = await openDirectChat(openDevice);
  await expireWithQueuedText(page, userId);

  await submitPassword(page, getTestEmail(userId));

  await expect.poll(listSentKinds).toEqual(["text"]);
});

test("a switch of account warns of a queued message, then leaves no trace", async ({
  openDevice,
}) => {
  const { page, userId, listSentKinds } = await openDirectChat(openDevice);
  await expireWithQueuedText(page, userId);

  await submitPassword(page, (await createTestAccount()).email);
  await expect(getVisibleText(page, /ha(s|ve)n’t synced/)).toBeVisible();
  await pressButton(page, "Switch account anyway");
  await expect.poll(() => listStoredKeys(page, userId)).toEqual([]);
  await selectTab(page, "Chats");

  await expect(page.getByText("Mira Kapoor")).toHaveCount(0);
  expect(await listSentKinds()).toEqual([]);
});

test("a phone that was closed during the deletion is cleared when it opens", async ({
  openDevice,
}) => {
  const { id } = await createTestAccount();
  const page = await openDevice(id);
  const appUrl = page.url();
  await page.goto("about:blank");
  await startDeletion(id, Date.now());

  await page.goto(appUrl);

  await expect(getVisibleText(page, "Your account has been deleted.")).toBeVisible();
  expect(await listStoredKeys(page, id)).toEqual([]);
});
