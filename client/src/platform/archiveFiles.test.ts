import { ApiError } from "@quadmate/common/api/ApiError";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { archiveFiles } from "./archiveFiles";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const ARCHIVE_BYTES = Uint8Array.of(80, 75, 5, 6);
const ARCHIVE = {
  fileName: "data.zip",
  async readChunks(onChunk) {
    onChunk(ARCHIVE_BYTES.slice(0, 2));
    onChunk(ARCHIVE_BYTES.slice(2));
  },
};

function getDownload(): File {
  return new File(Paths.cache, "exports", ARCHIVE.fileName);
}

function mockPickedDirectory(name: string): Directory {
  const directory = new Directory(Paths.document, name);
  directory.create();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValueOnce(directory);
  return directory;
}

beforeEach(() => archiveFiles.eraseDownloads());

it("saves the archive in the picked directory", async () => {
  const outputDirectory = mockPickedDirectory("picked");

  expect(await archiveFiles.saveArchive(ARCHIVE)).toBe(true);
  expect(await new File(outputDirectory, ARCHIVE.fileName).bytes()).toEqual(ARCHIVE_BYTES);
});

it.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "treats %s as a cancellation",
  async (code) => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValueOnce({ code });

    expect(await archiveFiles.saveArchive(ARCHIVE)).toBe(false);
  },
);

it("shares the downloaded file as a ZIP", async () => {
  await archiveFiles.shareArchive(ARCHIVE);

  expect(await getDownload().bytes()).toEqual(ARCHIVE_BYTES);
  expect(shareAsync).toHaveBeenCalledWith(getDownload().uri, {
    mimeType: "application/zip",
    UTI: "public.zip-archive",
  });
});

it("erases a shared download", async () => {
  await archiveFiles.shareArchive(ARCHIVE);

  await archiveFiles.eraseDownloads();

  expect(getDownload().exists).toBe(false);
});

it("reports a failed write with its own reason", async () => {
  jest.spyOn(mockPickedDirectory("full"), "createFile").mockImplementation(() => {
    throw new Error("no space left on device");
  });

  await expect(archiveFiles.saveArchive(ARCHIVE)).rejects.toMatchObject({
    reason: "archiveWriteFailed",
  });
});

it("deletes the partial file of a failed download", async () => {
  const outputDirectory = mockPickedDirectory("interrupted");
  const error = new ApiError("archiveDownloadFailed", "the connection was lost");

  const result = archiveFiles.saveArchive({ ...ARCHIVE, readChunks: () => Promise.reject(error) });

  await expect(result).rejects.toBe(error);
  expect(outputDirectory.list()).toEqual([]);
});
