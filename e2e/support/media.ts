import path from "node:path";
import type { FileChooser, Page } from "@playwright/test";
import { ROOT_DIRECTORY } from "../../dev/backend/profiles";
import { getDenialKey, type PermissionName } from "../../dev/preview/media/previewPermissions";
import { renderScene, type SceneName } from "../../dev/seed/illustrations/renderIllustrations";

type OpenPicker = () => Promise<void>;

/** In the preview, both the camera and the library open a file chooser. */
export async function answerFileChooser(
  page: Page,
  openPicker: OpenPicker,
  files: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
  await fileChooser.setFiles(files);
}

export function choosePhotoFile(
  page: Page,
  openPicker: OpenPicker,
  scene: SceneName = "sunset",
): Promise<void> {
  const file = { name: `${scene}.png`, mimeType: "image/png", buffer: renderScene(scene).bytes };
  return answerFileChooser(page, openPicker, file);
}

export function chooseGifFile(page: Page, openPicker: OpenPicker): Promise<void> {
  return answerFileChooser(page, openPicker, path.join(ROOT_DIRECTORY, "dev/assets/sample.gif"));
}

/** Takes effect at the next request for the permission. */
export async function denyPermission(page: Page, name: PermissionName): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, "true"), getDenialKey(name));
}
