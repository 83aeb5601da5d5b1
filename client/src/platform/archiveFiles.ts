import { ApiError } from "@quadmate/common/api/ApiError";
import { ARCHIVE_MIME_TYPE } from "@quadmate/common/dataRights/exportJob";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { z } from "zod";
import type { ArchiveFiles, RemoteArchive } from "../interfaces/DataRightsServices";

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

function downloadArchive({ url, fileName }: RemoteArchive): Promise<File> {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  return File.downloadFileAsync(url, new File(directory, fileName), { idempotent: true }).catch(
    (error: unknown) => {
      throw new ApiError("archiveDownloadFailed", String(error));
    },
  );
}

/** iOS refuses to create a file whose name is taken. */
function getUnusedFileName(directory: Directory, fileName: string): string {
  const usedNames = directory.list().map((entry) => entry.name);
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.includes(candidate); copyNumber++) {
    candidate = fileName.replace(/(\.\w+)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

export const archiveFiles: ArchiveFiles = {
  async saveArchive(archive) {
    const outputDirectory = await pickDirectory();
    if (!outputDirectory) return false;

    // On Android the picked directory is a content URI, which cannot be a download's destination.
    const download = await downloadArchive(archive);
    const bytes = await download.bytes();
    download.delete();
    const fileName = getUnusedFileName(outputDirectory, archive.fileName);
    outputDirectory.createFile(fileName, ARCHIVE_MIME_TYPE).write(bytes);
    return true;
  },

  async shareArchive(archive) {
    const { uri } = await downloadArchive(archive);
    await shareAsync(uri, { mimeType: ARCHIVE_MIME_TYPE, UTI: "public.zip-archive" });
  },

  eraseDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
