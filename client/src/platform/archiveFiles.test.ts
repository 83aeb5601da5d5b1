import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { archiveFiles } from "./archiveFiles";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const ARCHIVE = { url: "https://functions.test/archive", fileName: "data.zip" };
/** What the packaged mock of expo-file-system downloads. */
const ARCHIVE_TEXT = `mock:${ARCHIVE.url}`;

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
  const outputDirectory = mockPickedDirectory("first");

  expect(await archiveFiles.saveArchive(ARCHIVE)).toBe(true);
  expect(await new File(outputDirectory, ARCHIVE.fileName).text()).toBe(ARCHIVE_TEXT);
});

it("numbers an archive whose name is taken", async () => {
  const outputDirectory = mockPickedDirectory("occupied");
  new File(outputDirectory, ARCHIVE.fileName).write("earlier archive");

  await archiveFiles.saveArchive(ARCHIVE);

  expect(await new File(outputDirectory, "data-2.zip").text()).toBe(ARCHIVE_TEXT);
});

it("keeps no download after saving", async () => {
  mockPickedDirectory("second");

  await archiveFiles.saveArchive(ARCHIVE);

  expect(getDownload().exists).toBe(false);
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

  expect(await getDownload().text()).toBe(ARCHIVE_TEXT);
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

it("reports a failed download with its own reason", async () => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValueOnce(new Error("status 404"));

  await expect(archiveFiles.shareArchive(ARCHIVE)).rejects.toMatchObject({
    reason: "archiveDownloadFailed",
  });
});
