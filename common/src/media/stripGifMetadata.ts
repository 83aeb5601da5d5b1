import { ApiError } from "../api/ApiError";

// Lengths and offsets are in bytes, as the GIF89a specification defines them.
const SIGNATURES = ["GIF87a", "GIF89a"];
/** Includes the signature before it. */
const SCREEN_DESCRIPTOR = { length: 13, flagsOffset: 10 };
const IMAGE_DESCRIPTOR = { length: 10, flagsOffset: 9 };
const LZW_CODE_SIZE_LENGTH = 1;
const EXTENSION_HEADER_LENGTH = 2;

const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;

const COLOR_TABLE_FLAG = 0b1000_0000;
const COLOR_TABLE_SIZE_MASK = 0b0000_0111;
const BYTES_PER_COLOR = 3;

/** The leading bytes, in Latin-1, of the extensions that hold a frame's delay or the loop count. */
const ANIMATION_EXTENSIONS = ["\x21\xF9", "\x21\xFF\x0BNETSCAPE2.0", "\x21\xFF\x0BANIMEXTS1.0"];

function hasPrefix(bytes: Uint8Array, prefix: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, prefix.length)) === prefix;
}

/** Returns the offset after a descriptor and its optional colour table. */
function skipDescriptor(
  gif: Uint8Array,
  offset: number,
  { length, flagsOffset }: typeof IMAGE_DESCRIPTOR,
): number {
  const flags = gif[offset + flagsOffset] ?? 0;
  const colorCount = flags & COLOR_TABLE_FLAG ? 2 ** ((flags & COLOR_TABLE_SIZE_MASK) + 1) : 0;
  return offset + length + colorCount * BYTES_PER_COLOR;
}

/** Each sub-block starts with its length, and an empty one ends the sequence. */
function skipSubBlocks(gif: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  let length: number;
  do {
    length = gif[offset] ?? 0;
    offset += 1 + length;
  } while (length > 0);
  return offset;
}

function skipBlock(gif: Uint8Array, offset: number): number {
  const dataOffset =
    gif[offset] === IMAGE_SEPARATOR
      ? skipDescriptor(gif, offset, IMAGE_DESCRIPTOR) + LZW_CODE_SIZE_LENGTH
      : offset + EXTENSION_HEADER_LENGTH;
  return skipSubBlocks(gif, dataOffset);
}

function isAnimationBlock(block: Uint8Array): boolean {
  return (
    block[0] === IMAGE_SEPARATOR || ANIMATION_EXTENSIONS.some((prefix) => hasPrefix(block, prefix))
  );
}

function concatBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Keeps the frames, their timing and the loop count; drops comments, XMP and everything else. */
export function stripGifMetadata(gif: Uint8Array): Uint8Array<ArrayBuffer> {
  if (!SIGNATURES.some((signature) => hasPrefix(gif, signature))) {
    throw new ApiError("mediaUnsupported", "gif does not start with a GIF signature");
  }

  let offset = skipDescriptor(gif, 0, SCREEN_DESCRIPTOR);
  const keptBlocks = [gif.subarray(0, offset)];
  while (gif[offset] === IMAGE_SEPARATOR || gif[offset] === EXTENSION_INTRODUCER) {
    const block = gif.subarray(offset, skipBlock(gif, offset));
    if (isAnimationBlock(block)) keptBlocks.push(block);
    offset += block.length;
  }
  return concatBytes([...keptBlocks, Uint8Array.of(TRAILER)]);
}
