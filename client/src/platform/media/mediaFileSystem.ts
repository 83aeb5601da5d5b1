import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { MediaDirectory, MediaFileSystem } from "../../interfaces/MediaServices";

const ROOT_DIRECTORY_NAME = "media";
/** Where the picker, the resizer and the Android and iOS recorders write, in the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator", "Audio", "ExpoAudio"];

function getDirectory(name: MediaDirectory): Directory {
  const parentDirectory = name === "voiceNotes" ? Paths.cache : Paths.document;
  return new Directory(parentDirectory, ROOT_DIRECTORY_NAME, name);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function createFile(
  directoryName: MediaDirectory,
  fileName: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<string> {
  const directory = getDirectory(directoryName);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, fileName);
  try {
    await writeContent(file);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
  return file.uri;
}

function discardAllTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}

export const mediaFileSystem: MediaFileSystem = {
  saveFile: (directoryName, fileName, sourceUri) =>
    createFile(directoryName, fileName, (file) => new File(sourceUri).copy(file)),

  writeFile: (directoryName, fileName, bytes) =>
    createFile(directoryName, fileName, (file) => file.write(bytes)),

  readFile: (uri) => new File(uri).bytes(),

  listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    const files = (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .sort((left, right) => (left.lastModified ?? 0) - (right.lastModified ?? 0));
    return Promise.resolve(files.map(({ name, uri }) => ({ name, uri })));
  },

  removeFile(directoryName, fileName) {
    deleteIfExists(new File(getDirectory(directoryName), fileName));
    return Promise.resolve();
  },

  discardTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },

  discardAllTemporaryFiles,

  cacheImage: (uri, cacheKey) => Image.writeToCacheAsync(uri, cacheKey),

  async eraseFiles() {
    deleteIfExists(new Directory(Paths.document, ROOT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, ROOT_DIRECTORY_NAME));
    discardAllTemporaryFiles();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
