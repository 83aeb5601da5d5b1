import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { mediaFileSystem } from "./mediaFileSystem";

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

async function saveAttachment() {
  const source = new File(Paths.cache, "source.jpg");
  source.write("bytes");
  const uri = await mediaFileSystem.saveFile("attachments", "photo.jpg", source.uri);
  return { source, uri };
}

beforeEach(async () => {
  await mediaFileSystem.eraseFiles();
  jest.clearAllMocks();
});

it("keeps a saved file when its temporary source is discarded", async () => {
  const { source, uri } = await saveAttachment();

  mediaFileSystem.discardTemporaryFile(source.uri);

  expect(source.exists).toBe(false);
  expect(await new File(uri).text()).toBe("bytes");
});

it("does not discard a saved file as temporary", async () => {
  const { uri } = await saveAttachment();

  mediaFileSystem.discardTemporaryFile(uri);

  expect(await mediaFileSystem.listFiles("attachments")).toEqual([{ name: "photo.jpg", uri }]);
});

it("tolerates a repeated removal", async () => {
  await saveAttachment();

  await mediaFileSystem.removeFile("attachments", "photo.jpg");
  await mediaFileSystem.removeFile("attachments", "photo.jpg");

  expect(await mediaFileSystem.listFiles("attachments")).toEqual([]);
});

it("reads back the bytes that it wrote", async () => {
  const uri = await mediaFileSystem.writeFile("gifs", "clip.gif", Uint8Array.of(0, 255));

  expect([...(await mediaFileSystem.readFile(uri))]).toEqual([0, 255]);
});

it.each([
  ["attachments", "document"],
  ["gifs", "document"],
  ["voiceNotes", "cache"],
] as const)("keeps %s in the %s directory", async (directoryName, parentName) => {
  const uri = await mediaFileSystem.writeFile(directoryName, "file", Uint8Array.of(1));

  expect(uri).toBe(new File(Paths[parentName], "media", directoryName, "file").uri);
});

it("leaves no partial file when a write fails", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (this: File) {
    this.create();
    throw new Error("ENOSPC");
  });

  const write = mediaFileSystem.writeFile("voiceNotes", "note.m4a", Uint8Array.of(1));

  await expect(write).rejects.toThrow("ENOSPC");
  expect(await mediaFileSystem.listFiles("voiceNotes")).toEqual([]);
});

it.each(["attachments", "gifs", "voiceNotes"] as const)("erases %s", async (directoryName) => {
  await mediaFileSystem.writeFile(directoryName, "file", Uint8Array.of(1));

  await mediaFileSystem.eraseFiles();

  expect(await mediaFileSystem.listFiles(directoryName)).toEqual([]);
});

it("erases the image cache", async () => {
  await mediaFileSystem.eraseFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
