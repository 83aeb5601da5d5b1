import { createTestConversation } from "../../dev/fixtures/chatFixtures";
import { findConversation } from "../../server/src/chats/chatDocuments";
import { removeMember } from "../../server/src/chats/removeMember";
import { pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { openChat, openMessageMenu, sendText } from "../support/chats";
import { createClassmates } from "../support/classmates";
import { expect, test } from "../support/fixtures";
import { createMediaChat } from "../support/mediaChat";

const WRITE_REQUEST_PATTERN = /\/Write\/channel/;

test("a cancelled message is deleted when its write arrives late", async ({ openDevice }) => {
  const { ashaId, conversationId } = await createMediaChat();
  const page = await openDevice(ashaId);
  await openChat(page, "Mira Kapoor");
  await page.route(WRITE_REQUEST_PATTERN, (route) => route.abort());
  await sendText(page, "Wrong chat");

  await openMessageMenu(page, "Wrong chat");
  await pressButton(page, "Cancel sending");
  await page.unroute(WRITE_REQUEST_PATTERN);

  await expect
    .poll(async () => (await findConversation(conversationId))?.lastMessage)
    .toMatchObject({ senderId: ashaId, removed: true });
});

test("a message refused after removal from a group can be copied", async ({ openDevice }) => {
  const { asha, mira } = await createClassmates();
  const memberIds = [asha.id, mira.id];
  const group = await createTestConversation({ type: "group", name: "Flat 4B", memberIds });
  const page = await openDevice(asha.id);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await openChat(page, "Flat 4B");
  await setAirplaneMode(page, true);
  await sendText(page, "Rent is due");
  await removeMember(group.id, asha.id);
  await setAirplaneMode(page, false);
  await pressButton(page, "Back to chats");

  await pressButton(page, "Review");
  await pressButton(page, /^Copy the text/);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("Rent is due");
});
