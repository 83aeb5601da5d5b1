import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import type { Response } from "express";
import type { Request } from "firebase-functions/https";

/** The build writes this directory beside the bundle; see `scripts/bundleOptions.ts`. */
const ASSET_DIRECTORY = path.join(__dirname, "assets");
const FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

type RequestHandler = (request: Request, response: Response) => void | Promise<void>;

/** A function does not see its path prefix, so every URL of a page consists of a query only. */
export function getAssetUrl(fileName: string): string {
  return `?asset=${fileName}`;
}

/**
 * Stylesheets and scripts are revalidated by content, so that they match the markup after a deploy.
 * `sendFile` would compare modification times, which a deploy does not preserve.
 */
async function sendAsset(response: Response, fileName: string): Promise<void> {
  const bytes = await readFile(path.join(ASSET_DIRECTORY, fileName));
  const maxAgeSeconds = fileName.endsWith(".ttf") ? FONT_MAX_AGE_SECONDS : 0;
  response
    .set({
      "Cache-Control": `public, max-age=${maxAgeSeconds}`,
      ETag: `"${createHash("sha256").update(bytes).digest("hex")}"`,
      "X-Content-Type-Options": "nosniff",
    })
    .type(fileName)
    .send(bytes);
}

/** Serves the stylesheets, scripts and fonts of the pages that `handlePageRequest` sends. */
export function withPageAssets(handlePageRequest: RequestHandler): RequestHandler {
  return async (request, response) => {
    const { asset } = request.query;
    if (asset === undefined) return handlePageRequest(request, response);

    const fileName = (await readdir(ASSET_DIRECTORY)).find((name) => name === asset);
    if (fileName) await sendAsset(response, fileName);
    else response.sendStatus(404);
  };
}
