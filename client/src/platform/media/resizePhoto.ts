import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { LocalImage, PhotoOptions } from "../../interfaces/MediaServices";

const MAX_PHOTO_DIMENSION = 1600;
const AVATAR_DIMENSION = 512;
const JPEG_QUALITY = 0.8;

/** Always encodes a new JPEG from the pixels, which drops the location and all other metadata. */
export async function resizePhoto(uri: string, { isAvatar }: PhotoOptions): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size, unlike the picker's, always has the EXIF rotation applied.
  const original = await context.renderAsync();
  const { width, height } = original;
  const scale = MAX_PHOTO_DIMENSION / Math.max(width, height);

  if (isAvatar) {
    const side = Math.min(width, height);
    const originX = Math.floor((width - side) / 2);
    const originY = Math.floor((height - side) / 2);
    context.crop({ originX, originY, width: side, height: side });
    context.resize({ width: AVATAR_DIMENSION, height: AVATAR_DIMENSION });
  } else if (scale < 1) {
    const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
    context.resize({ width: scaleLength(width), height: scaleLength(height) });
  }

  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return { uri: result.uri, mimeType: "image/jpeg", width: result.width, height: result.height };
}
