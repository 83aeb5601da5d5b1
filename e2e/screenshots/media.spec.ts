import { buildMessage } from "../../dev/fixtures/buildChats";
import { createTestPhoto, writeTestMessages } from "../../dev/fixtures/chatFixtures";
import { seedVoiceNote } from "../../dev/seed/seedMedia";
import { removeOwnerMedia } from "../../server/src/media/removeMedia";
import { getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { openChat } from "../support/chats";
import { test } from "../support/fixtures";
import { chooseGifFile, choosePhotoFile, denyPermission } from "../support/media";
import { createMediaChat, MEDIA_REQUEST_PATTERN } from "../support/mediaChat";

async function createChatWithPhoto(kind: "photo" | "viewonce") {
  const chat = await createMediaChat();
  const photo = await createTestPhoto(chat.conversationId, chat.miraId, kind);
  await writeTestMessages(chat.conversationId, [buildMessage({ ...photo, createdAt: Date.now() })]);
  return chat;
}

test("voice notes", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await openChat(page, "Mira Kapoor");
  await pressButton(page, "Record a voice note");
  await getVisibleText(page, "0:02").waitFor();
  await captureScreen(page, "media-recording");

  await pressButton(page, "Stop recording");
  await pressButton(page, "Listen to recording");
  await captureScreen(page, "media-recorded");

  await pressButton(page, "Back");
  await getVisibleText(page, "Discard this voice note?").waitFor();
  await captureScreen(page, "media-discard-recording");
  await pressButton(page, "Keep it");

  await pressButton(page, "Send voice note");
  await pressButton(page, "Play voice note");
  await captureScreen(page, "media-playing");
});

test("denied permissions", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await denyPermission(page, "microphone");
  await denyPermission(page, "camera");
  await openChat(page, "Mira Kapoor");
  await pressButton(page, /^Allow the microphone/);
  await captureScreen(page, "media-microphone-denied");

  await pressButton(page, "Take a photo");
  await captureScreen(page, "media-camera-denied");
});

test("GIFs", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await openChat(page, "Mira Kapoor");
  await pressButton(page, "Send a GIF");
  await chooseGifFile(page, () => pressButton(page, "Choose from library"));
  await pressButton(page, "Send a GIF");
  await captureScreen(page, "media-gif-picker");

  await pressButton(page, "GIF: Chai?");
  await captureScreen(page, "media-gifs");
});

test("photos", async ({ openDevice }) => {
  const page = await openDevice((await createChatWithPhoto("photo")).ashaId);
  // Downloads fail, and uploads never get a response.
  await page.route(MEDIA_REQUEST_PATTERN, async (route) => {
    if (route.request().method() === "GET") await route.abort();
  });
  await openChat(page, "Mira Kapoor");
  await choosePhotoFile(page, () => pressButton(page, "Take a photo"), "quad");
  await pressButton(page, "Send photo");
  await captureScreen(page, "media-transfers");

  await pressButton(page, "Photo from Asha Rao");
  await captureScreen(page, "media-viewer");
});

test("slow connection and offline", async ({ openDevice }) => {
  const { ashaId, miraId, conversationId } = await createMediaChat();
  const photo = await createTestPhoto(conversationId, miraId, "photo");
  const note = await seedVoiceNote({
    ownerId: miraId,
    audience: { kind: "conversation", conversationId },
  });
  const now = Date.now();
  await writeTestMessages(conversationId, [
    buildMessage({ id: "wide", ...photo, w: 1500, h: 1000, createdAt: now }),
    buildMessage({ id: "panorama", ...photo, w: 1600, h: 380, createdAt: now + 1 }),
    buildMessage({ id: "note", kind: "voice", senderId: miraId, ...note, createdAt: now + 2 }),
  ]);
  const page = await openDevice(ashaId);
  // Downloads never get a response.
  await page.route(MEDIA_REQUEST_PATTERN, () => undefined);
  await openChat(page, "Mira Kapoor");
  await pressButton(page, "Play voice note");
  await captureScreen(page, "media-loading");

  await page.getByRole("button", { name: "Photo from Mira Kapoor" }).first().click();
  await captureScreen(page, "media-viewer-loading");

  await setAirplaneMode(page, true);
  await getVisibleText(page, "That didn’t load").waitFor();
  await captureScreen(page, "media-viewer-failed");

  await pressButton(page, "Close");
  await pressButton(page, "Play voice note");
  await getVisibleText(page, "Go online to play this.").waitFor();
  await captureScreen(page, "media-offline");
});

test("view-once photo", async ({ openDevice }) => {
  const page = await openDevice((await createChatWithPhoto("viewonce")).ashaId);
  await openChat(page, "Mira Kapoor");
  await pressButton(page, /^View-once photo/);
  await captureScreen(page, "media-view-once-warning");

  await page.route(MEDIA_REQUEST_PATTERN, (route) => route.abort(), { times: 1 });
  await pressButton(page, "Open photo");
  await captureScreen(page, "media-view-once-failed");

  await pressButton(page, "Open photo");
  await getVisibleText(page, "No screenshots").waitFor();
  await captureScreen(page, "media-view-once-open");
});

test("unavailable view-once photo", async ({ openDevice }) => {
  const { ashaId, miraId } = await createChatWithPhoto("viewonce");
  await removeOwnerMedia(miraId);
  const page = await openDevice(ashaId);
  await openChat(page, "Mira Kapoor");
  await pressButton(page, /^View-once photo/);
  await pressButton(page, "Open photo");
  await getVisibleText(page, "This photo is gone").waitFor();
  await captureScreen(page, "media-view-once-unavailable");
});
