import type { Page } from "@playwright/test";
import { buildMessage } from "../../dev/fixtures/buildChats";
import { buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import {
  createTestConversation,
  createTestMessage,
  writeTestMessages,
} from "../../dev/fixtures/chatFixtures";
import { getMessageCollection, parseMessage } from "../../server/src/chats/chatDocuments";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { getDownloadStatus } from "../../server/test/mediaClients";
import { signInClient } from "../../server/test/testClients";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import {
  getBubbles,
  getChatRow,
  getStatusIcon,
  openChat,
  openMessageMenu,
  sendText,
} from "../support/chats";
import { createClassmates } from "../support/classmates";
import { expect, test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";
import { choosePhotoFile } from "../support/media";

async function createDirectChat() {
  const { asha, mira } = await createClassmates();
  const { id } = await createTestConversation({ memberIds: [asha.id, mira.id] });
  await createTestMessage(id, { senderId: mira.id, body: "Lunch?" });
  return { asha, mira, conversationId: id };
}

async function createLongChat() {
  const { asha, mira, conversationId } = await createDirectChat();
  const messages = Array.from({ length: 45 }, (_, index) =>
    buildMessage({
      id: `message-${index}`,
      senderId: asha.id,
      body: `Note ${index}.`,
      createdAt: index + 1,
    }),
  );
  await writeTestMessages(conversationId, messages);
  return { asha, mira, conversationId };
}

async function openChatOnTwoDevices(openDevice: (userId: string) => Promise<Page>) {
  const { asha, mira, conversationId } = await createDirectChat();
  const [ashaPage, miraPage] = await Promise.all([openDevice(asha.id), openDevice(mira.id)]);
  await openChat(miraPage, "Asha Rao");
  await openChat(ashaPage, "Mira Kapoor");
  return { ashaPage, miraPage, conversationId };
}

async function listStoredMessages(conversationId: string) {
  const { docs } = await getMessageCollection(conversationId).orderBy("createdAt").get();
  return docs.map(parseMessage);
}

async function sendPhoto(page: Page, menuItem: string | RegExp): Promise<void> {
  await pressButton(page, "Attach");
  await choosePhotoFile(page, () => pressButton(page.getByRole("dialog"), menuItem));
  await pressButton(page, "Send photo");
}

test("acceptance check 9: an opened view-once photo cannot be reopened and is not found", async ({
  openDevice,
}) => {
  const { asha, mira, conversationId } = await createDirectChat();
  const [ashaPage, miraPage] = await Promise.all([openDevice(asha.id), openDevice(mira.id)]);
  await openChat(ashaPage, "Mira Kapoor");
  await sendPhoto(ashaPage, /^View-once photo/);

  await openChat(miraPage, "Asha Rao");
  await getBubbles(miraPage, "View-once photo").click();
  await pressButton(miraPage, "Open photo");
  await expect(getVisibleText(miraPage, "No screenshots")).toBeVisible();
  await pressButton(miraPage, "Close");
  await getBubbles(miraPage, "Opened").click();

  await expect(getVisibleText(miraPage, "A view-once photo opens one time")).toBeVisible();
  await expect(getBubbles(ashaPage, "Opened")).toBeVisible();
  const mediaUrl = String((await listStoredMessages(conversationId)).at(-1)?.mediaUrl);
  expect(mediaUrl).toMatch(/^media\//);
  expect(await getDownloadStatus(await signInClient(mira), mediaUrl)).toBe(404);
});

test("acceptance check 10: a block hides messages and prevents a DM", async ({ openDevice }) => {
  const { asha, mira } = await createDirectChat();
  const group = await createTestConversation({
    type: "group",
    name: "Flat 4B",
    memberIds: [asha.id, mira.id],
  });
  await createTestMessage(group.id, { senderId: asha.id, body: "Rent is due" });
  await createTestMessage(group.id, { senderId: mira.id, body: "Not paying" });
  const [ashaPage, miraPage] = await Promise.all([openDevice(asha.id), openDevice(mira.id)]);
  await openChat(miraPage, "Asha Rao");
  await openChat(ashaPage, "Flat 4B");

  await openMessageMenu(ashaPage, "Not paying");
  await pressButton(ashaPage, "Block Mira Kapoor");
  await pressButton(ashaPage, "Block");

  await expect(getBubbles(ashaPage)).toHaveText([/Rent is due/]);
  await pressButton(ashaPage, "Back");
  await expect(getChatRow(ashaPage, "Flat 4B")).toContainText("Rent is due");
  await expect(getChatRow(ashaPage, "Mira Kapoor")).toBeHidden();
  await expect(getVisibleText(miraPage, "This chat isn’t available")).toBeVisible();
  const miraClient = await signInClient(mira);
  await expect(miraClient.callApi("openDirectChat", { userId: asha.id })).rejects.toMatchObject({
    reason: "personUnavailable",
  });
});

test("acceptance check 11: a message sent in airplane mode appears exactly once", async ({
  openDevice,
}) => {
  const { ashaPage, miraPage, conversationId } = await openChatOnTwoDevices(openDevice);
  await setAirplaneMode(ashaPage, true);

  await sendText(ashaPage, "My treat");
  await expect(getStatusIcon(ashaPage, "My treat", "Queued")).toBeVisible();
  await setAirplaneMode(ashaPage, false);

  await expect(getStatusIcon(ashaPage, "My treat", "Read")).toBeVisible();
  await expect(getBubbles(ashaPage, "My treat")).toHaveCount(1);
  await expect(getBubbles(miraPage, "My treat")).toHaveCount(1);
  expect(await listStoredMessages(conversationId)).toHaveLength(2);
});

test("acceptance check 11: every kind of message survives a restart in airplane mode", async ({
  openDevice,
}) => {
  const { ashaPage, miraPage, conversationId } = await openChatOnTwoDevices(openDevice);
  await getBubbles(ashaPage, "Lunch?").waitFor();
  await setAirplaneMode(ashaPage, true);

  await sendPhoto(ashaPage, "Photo library");
  await pressButton(ashaPage, "Record a voice note");
  await pressButton(ashaPage, "Send voice note");
  await pressButton(ashaPage, "Send a GIF");
  await pressButton(ashaPage, /Chai\?/);
  await sendText(ashaPage, "My treat");
  await fillField(ashaPage, "Message", "Unfinished draft");
  await ashaPage.reload();
  await openChat(ashaPage, "Mira Kapoor");
  await expect(getStatusIcon(ashaPage, "", "Queued")).toHaveCount(4);
  await expect(ashaPage.getByRole("textbox", { name: "Message" })).toHaveValue("Unfinished draft");
  await setAirplaneMode(ashaPage, false);

  await expect(getBubbles(miraPage)).toHaveCount(5);
  await expect(
    miraPage.getByRole("button", { name: "Photo from Asha Rao", exact: true }),
  ).toBeVisible();
  const storedKinds = (await listStoredMessages(conversationId)).map((message) => message?.kind);
  expect(storedKinds).toEqual(["text", "photo", "voice", "gif", "text"]);
});

test("two students start a DM, reply, react and delete", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  const [ashaPage, miraPage] = await Promise.all([openDevice(asha.id), openDevice(mira.id)]);
  await selectTab(miraPage, "Chats");
  await getVisibleText(miraPage, "No chats yet").waitFor();
  await selectTab(ashaPage, "Chats");
  await fillField(ashaPage, "Search chats and people", "mir");
  await pressButton(ashaPage, /^Mira Kapoor/);
  await sendText(ashaPage, "Canteen at one?");

  await pressButton(miraPage, "Asha Rao Canteen at one?");
  await openMessageMenu(miraPage, "Canteen at one?");
  await pressButton(miraPage, "Reply");
  await sendText(miraPage, "See you there");

  await openMessageMenu(ashaPage, "See you there");
  await ashaPage.getByRole("radio", { name: "React with 👍" }).click();
  await expect(miraPage.getByRole("button", { name: "Reactions: 👍 1" })).toBeVisible();

  await openMessageMenu(ashaPage, "Canteen at one?");
  await pressButton(ashaPage, "Delete for everyone");
  await pressButton(ashaPage, "Delete");
  await expect(getBubbles(miraPage)).toHaveText([/No longer available.*See you there/]);
});

test("an owner creates, renames and empties a group", async ({ openDevice }) => {
  const page = await openDevice((await createClassmates()).asha.id);
  await selectTab(page, "Chats");
  await pressButton(page, "New chat");
  await pressButton(page, /^New group/);
  await page.getByRole("checkbox", { name: "Mira Kapoor" }).click();
  await pressButton(page, "Continue");
  await fillField(page, "Group name", "Flat 4B");
  await pressButton(page, "Create group");

  await pressButton(page, "Chat options");
  await pressButton(page, "Group info");
  await pressButton(page, "Rename group");
  await fillField(page, "Group name", "Flat 5C");
  await pressButton(page, "Save");
  await expect(getVisibleText(page, "Flat 5C")).toBeVisible();

  await pressButton(page, /^Mira Kapoor/);
  await pressButton(page, "Remove from group");
  await pressButton(page.getByRole("dialog", { name: "Remove Mira Kapoor?" }), "Remove from group");
  await expect(getVisibleText(page, "1 member")).toBeVisible();

  await pressButton(page, "Leave group");
  await pressButton(page.getByRole("dialog"), "Leave group");
  await expect(getVisibleText(page, "No chats yet")).toBeVisible();
});

test("a subject with a code opens its lecture chat", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  for (const [userId, code] of [
    [asha.id, "CS 101"],
    [mira.id, "cs-101"],
  ] as const) {
    await writeSyncedRecords(userId, "terms", [buildTerm({ endDate: "2999-01-01" })], Date.now());
    await writeSyncedRecords(userId, "subjects", [buildSubject({ code })], Date.now());
  }
  const page = await openDevice(asha.id);

  await openChat(page, "Algorithms");

  await expect(getVisibleText(page, "CS 101 · 2 members")).toBeVisible();
  await expect(getVisibleText(page, "Anyone at your college who adds this subject")).toBeVisible();
});

test("an older page loads without moving the messages on screen", async ({ openDevice }) => {
  const { asha } = await createLongChat();
  const page = await openDevice(asha.id);
  await openChat(page, "Mira Kapoor");
  await expect(getBubbles(page, "Lunch?")).toBeInViewport();
  const releaseQueries = await holdQueries(page);
  await getBubbles(page, "Note 40.").hover();
  await page.mouse.wheel(0, -5000);
  const loadButton = page.getByRole("button", { name: "Load earlier messages" });
  await expect(loadButton).toBeInViewport({ ratio: 1 });
  await getBubbles(page, "Note 20.").hover();
  const getTop = () =>
    getBubbles(page, "Note 20.").evaluate((element) => element.getBoundingClientRect().top);
  const initialTop = await getTop();

  releaseQueries();

  await expect(loadButton).toBeHidden();
  await expect.poll(async () => Math.abs((await getTop()) - initialTop)).toBeLessThan(5);
});

test("a quote leads to an original that is not loaded", async ({ openDevice }) => {
  const { asha, mira, conversationId } = await createLongChat();
  await createTestMessage(conversationId, {
    senderId: mira.id,
    body: "Agreed",
    replyToId: "message-3",
  });
  const page = await openDevice(asha.id);
  await openChat(page, "Mira Kapoor");

  await pressButton(page, "You Note 3.");

  await expect(getBubbles(page, "Note 3.").filter({ hasNotText: "Agreed" })).toBeInViewport();
  await pressButton(page, "Jump to latest");
  await expect(getBubbles(page, "Agreed")).toBeInViewport();
});

test("the newest message stays in view when the keyboard takes half the screen", async ({
  openDevice,
}) => {
  const page = await openDevice((await createLongChat()).asha.id);
  await openChat(page, "Mira Kapoor");
  await sendPhoto(page, "Photo library");
  await sendText(page, "My treat");
  await expect(getBubbles(page, "My treat")).toBeInViewport({ ratio: 0.9 });

  await page.setViewportSize({ width: 390, height: 422 });

  await expect(getBubbles(page, "My treat")).toBeInViewport({ ratio: 0.9 });
});
