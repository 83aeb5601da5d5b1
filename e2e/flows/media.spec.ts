import { readFile } from "node:fs/promises";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../dev/backend/profiles";
import { blobStore } from "../../server/src/media/blobStore";
import { listOwnerMedia } from "../../server/src/media/mediaFiles";
import { getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { getBubbles, getStatusIcon, openChat } from "../support/chats";
import { expect, test } from "../support/fixtures";
import {
  answerFileChooser,
  chooseGifFile,
  choosePhotoFile,
  denyPermission,
} from "../support/media";
import { createMediaChat, MEDIA_REQUEST_PATTERN } from "../support/mediaChat";

test("a photo whose upload is cut arrives at its aspect ratio, and zooms", async ({
  openDevice,
}) => {
  const { ashaId, miraId } = await createMediaChat();
  const [sender, recipient] = await Promise.all([openDevice(ashaId), openDevice(miraId)]);
  await Promise.all([openChat(sender, "Mira Kapoor"), openChat(recipient, "Asha Rao")]);
  await sender.route(MEDIA_REQUEST_PATTERN, (route) => route.abort(), { times: 1 });

  await choosePhotoFile(sender, () => pressButton(sender, "Take a photo"), "clockTower");
  await pressButton(sender, "Send photo");

  const thumbnail = recipient.getByRole("button", { name: "Photo from Asha Rao" });
  await expect(thumbnail.locator("img")).toHaveJSProperty("naturalHeight", 1600);
  const aspectRatio = await thumbnail.evaluate((node) => node.clientWidth / node.clientHeight);
  expect(aspectRatio).toBeCloseTo(9 / 16);

  await thumbnail.click();
  const photo = recipient.getByAltText("Full-screen photo");
  await photo.dblclick({ force: true, delay: 50 });
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(390 * 2.5);
});

test("a geotagged photo is stored without its EXIF data", async ({ openDevice }) => {
  const { ashaId } = await createMediaChat();
  const page = await openDevice(ashaId);
  const filePath = path.join(ROOT_DIRECTORY, "dev/assets/geotagged.jpg");
  await openChat(page, "Mira Kapoor");

  await answerFileChooser(page, () => pressButton(page, "Take a photo"), filePath);
  await pressButton(page, "Send photo");
  await getStatusIcon(page, "", "Sent").waitFor();

  const files = await listOwnerMedia(ashaId, Date.now());
  const contents = await Promise.all([
    readFile(filePath),
    ...files.map(({ blobId }) => blobStore.read(blobId)),
  ]);
  expect(contents.map((bytes) => bytes.includes("Exif"))).toEqual([true, false]);
});

test("a sent voice note plays offline, from where it is tapped", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await openChat(page, "Mira Kapoor");

  await pressButton(page, "Record a voice note");
  await page.getByRole("timer", { name: /^Recording, 0:0[3-9]/ }).waitFor();
  await pressButton(page, "Send voice note");
  await getStatusIcon(page, "", "Sent").waitFor();
  await setAirplaneMode(page, true);
  const seekBar = page.getByRole("slider", { name: "Voice note position" });
  await seekBar.click({ position: { x: 130, y: 20 } });

  await expect(seekBar).toHaveAttribute("aria-valuetext", /^0:0[2-9]/, { timeout: 1500 });
  await expect(page.getByRole("button", { name: "Pause voice note" })).toBeVisible();
});

test("a denied microphone gives a hint instead of a recording", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await openChat(page, "Mira Kapoor");
  await page.getByRole("button", { name: "Record a voice note" }).waitFor();
  await denyPermission(page, "microphone");

  await pressButton(page, "Record a voice note");

  await expect(getVisibleText(page, "Allow the microphone to send voice notes.")).toBeVisible();
  await expect(page.getByRole("timer")).toBeHidden();
});

test("a GIF from the library is among the recent ones after a restart", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  const sentGifs = page.getByRole("button", { name: "GIF", exact: true });
  await openChat(page, "Mira Kapoor");
  await pressButton(page, "Send a GIF");
  await chooseGifFile(page, () => pressButton(page, "Choose from library"));
  await sentGifs.waitFor();

  await page.reload();
  await openChat(page, "Mira Kapoor");
  await pressButton(page, "Send a GIF");
  await pressButton(page, "Recent GIF 1");

  await expect(sentGifs).toHaveCount(2);
});

test("with reduced motion, a bundled clip plays after a tap", async ({ openDevice }) => {
  const page = await openDevice((await createMediaChat()).ashaId);
  await openChat(page, "Mira Kapoor");

  await pressButton(page, "Send a GIF");
  await pressButton(page, "GIF: Chai?");

  const clip = getBubbles(page).getByRole("button", { name: "GIF: Chai?" });
  const video = clip.locator("video");
  await expect(video).toHaveJSProperty("paused", true);
  await clip.click();
  await expect(video).toHaveJSProperty("paused", false);
});
