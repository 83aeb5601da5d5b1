import { ApiError } from "@quadmate/common/api/ApiError";
import { assertMediaSize } from "@quadmate/common/media/assertMediaSize";
import { MAX_IMAGE_DIMENSION } from "@quadmate/common/media/mediaLimits";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from "expo-image-picker";
import type { LocalImage, MediaFileSystem, MediaServices } from "../../interfaces/MediaServices";
import { resizePhoto } from "./resizePhoto";

function toGif({ uri, width, height, fileSize }: ImagePickerAsset): LocalImage {
  assertMediaSize(fileSize ?? 0);
  if (Math.min(width, height) < 1 || Math.max(width, height) > MAX_IMAGE_DIMENSION) {
    throw new ApiError("mediaUnsupported", `width ${width} or height ${height} is out of range`);
  }
  return { uri, mimeType: "image/gif", width, height };
}

/** The library is the system's own picker, which needs no permission. */
export function createPhotoPicker(fileSystem: MediaFileSystem): MediaServices["pickPhoto"] {
  return async (source, { isAvatar = false }) => {
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: ["images"],
      // A GIF stays animated only at full quality, unedited and in its current representation.
      quality: 1,
      allowsEditing: isAvatar,
      aspect: [1, 1],
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });

    const asset = assets?.[0];
    if (!asset) return null;
    if (asset.mimeType === "image/gif" && !isAvatar) return toGif(asset);
    try {
      return await resizePhoto(asset.uri, { isAvatar });
    } catch (error) {
      throw new ApiError("mediaUnsupported", `resizing failed: ${String(error)}`);
    } finally {
      fileSystem.discardTemporaryFile(asset.uri);
    }
  };
}
