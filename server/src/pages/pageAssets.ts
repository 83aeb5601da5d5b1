import path from "node:path";
import type { Response } from "express";
import type { Request } from "firebase-functions/https";

/** The build writes this directory beside the bundle; see `scripts/bundleOptions.ts`. */
const ASSET_DIRECTORY = path.join(__dirname, "assets");
const ASSET_NAME_PATTERN = /^\w+\.(css|js|ttf)$/;

type RequestHandler = (request: Request, response: Response) => void | Promise<void>;

/** A function does not see its path prefix, so every URL of a page consists of a query only. */
export function getAssetUrl(fileName: string): string {
  return `?asset=${fileName}`;
}

/** Serves the stylesheets, scripts and fonts of the pages that `handlePageRequest` sends. */
export function withPageAssets(handlePageRequest: RequestHandler): RequestHandler {
  return (request, response) => {
    const { asset } = request.query;
    if (asset === undefined) return handlePageRequest(request, response);

    response.set("X-Content-Type-Options", "nosniff");
    if (typeof asset !== "string" || !ASSET_NAME_PATTERN.test(asset)) {
      response.sendStatus(404);
      return;
    }
    // Stylesheets and scripts are revalidated, so that they match the markup after a deploy.
    const maxAge = asset.endsWith(".ttf") ? "30d" : 0;
    response.sendFile(asset, { root: ASSET_DIRECTORY, maxAge }, (error?: Error) => {
      if (error && !response.headersSent) response.sendStatus(404);
    });
  };
}
