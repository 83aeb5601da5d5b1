// Exports the production iOS and Android bundles and checks what they contain.
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { PROJECT_ID } from "../backend/ports";
import { ROOT_DIRECTORY } from "../backend/profiles";
import { TEST_PASSWORD } from "../fixtures/testLogins";
import { runExpo } from "./runExpo";
import { runScript } from "./runScript";

const MAX_BYTECODE_SIZE = 10_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(\.\.\/)*(dev|e2e|server|client\/test)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
  const directory = path.join(ROOT_DIRECTORY, "client/dist/_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);
  const bundlePath = path.join(directory, fileName);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")));
  const bytecode = readFileSync(bundlePath);
  const leaks = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...[TEST_PASSWORD, PROJECT_ID].filter((text) => bytecode.includes(text)),
  ];
  if (leaks.length > 0) throw new Error(`The ${platform} bundle contains ${leaks.join(", ")}`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BYTECODE_SIZE) {
    throw new Error(`The ${platform} bytecode has ${size} bytes, limit ${MAX_BYTECODE_SIZE}`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no development code`);
}

runScript(async () => {
  await runExpo("client", ["export", "--source-maps", "-p", "ios", "-p", "android"]);
  checkBundle("ios");
  checkBundle("android");
});
