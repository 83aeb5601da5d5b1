// Renders the app's icons from the logo. Run after changing `LOGO_SHAPES`.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { LOGO_SHAPES } from "@quadmate/common/theme/logoShapes";
import tokens from "@quadmate/common/theme/tokens.json";
import { ROOT_DIRECTORY } from "../backend/profiles";

const ICONS = [
  { fileName: "icon.png", size: 1024, logoScale: 0.56, background: tokens.light.hero },
  { fileName: "adaptive-icon.png", size: 1024, logoScale: 0.42 },
  { fileName: "monochrome-icon.png", size: 1024, logoScale: 0.42, fill: "#FFFFFF" },
  { fileName: "notification-icon.png", size: 96, logoScale: 0.8, fill: "#FFFFFF" },
];

for (const { fileName, size, logoScale, background, fill } of ICONS) {
  const viewSize = 100 / logoScale;
  const origin = (100 - viewSize) / 2;
  const paths = LOGO_SHAPES.map(
    (shape) => `<path d="${shape.path}" fill="${fill ?? shape.color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${paths.join("")}</svg>`;
  const image = new Resvg(svg, { background }).render();
  writeFileSync(path.join(ROOT_DIRECTORY, "client/assets", fileName), image.asPng());
}
