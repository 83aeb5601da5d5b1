// Renders the bundled GIF pack. Run after changing `CLIP_ANIMATIONS`; needs ffmpeg with libx264.
import { execFileSync } from "node:child_process";
import { Resvg } from "@resvg/resvg-js";
import { ROOT_DIRECTORY } from "../backend/profiles";
import { CLIP_ANIMATIONS } from "../clips/clipAnimations";

const SIZE = 480;
const FRAME_RATE = 25;
const FRAME_COUNT = 50;
const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: [
    require.resolve("@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf"),
  ],
};
const CLIP_ARGUMENTS = [
  `-f rawvideo -pix_fmt rgba -s ${SIZE}x${SIZE} -r ${FRAME_RATE} -i -`,
  "-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709",
  "-color_trc iec61966-2-1 -pix_fmt yuv420p",
  "-c:v libx264 -profile:v main -level 3.1 -preset veryslow -tune animation -crf 28",
  "-movflags +faststart",
].join(" ");
const GIF_FILTER = [
  "trim=duration=1,fps=12,crop=480:320:0:150,scale=240:-1,split[frames][copy]",
  "[copy]palettegen=max_colors=16[palette]",
  "[frames][palette]paletteuse=dither=none",
].join(";");

function runFfmpeg(argumentText: string, input?: Buffer): void {
  execFileSync("ffmpeg", `-y -v error ${argumentText}`.split(" "), { cwd: ROOT_DIRECTORY, input });
}

for (const { id, background, drawFrame } of CLIP_ANIMATIONS) {
  const frames = Array.from({ length: FRAME_COUNT }, (_, frameIndex) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${drawFrame(frameIndex / FRAME_COUNT)}</svg>`;
    return new Resvg(svg, { background, font: FONT_OPTIONS }).render().pixels;
  });
  runFfmpeg(`${CLIP_ARGUMENTS} client/assets/clips/${id}.mp4`, Buffer.concat(frames));
}

// The file that end-to-end tests pick from the library.
runFfmpeg(`-i client/assets/clips/hello.mp4 -vf ${GIF_FILTER} dev/assets/sample.gif`);
