import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { PREVIEW_DIRECTORY, TEST_PROFILE } from "../../dev/backend/profiles";

const PREVIEW_PORT = TEST_PROFILE.basePort + 9;

/** `PREVIEW_URL` points the tests at a running Metro in place of the exported preview. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export default async function startPreviewServer(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(PREVIEW_PORT, "127.0.0.1");
  await once(server, "listening");
  return () => server.close();
}
