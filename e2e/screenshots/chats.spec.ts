import { DAY_MS } from "@quadmate/common/dates/durations";
import { createTestConversation, createTestMessage } from "../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { SEED_COLLEGE } from "../../dev/seed/seedPeople";
import { anonymizeChatUser } from "../../server/src/chats/anonymizeChatUser";
import { removeMember } from "../../server/src/chats/removeMember";
import {
  dismissSheet,
  fillField,
  getVisibleText,
  pressButton,
  selectTab,
} from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import {
  getBubbles,
  getChatRow,
  openChat,
  openMessageMenu,
  openRowMenu,
  sendText,
} from "../support/chats";
import {
  createDirectChatScene,
  createGroupScene,
  createPerson,
  GROUP_NAME,
} from "../support/chatScenes";
import { suspendUser } from "../support/classmates";
import { test } from "../support/fixtures";
import { choosePhotoFile } from "../support/media";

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
  const page = await openDevice(
    (await createTestAccount({ ...SEED_COLLEGE, displayName: "Zoya Khan" })).id,
  );
  await selectTab(page, "Chats");
  await getVisibleText(page, "No chats yet").waitFor();
  await captureScreen(page, "chats-empty");

  await pressButton(page, "New chat");
  await getVisibleText(page, "Jon Okafor").waitFor();
  await captureScreen(page, "chats-new");

  await pressButton(page, /^New group/);
  await page.getByRole("checkbox", { name: "Jon Okafor" }).click();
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
  const page = await openDevice((await createDirectChatScene()).userId);
  await openChat(page, "Mira Kapoor");
  await getBubbles(page, "Canteen").waitFor();
  await captureScreen(page, "chats-conversation");

  await pressButton(page, "Chat options");
  await captureScreen(page, "chats-options");
  await dismissSheet(page);

  await fillField(page, "Message", "Lecture notes. ".repeat(270));
  await captureScreen(page, "chats-too-long");
  await fillField(page, "Message", "");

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
  const { userId } = await createDirectChatScene();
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
  const { userId, conversationId } = await createGroupScene();
  const page = await openDevice(userId);
  await openChat(page, GROUP_NAME);
  await getVisibleText(page, "佐藤 美咲").waitFor();
  await captureScreen(page, "chats-group");

  await openMessageMenu(page, "Demo is on Friday");
  await captureScreen(page, "chats-message-menu");
  await pressButton(page, "Read by");
  await getVisibleText(page, "Read by 1").waitFor();
  await captureScreen(page, "chats-message-details");
  await dismissSheet(page);

  await openMessageMenu(page, "了解です");
  await pressButton(page, "Reply");
  await fillField(page, "Message", "Perfect, I’ll book the seminar room now");
  await captureScreen(page, "chats-reply");

  await pressButton(page, new RegExp(`^${GROUP_NAME}`));
  await captureScreen(page, "chats-group-info");

  await removeMember(conversationId, userId);
  await getVisibleText(page, "This chat isn’t available").waitFor();
  await captureScreen(page, "chats-unavailable");
});

test("managing a group", async ({ openDevice }) => {
  const { userId } = await createGroupScene();
  await createTestConversation({ memberIds: [userId, await createPerson("Jon Okafor")] });
  const page = await openDevice(userId);
  await openChat(page, GROUP_NAME);
  await pressButton(page, new RegExp(`^${GROUP_NAME}`));

  await pressButton(page, "Leave group");
  await captureScreen(page, "chats-leave-group");
  await dismissSheet(page);

  await pressButton(page, /^Venkatanarasimha/);
  await captureScreen(page, "chats-member-menu");
  await dismissSheet(page);

  await pressButton(page, "Add people");
  await page.getByRole("checkbox", { name: "Jon Okafor" }).click();
  await captureScreen(page, "chats-add-people");
});

test("chat list offline, with long and non-Latin rows", async ({ openDevice }) => {
  const { userId, memberIds } = await createGroupScene();
  const bodies = [
    "Could you send me the wiring diagram before the lab?",
    "明日の発表、頑張りましょう！",
    "أراك في المكتبة",
  ];
  for (const [index, senderId] of memberIds.slice(1).entries()) {
    const { id } = await createTestConversation({ memberIds: [userId, senderId] });
    const createdAt = Date.now() - index * 5 * DAY_MS;
    await createTestMessage(id, { senderId, body: bodies[index], createdAt });
  }
  const page = await openDevice(userId);
  await openChat(page, GROUP_NAME);
  await getBubbles(page, "了解です").waitFor();
  await fillField(page, "Message", "Dry run on Thursday?");
  await pressButton(page, "Back");
  await openRowMenu(page, "佐藤 美咲");
  await captureScreen(page, "chats-row-menu");
  await pressButton(page, "Mute notifications");

  await setAirplaneMode(page, true);
  await openChat(page, "Venkatanarasimha");
  await getVisibleText(page, "Messages send when").waitFor();
  await captureScreen(page, "chats-offline-uncached");

  await sendText(page, "Sending it as soon as I have signal");
  await pressButton(page, "Back");
  await captureScreen(page, "chats-list-offline");
});

test("deleted account", async ({ openDevice }) => {
  const { userId, peerId } = await createDirectChatScene();
  await anonymizeChatUser(peerId);
  const page = await openDevice(userId);
  await openChat(page, "Deleted user");
  await getBubbles(page, "Canteen").waitFor();
  await captureScreen(page, "chats-deleted-account");

  await pressButton(page, "Back");
  await page.getByRole("radio", { name: "Unread" }).click();
  await captureScreen(page, "chats-caught-up");

  await fillField(page, "Search chats and people", "zzz");
  await getVisibleText(page, "Nothing found").waitFor();
  await captureScreen(page, "chats-search-empty");
});
