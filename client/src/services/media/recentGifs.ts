import { z } from "zod";
import type { LocalImage } from "../../interfaces/MediaServices";
import type { Session } from "../session/Session";

export const MAX_RECENT_GIF_COUNT = 6;

const STORAGE_KEY = "media/recentGifs";
const entriesSchema = z.array(z.object({ fileName: z.string(), width: z.int(), height: z.int() }));

export interface RecentGif extends LocalImage {
  fileName: string;
}

/** Most recently used first. */
export async function listRecentGifs({ storage, services }: Session): Promise<RecentGif[]> {
  const entries = (await storage.readValue(STORAGE_KEY, entriesSchema)) ?? [];
  const files = await services.mediaFileSystem.listFiles("gifs");
  return entries.flatMap((entry) => {
    const uri = files.find(({ name }) => name === entry.fileName)?.uri;
    return uri ? [{ ...entry, uri, mimeType: "image/gif" }] : [];
  });
}

async function saveRecentGifs({ storage, services }: Session, gifs: RecentGif[]): Promise<void> {
  await storage.writeValue(STORAGE_KEY, entriesSchema.parse(gifs));
  for (const { name } of await services.mediaFileSystem.listFiles("gifs")) {
    const isListed = gifs.some(({ fileName }) => fileName === name);
    if (!isListed) await services.mediaFileSystem.removeFile("gifs", name);
  }
}

export async function markGifUsed(session: Session, gif: RecentGif): Promise<void> {
  const gifs = await listRecentGifs(session);
  const otherGifs = gifs.filter(({ fileName }) => fileName !== gif.fileName);
  await saveRecentGifs(session, [gif, ...otherGifs].slice(0, MAX_RECENT_GIF_COUNT));
}

/** Keeps a copy of a GIF from the library. */
export async function addRecentGif(session: Session, image: LocalImage): Promise<void> {
  const { generateId, mediaFileSystem } = session.services;
  const fileName = `${generateId()}.gif`;
  const uri = await mediaFileSystem.saveFile("gifs", fileName, image.uri);
  await markGifUsed(session, { ...image, fileName, uri });
}

export function clearRecentGifs(session: Session): Promise<void> {
  return saveRecentGifs(session, []);
}
