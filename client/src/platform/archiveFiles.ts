import { ApiError } from "@quadmate/common/api/ApiError";
import { ARCHIVE_MIME_TYPE } from "@quadmate/common/dataRights/exportJob";
import { Directory, Paths, type File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { z } from "zod";
import type { ArchiveDownload, ArchiveFiles } from "../interfaces/DataRightsServices";

/** The directory picker reports a cancellation as an error, with one code on Android and one on iOS. */
const cancellationSchema = z.object({
  code: z.enum(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"]),
});

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function pickDirectory(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  });
}

/** Leaves no partial file after a failure. */
async function writeArchive(directory: Directory, archive: ArchiveDownload): Promise<File> {
  let file: File | undefined;
  try {
    // On Android a picked directory is a content URI, in which only `createFile` can add a file.
    file = directory.createFile(archive.fileName, ARCHIVE_MIME_TYPE);
    await archive.readChunks((bytes) => file?.write(bytes, { append: true }));
    return file;
  } catch (error) {
    file?.delete();
    throw error instanceof ApiError ? error : new ApiError("archiveWriteFailed", String(error));
  }
}

export const archiveFiles: ArchiveFiles = {
  async saveArchive(archive) {
    const outputDirectory = await pickDirectory();
    if (!outputDirectory) return false;
    await writeArchive(outputDirectory, archive);
    return true;
  },

  async shareArchive(archive) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const { uri } = await writeArchive(directory, archive);
    await shareAsync(uri, { mimeType: ARCHIVE_MIME_TYPE, UTI: "public.zip-archive" });
  },

  eraseDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
