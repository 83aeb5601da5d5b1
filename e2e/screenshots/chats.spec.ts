import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import type { User } from "@quadmate/common/users/user";
import { buildMessage } from "../../dev/fixtures/buildChats";
import {
  createTestConversation,
  createTestMessage,
  createTestPhoto,
  writeTestMessages,
} from "../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { seedVoiceNote } from "../../dev/seed/seedMedia";
import { conversations } from "../../server/src/chats/chatDocuments";
import { removeMember } from "../../server/src/chats/removeMember";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { getBubbles, getChatRow, openChat, openMessageMenu, sendText } from "../support/chats";
import { suspendUser } from "../support/classmates";
import { test } from "../support/fixtures";
import { choosePhotoFile } from "../support/media";

const GROUP_NAME = "Final-year capstone: autonomous canteen robot";

async function createPerson(displayName: string, overrides: Partial<User> = {}): Promise<string> {
  return (await createTestAccount({ displayName, collegeId: randomUUID(), ...overrides })).id;
}

function writeRecentMessages(
  conversationId: string,
  contents: Parameters<typeof buildMessage>[0][],
) {
  const startedAt = Date.now() - contents.length * MINUTE_MS;
  return writeTestMessages(
    conversationId,
    contents.map((content, index) =>
      buildMessage({
        id: `message-${index}`,
        createdAt: startedAt + index * MINUTE_MS,
        ...content,
      }),
    ),
  );
}

async function createDirectChat() {
  const userId = await createPerson("Asha Rao");
  const peerId = await createPerson("Mira Kapoor", { course: "Design" });
  const { id } = await createTestConversation({ memberIds: [userId, peerId] });
  const voiceNote = await seedVoiceNote({
    ownerId: peerId,
    audience: { kind: "conversation", conversationId: id },
  });
  await conversations
    .doc(`${id}/readReceipts/${peerId}`)
    .set({ userId: peerId, lastReadAt: Date.now() });
  await writeRecentMessages(id, [
    { senderId: userId, body: "Made it to the roof?" },
    { ...(await createTestPhoto(id, peerId, "photo")), reactions: [{ userId, emoji: "😍" }] },
    { senderId: peerId, kind: "voice", ...voiceNote },
    await createTestPhoto(id, peerId, "viewonce"),
    { senderId: userId, body: "Yes! Canteen after class?", replyToId: "message-2" },
  ]);
  return userId;
}

async function createGroup() {
  const userId = await createPerson("Asha Rao");
  const longNameId = await createPerson("Venkatanarasimha Rajuvaripeta Subramanya");
  const japaneseId = await createPerson("佐藤 美咲");
  const memberIds = [userId, longNameId, japaneseId, await createPerson("نور الهدى حداد")];
  const { id } = await createTestConversation({
    type: "group",
    name: GROUP_NAME,
    ownerId: userId,
    memberIds,
  });
  await conversations
    .doc(`${id}/readReceipts/${japaneseId}`)
    .set({ userId: japaneseId, lastReadAt: Date.now() });
  await writeRecentMessages(id, [
    { senderId: null, body: "I’m off to Lisbon, good luck all" },
    {
      senderId: longNameId,
      body: "The motor datasheet is at https://example.org/datasheets/brushless-dc-motor-controller-rev-c.pdf, page 14 has the wiring.",
    },
    { senderId: longNameId, body: null, removed: true },
    {
      senderId: userId,
      body: "Demo is on Friday",
      reactions: [
        { userId: japaneseId, emoji: "🔥" },
        { userId: longNameId, emoji: "😮" },
      ],
    },
    { senderId: japaneseId, body: "了解です！スライドは私が作ります。", replyToId: "message-3" },
    { senderId: japaneseId, kind: "gif", clipId: "celebrate", w: 480, h: 480 },
  ]);
  return { userId, conversationId: id };
}

