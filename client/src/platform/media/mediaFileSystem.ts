import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { MediaDirectory, MediaFileSystem } from "../../interfaces/MediaServices";

const ROOT_DIRECTORY_NAME = "media";
/** Where the picker, the resizer and the Android and iOS recorders write, in the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator", "Audio", "ExpoAudio"];

function getDirectory(name: MediaDirectory): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, name);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const mediaFileSystem: MediaFileSystem = {
  async saveFile(directoryName, fileName, sourceUri) {
    const directory = getDirectory(directoryName);
    directory.create({ intermediates: true, idempotent: true });
    const copy = new File(directory, fileName);
    await new File(sourceUri).copy(copy);
    return copy.uri;
  },

  listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    const entries = directory.exists ? directory.list() : [];
    return Promise.resolve(entries.map(({ name, uri }) => ({ name, uri })));
  },

  removeFile(directoryName, fileName) {
    deleteIfExists(new File(getDirectory(directoryName), fileName));
    return Promise.resolve();
  },

  discardTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },

  cacheImage: (uri, cacheKey) => Image.writeToCacheAsync(uri, cacheKey),

  async eraseFiles() {
    deleteIfExists(new Directory(Paths.document, ROOT_DIRECTORY_NAME));
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
