import { ApiError } from "@quadmate/common/api/ApiError";
import { splitIntoBatches } from "@quadmate/common/collections/splitIntoBatches";
import { FILE_EXTENSIONS } from "@quadmate/common/media/mediaTypes";
import { blobStore } from "../media/blobStore";
import type { MediaFile } from "../media/mediaFiles";
import type { BinaryEntry } from "./createZip";

const CONCURRENT_READ_COUNT = 10;

export function getDownloadName({ id, mimeType }: MediaFile): string {
  return `${id}.${FILE_EXTENSIONS[mimeType]}`;
}

function selectNewestFiles(files: readonly MediaFile[], maxByteCount: number): MediaFile[] {
  const selectedFiles: MediaFile[] = [];
  let byteCount = 0;
  for (const file of files.toSorted((left, right) => right.createdAt - left.createdAt)) {
    byteCount += file.byteCount;
    if (byteCount > maxByteCount) break;
    selectedFiles.push(file);
  }
  return selectedFiles;
}

/** Resolves to null if the file was removed after it was listed. */
async function readEntry(file: MediaFile): Promise<BinaryEntry | null> {
  try {
    const bytes = await blobStore.read(file.blobId, { start: 0, end: file.byteCount - 1 });
    return { fileName: `media/${getDownloadName(file)}`, bytes, modifiedAt: file.createdAt };
  } catch (error) {
    if (error instanceof ApiError && error.reason === "notFound") return null;
    throw error;
  }
}

/** Yields the newest of `files`, up to `maxByteCount` in total. */
export async function* readMediaEntries(
  files: readonly MediaFile[],
  maxByteCount: number,
): AsyncIterable<BinaryEntry> {
  const selectedFiles = selectNewestFiles(files, maxByteCount);
  for (const batch of splitIntoBatches(selectedFiles, CONCURRENT_READ_COUNT)) {
    const entries = await Promise.all(batch.map(readEntry));
    yield* entries.filter((entry) => entry !== null);
  }
}
