import { readFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { drawPortrait, type PortraitName } from "./portraits";

type LandscapeSceneName = "sunset" | "library" | "quad" | "canteen";
type PortraitSceneName = "clockTower" | "nightDesk" | "monsoon";
export type SceneName = LandscapeSceneName | PortraitSceneName;

interface PngImage {
  bytes: Buffer;
  width: number;
  height: number;
}

const PIXELS_PER_UNIT = 3;

function renderPng(svg: string): PngImage {
  const image = new Resvg(svg, {
    fitTo: { mode: "zoom", value: PIXELS_PER_UNIT },
    font: { loadSystemFonts: false },
  }).render();
  return { bytes: image.asPng(), width: image.width, height: image.height };
}

export function renderScene(name: SceneName): PngImage {
  return renderPng(readFileSync(path.join(__dirname, `${name}.svg`), "utf8"));
}

export function renderPortrait(name: PortraitName): PngImage {
  return renderPng(drawPortrait(name));
}
