import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { getUserReference } from "../../server/src/users/userDocuments";
import { pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { createStudentWithMarks, openSubject } from "../support/attendanceFixtures";
import { captureScreen } from "../support/captureScreen";
import { getChatRow, getStatusIcon, openChat, openMessageMenu, sendText } from "../support/chats";
import { test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";
import { createMediaChat } from "../support/mediaChat";
import { openSplits } from "../support/moneyActions";
import { rewriteQueries } from "../support/rewriteQueries";

test("shared data that is loading, offline or failed", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await selectTab(page, "Chats");
  await getChatRow(page, "Mira Kapoor").waitFor();
  await holdQueries(page);

  await selectTab(page, "Campus");
  await captureScreen(page, "campus-loading");
  await openSplits(page);
  await captureScreen(page, "splits-loading");
  await openChat(page, "Mira Kapoor");
  await captureScreen(page, "chats-loading");
  await pressButton(page, "Back");

  await setAirplaneMode(page, true);
  await pressButton(page, "New chat");
  await getVisibleText(page, "That didn’t load").waitFor();
  await captureScreen(page, "people-search-failed");
  await pressButton(page, "Back");
  await selectTab(page, "Campus");
  await captureScreen(page, "campus-offline");
});

test("a feed that fails to load", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await rewriteQueries(page, "posts", "deniedCollection");

  await selectTab(page, "Campus");

  await getVisibleText(page, "That didn’t load").waitFor();
  await captureScreen(page, "campus-failed");
});

test("a chat list that fails to load", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await rewriteQueries(page, "conversations", "deniedCollection");

  await page.reload();
  await selectTab(page, "Chats");

  await getVisibleText(page, "That didn’t load").waitFor();
  await captureScreen(page, "chats-list-failed");
});

test("a moderation queue with no reports", async ({ openDevice }) => {
  const page = await openDevice("moderator");
  await rewriteQueries(page, "open", "unusedState");

  await pressSettingsRow(page, "Moderation");

  await getVisibleText(page, "All clear").waitFor();
  await captureScreen(page, "moderation-all-clear");
});

test("a lecture chat whose subject has not synced", async ({ openDevice }) => {
  const page = await openDevice(await createStudentWithMarks(3, 1, { code: null }));
  await openSubject(page, "Algorithms");
  await page.route(/\/Write\/channel|:commit/, (route) => route.abort());
  await pressButton(page, "Edit subject");
  await fillField(page, "Code", "CS 999");
  await pressButton(page, "Save");

  await pressButton(page, "Lecture chat");

  await getVisibleText(page, "Joining the lecture chat").waitFor();
  await captureScreen(page, "chats-joining-lecture");
});

test("message details with read receipts off", async ({ openDevice }) => {
  const { ashaId } = await createMediaChat();
  await getUserReference(ashaId).update({ readReceipts: false });
  const page = await openDevice(ashaId);
  await openChat(page, "Mira Kapoor");
  await sendText(page, "On my way");
  await getStatusIcon(page, "On my way", "Sent").waitFor();

  await openMessageMenu(page, "On my way");
  await pressButton(page, "Read by");

  await captureScreen(page, "chats-receipts-off");
});
