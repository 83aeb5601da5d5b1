// Synthesises the sample voice note of the seed data and the preview. Needs ffmpeg with libflite.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../backend/profiles";

const SPEECH =
  "Hey! The library roof is open again. You can see the whole campus from up here. " +
  "Come over after class. Then we can go to the canteen.";
const SAMPLE_RATE = 16_000;
const METER_INTERVAL_MS = 100;
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, "dev/assets/voice-note");

function synthesizeSpeech(outputArguments: string[]): Buffer {
  const inputArguments = ["-f", "lavfi", "-i", `flite=voice=slt:text='${SPEECH}'`];
  const formatArguments = ["-ar", String(SAMPLE_RATE), "-ac", "1", "-y", "-v", "error"];
  return execFileSync("ffmpeg", [...inputArguments, ...formatArguments, ...outputArguments]);
}

function measureDecibels(samples: Float32Array): number {
  const meanPower = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.round(Math.max(-90, 10 * Math.log10(meanPower)));
}

synthesizeSpeech(["-c:a", "aac", "-b:a", "24k", "-movflags", "+faststart", `${OUTPUT_PATH}.m4a`]);

const samples = new Float32Array(new Uint8Array(synthesizeSpeech(["-f", "f32le", "-"])).buffer);
const windowSize = (SAMPLE_RATE * METER_INTERVAL_MS) / 1000;
const decibels = Array.from({ length: Math.floor(samples.length / windowSize) }, (_, index) =>
  measureDecibels(samples.subarray(index * windowSize, (index + 1) * windowSize)),
);
writeFileSync(
  `${OUTPUT_PATH}.json`,
  JSON.stringify({ meterIntervalMs: METER_INTERVAL_MS, decibels }),
);
