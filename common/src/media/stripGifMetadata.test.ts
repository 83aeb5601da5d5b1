import { readFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { stripGifMetadata } from "./stripGifMetadata";

// The blocks of a GIF of one pixel and two colours, in Latin-1.
const COLOR_TABLE = "\0\0\0\xFF\xFF\xFF";
const PIXELS = "\x02\x02\x44\x01\0";
const HEADER = `GIF89a\x01\0\x01\0\x80\0\0${COLOR_TABLE}`;
const FRAME = `\x2C\0\0\0\0\x01\0\x01\0\0${PIXELS}`;
const TRAILER = "\x3B";
const COMMENT = "\x21\xFE\x08Asha Rao\0";

/** XMP is not split into sub-blocks. These bytes lead a parser to its end from any offset. */
const XMP_TRAILER = `\x01${String.fromCharCode(...Array.from({ length: 256 }, (_, index) => 255 - index))}\0`;

function stripText(gif: string): string {
  return Buffer.from(stripGifMetadata(Buffer.from(gif, "latin1"))).toString("latin1");
}

it.each([
  ["a comment", COMMENT],
  ["XMP", `\x21\xFF\x0BXMP DataXMP<exif:GPSLatitude>19,8N</exif:GPSLatitude>${XMP_TRAILER}`],
  ["an editor's own extension", "\x21\xFF\x0BMGKIPTC0000\x04Asha\x03Rao\0"],
])("drops %s before and between frames", (_name, block) => {
  const gif = HEADER + block + FRAME + block + FRAME + TRAILER;

  expect(stripText(gif)).toBe(HEADER + FRAME + FRAME + TRAILER);
});

it("drops data after the trailer", () => {
  expect(stripText(`${HEADER}${FRAME}${TRAILER}Galaxy A15`)).toBe(HEADER + FRAME + TRAILER);
});

it("keeps a frame's own colour table", () => {
  const frame = `\x2C\0\0\0\0\x01\0\x01\0\x80${COLOR_TABLE}${PIXELS}`;

  expect(stripText(HEADER + frame + COMMENT + TRAILER)).toBe(HEADER + frame + TRAILER);
});

it("leaves a looping animation without metadata unchanged", () => {
  const gif = readFileSync(path.join(__dirname, "../../../dev/assets/sample.gif"), "latin1");

  expect(stripText(gif)).toBe(gif);
});

it("keeps the frames of a truncated file", () => {
  expect(stripText(HEADER + FRAME + COMMENT.slice(0, 7))).toBe(HEADER + FRAME + TRAILER);
});

it("refuses a JPEG", () => {
  expect(() => stripText("\xFF\xD8\xFF\xE1\0\x10Exif")).toThrow("GIF signature");
});

it("adds at most the trailer to any content", () => {
  const partArbitrary = fc.constantFrom("\x21", "\x2C", "\xF9", "\xFF", "\0", "\x01", FRAME);

  fc.assert(
    fc.property(fc.string({ unit: partArbitrary }), (content) => {
      expect(stripText(HEADER + content).length).toBeLessThanOrEqual((HEADER + content).length + 1);
    }),
    { seed: 4 },
  );
});
