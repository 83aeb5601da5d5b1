import type { MediaDirectory, MediaFileSystem } from "../../../client/src/interfaces/MediaServices";

const DIRECTORIES: MediaDirectory[] = ["attachments", "gifs", "voiceNotes"];

async function createFileUri(cache: Cache, fileName: string): Promise<string> {
  const response = await cache.match(`/${fileName}`);
  if (!response) throw new Error(`fileName ${fileName} is not in Cache Storage`);
  return URL.createObjectURL(await response.blob());
}

async function storeResponse(
  directory: MediaDirectory,
  fileName: string,
  response: Response,
): Promise<string> {
  const cache = await caches.open(directory);
  await cache.put(`/${fileName}`, response);
  return createFileUri(cache, fileName);
}

/** Keeps files in Cache Storage, which outlasts a reload as the document directory does. */
export const previewFileSystem: MediaFileSystem = {
  saveFile: async (directory, fileName, sourceUri) =>
    storeResponse(directory, fileName, await fetch(sourceUri)),

  writeFile: (directory, fileName, bytes) =>
    storeResponse(directory, fileName, new Response(bytes)),

  async readFile(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },

  async listFiles(directory) {
    const cache = await caches.open(directory);
    const names = (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    return Promise.all(
      names.map(async (name) => ({ name, uri: await createFileUri(cache, name) })),
    );
  },

  async removeFile(directory, fileName) {
    await (await caches.open(directory)).delete(`/${fileName}`);
  },

  // In a browser, picked files and downloaded images are held only in memory.
  discardTemporaryFile: () => undefined,
  discardAllTemporaryFiles: () => undefined,
  cacheImage: () => Promise.resolve(),

  async eraseFiles() {
    await Promise.all(DIRECTORIES.map((directory) => caches.delete(directory)));
  },
};
