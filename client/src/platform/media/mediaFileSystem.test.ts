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

it("erases saved files and the image cache", async () => {
  await saveAttachment();

  await mediaFileSystem.eraseFiles();

  expect(await mediaFileSystem.listFiles("attachments")).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