test("chat list", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await selectTab(page, "Chats");
  await getChatRow(page, "Mira Kapoor").waitFor();
  await getChatRow(page, "Mira Kapoor").locator("img").waitFor();
  await captureScreen(page, "chats-list");

  await fillField(page, "Search chats and people", "al");
  await getChatRow(page, "Sana Ali").waitFor();
  await captureScreen(page, "chats-search");

  await openChat(page, "Algorithms");
  await getVisibleText(page, "Theo Hart").waitFor();
  await captureScreen(page, "chats-lecture");

  await pressButton(page, /^Algorithms/);
  await captureScreen(page, "chats-lecture-info");
});

test("starting a chat", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount({ displayName: "Zoya Khan" })).id);
  await selectTab(page, "Chats");
  await getVisibleText(page, "No chats yet").waitFor();
  await captureScreen(page, "chats-empty");

  await pressButton(page, "New chat");
  await getVisibleText(page, "Jon Okafor").waitFor();
  await captureScreen(page, "chats-new");

  await pressButton(page, /^New group/);
  await page.getByRole("checkbox", { name: "Jon Okafor" }).first().click();
  await captureScreen(page, "chats-new-group");

  await pressButton(page, "Continue");
  await pressButton(page, "Create group");
  await captureScreen(page, "chats-group-name");
});

test("first message", async ({ openDevice }) => {
  const memberIds = [await createPerson("Asha Rao"), await createPerson("Jon Okafor")];
  const { id } = await createTestConversation({ type: "group", name: "Flat 4B", memberIds });
  const page = await openDevice(memberIds[0]);
  await openChat(page, "Flat 4B");
  await captureScreen(page, "chats-no-messages");

  await pressButton(page, "Back");
  await createTestMessage(id, { senderId: memberIds[1], body: "Who finished the milk?" });
  await getVisibleText(page, "Jon Okafor: Who finished the milk?").waitFor();
  await captureScreen(page, "chats-banner");
});

test("direct chat", async ({ openDevice }) => {
  const page = await openDevice(await createDirectChat());
  await openChat(page, "Mira Kapoor");
  await getBubbles(page, "Canteen").waitFor();
  await captureScreen(page, "chats-conversation");

  await pressButton(page, "Attach");
  await captureScreen(page, "chats-attach");
  await choosePhotoFile(page, () => pressButton(page, "Photo library"), "canteen");
  await fillField(page, "Caption", "Saved you a seat");
  await captureScreen(page, "chats-send-photo");

  await setAirplaneMode(page, true);
  await pressButton(page, "Send photo");
  await getBubbles(page, "Saved you a seat").waitFor();
  await sendText(page, "My treat");
  await pressButton(page, "Record a voice note");
  await captureScreen(page, "chats-offline");
});

test("refused message", async ({ openDevice }) => {
  const userId = await createDirectChat();
  const page = await openDevice(userId);
  await openChat(page, "Mira Kapoor");
  await getBubbles(page, "Canteen").waitFor();
  await setAirplaneMode(page, true);
  await sendText(page, "My treat");
  await suspendUser(userId);
  await setAirplaneMode(page, false);
  await page.getByRole("button", { name: "Retry" }).waitFor();
  await captureScreen(page, "chats-suspended");
});

test("group chat", async ({ openDevice }) => {
  const { userId, conversationId } = await createGroup();
  const page = await openDevice(userId);
  await openChat(page, GROUP_NAME);
  await getVisibleText(page, "佐藤 美咲").waitFor();
  await captureScreen(page, "chats-group");

  await openMessageMenu(page, "Demo is on Friday");
  await captureScreen(page, "chats-message-menu");
  await pressButton(page, "Read by");
  await getVisibleText(page, "Read by 1").waitFor();
  await captureScreen(page, "chats-message-details");
  await page.getByRole("button", { name: "Dismiss" }).click({ position: { x: 10, y: 10 } });

  await openMessageMenu(page, "了解です");
  await pressButton(page, "Reply");
  await fillField(page, "Message", "Perfect, I’ll book the seminar room for a dry run");
  await captureScreen(page, "chats-reply");

  await pressButton(page, new RegExp(`^${GROUP_NAME}`));
  await captureScreen(page, "chats-group-info");

  await removeMember(conversationId, userId);
  await getVisibleText(page, "This chat isn’t available").waitFor();
  await captureScreen(page, "chats-unavailable");
});
