import { MAX_MEDIA_BYTES } from "@quadmate/common/media/mediaLimits";
import { File, Paths } from "expo-file-system";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { createPhotoPicker } from "./createPhotoPicker";
import { mediaFileSystem } from "./mediaFileSystem";

const mockContext = {
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: () => mockContext },
}));

const ENCODED_URI = "file:///mock/cache/encoded.jpg";
const pickPhoto = createPhotoPicker(mediaFileSystem);

function stubLibraryAsset({ width = 800, height = 600, mimeType = "image/heic", fileSize = 10 }) {
  const file = new File(Paths.cache, "original");
  file.write("bytes");
  const asset = { uri: file.uri, width, height, mimeType, fileSize };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const saveAsync = async () => ({ uri: ENCODED_URI, width, height });
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
  return file;
}

beforeEach(() => jest.clearAllMocks());

it("resolves to null when the camera is cancelled", async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto("camera", {})).toBeNull();
});

it("scales the longer side down to 1600 pixels", async () => {
  stubLibraryAsset({ width: 3000, height: 4000 });

  await pickPhoto("library", {});

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});

it("re-encodes a small photo too, to drop its location", async () => {
  stubLibraryAsset({ mimeType: "image/jpeg" });

  expect((await pickPhoto("library", {}))?.uri).toBe(ENCODED_URI);
});

it("deletes the picker's copy of the original", async () => {
  const original = stubLibraryAsset({});

  await pickPhoto("library", {});

  expect(original.exists).toBe(false);
});

it("crops an avatar to its central square", async () => {
  stubLibraryAsset({ width: 80, height: 60 });

  await pickPhoto("library", { isAvatar: true });

  expect(mockContext.crop).toHaveBeenCalledWith({ originX: 10, originY: 0, width: 60, height: 60 });
});

it("passes a GIF through unedited, so that it stays animated", async () => {
  const { uri } = stubLibraryAsset({ mimeType: "image/gif" });

  expect(await pickPhoto("library", {})).toMatchObject({ uri, mimeType: "image/gif" });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, allowsEditing: false }),
  );
});

it("refuses an oversized GIF before any upload", async () => {
  stubLibraryAsset({ mimeType: "image/gif", fileSize: MAX_MEDIA_BYTES + 1 });

  await expect(pickPhoto("library", {})).rejects.toMatchObject({ reason: "mediaTooLarge" });
});

it("refuses a photo that cannot be decoded", async () => {
  stubLibraryAsset({});
  mockContext.renderAsync.mockRejectedValue(new Error("corrupt image"));

  await expect(pickPhoto("library", {})).rejects.toMatchObject({ reason: "mediaUnsupported" });
});
