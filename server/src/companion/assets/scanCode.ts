import jsQR from "jsqr";
import { requireElement } from "../browser/requireElement";

const SCAN_INTERVAL_MS = 150;

const video = requireElement("video", HTMLVideoElement);
const canvas = document.createElement("canvas");

function decodeFrame(): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context || width === 0) return undefined;

  canvas.width = width;
  canvas.height = height;
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

function scanUntilFound(): void {
  const text = decodeFrame();
  if (!text) {
    setTimeout(scanUntilFound, SCAN_INTERVAL_MS);
    return;
  }
  requireElement("#code", HTMLInputElement).value = text;
  requireElement("#code-form", HTMLFormElement).submit();
}

async function startScanning(): Promise<void> {
  video.srcObject = await navigator.mediaDevices.getUserMedia({ video: { width: 1280 } });
  await video.play();
  scanUntilFound();
}

startScanning().catch(() => {
  requireElement(".scanner", HTMLElement).hidden = true;
  requireElement("#camera-error", HTMLElement).hidden = false;
});
