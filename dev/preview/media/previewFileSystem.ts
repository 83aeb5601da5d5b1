import type { MediaDirectory, MediaFileSystem } from "../../../client/src/interfaces/MediaServices";

const DIRECTORIES: MediaDirectory[] = ["attachments", "gifs"];

async function createFileUri(cache: Cache, fileName: string): Promise<string> {
  const response = await cache.match(`/${fileName}`);
  if (!response) throw new Error(`fileName ${fileName} is not in Cache Storage`);
  return URL.createObjectURL(await response.blob());
}

/** Keeps files in Cache Storage, which outlasts a reload as the document directory does. */
export const previewFileSystem: MediaFileSystem = {
  async saveFile(directory, fileName, sourceUri) {
    const cache = await caches.open(directory);
    await cache.put(`/${fileName}`, await fetch(sourceUri));
    return createFileUri(cache, fileName);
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

  // In a browser, picked and downloaded files are held only in memory.
  discardTemporaryFile: () => undefined,
  cacheImage: () => Promise.resolve(),

  async eraseFiles() {
    await Promise.all(DIRECTORIES.map((directory) => caches.delete(directory)));
  },
};
