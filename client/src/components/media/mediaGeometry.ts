export interface Size {
  width: number;
  height: number;
}

const MIN_TOUCH_TARGET = 44;

/** Returns the largest size with the aspect ratio of `content` that fits `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Sizes a frame from stored dimensions, so that it does not change when the image loads. */
export function getFrameStyle(
  content: Size,
  { maxWidth, maxHeight }: { maxWidth?: number; maxHeight: number },
) {
  const minimumSize = { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET };
  if (maxWidth !== undefined) {
    return { ...minimumSize, ...fitSize(content, { width: maxWidth, height: maxHeight }) };
  }
  const aspectRatio = Math.max(content.width / content.height, MIN_TOUCH_TARGET / maxHeight);
  return { width: "100%", maxWidth: maxHeight * aspectRatio, aspectRatio } as const;
}

/** Limits the offset of centred content along one axis, so that no gap opens beside it. */
export function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  "worklet";
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}
