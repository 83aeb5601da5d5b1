import type { Page } from "@playwright/test";
import { toDataURL } from "qrcode";
import { COMPANION_URL } from "../../dev/fixtures/pairingFixtures";
import { pressSettingsRow } from "./accountActions";
import { fillField, pressButton } from "./actions";
import { DESKTOP_SIZE } from "./captureScreen";
import { expect, test as base } from "./fixtures";

/** `computer` shows the companion page in its own browser context. A CSP violation fails the test. */
export const test = base.extend<{ computer: Page }>({
  computer: async ({ browser }, provideFixture) => {
    const context = await browser.newContext({ viewport: DESKTOP_SIZE });
    const page = await context.newPage();
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) errors.push(message.text());
    });
    await page.goto(COMPANION_URL);

    await provideFixture(page);

    await context.close();
    expect(errors).toEqual([]);
  },
});

export async function showPairingCode(phone: Page): Promise<string> {
  await pressSettingsRow(phone, "Pair a computer");
  return phone.getByTestId("short-code").innerText();
}

export async function enterPairingCode(computer: Page, code: string): Promise<void> {
  await fillField(computer, "Code", code);
  await pressButton(computer, "Pair this computer");
}

export async function pairComputer(phone: Page, computer: Page): Promise<void> {
  await enterPairingCode(computer, await showPairingCode(phone));
  await pressButton(phone, "Approve");
  await computer.getByRole("region", { name: "Tasks" }).waitFor();
  await computer.waitForLoadState();
}

/** From the next page load, the computer's camera sees a QR code of `text`. */
export async function showQrToWebcam(computer: Page, text: string): Promise<void> {
  await computer.addInitScript(
    (imageUrl) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: imageUrl });
        await image.decode();
        const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 360 });
        setInterval(() => canvas.getContext("2d")?.drawImage(image, 220, 80, 200, 200), 100);
        return canvas.captureStream();
      };
    },
    await toDataURL(text),
  );
}
