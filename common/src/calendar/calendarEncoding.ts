import { ApiError } from "../api/ApiError";

const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const FOLD_LENGTH = "\n ".length;

/** UTF-16 decodes with a NUL beside each ASCII letter. */
const UTF_16_MARKER = [..."BEGIN:VCALENDAR"].join("\0");
/** Bytes that are not UTF-8 decode as U+FFFD. vCalendar 1.0 escapes them as `=E9`. */
const UNDECODED_TEXT_PATTERN =
  /^(?:SUMMARY|LOCATION)(?:[;:].*\ufffd|;[^:\n]*QUOTED-PRINTABLE[^:\n]*:.*=)/im;

/** Returns the index of the next line feed that a space or a tab follows, or -1. */
function findFoldIndex(bytes: Uint8Array, startIndex: number): number {
  let index = bytes.indexOf(LINE_FEED, startIndex);
  while (index !== -1 && bytes[index + 1] !== SPACE && bytes[index + 1] !== TAB) {
    index = bytes.indexOf(LINE_FEED, index + 1);
  }
  return index;
}

/** Unfolds lines in bytes, because some exporters fold inside a multi-byte character. */
function unfoldLines(bytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  let chunkStart = 0;
  while (chunkStart < bytes.length) {
    const foldIndex = findFoldIndex(bytes, chunkStart);
    const chunk = bytes.subarray(chunkStart, foldIndex === -1 ? bytes.length : foldIndex);
    output.set(chunk, outputLength);
    outputLength += chunk.length;
    while (output[outputLength - 1] === CARRIAGE_RETURN) outputLength--;
    chunkStart += chunk.length + FOLD_LENGTH;
  }
  return output.subarray(0, outputLength);
}

/** Decodes `bytes` as UTF-8, the encoding that RFC 5545 requires. */
export function decodeCalendar(bytes: Uint8Array): string {
  return new TextDecoder().decode(unfoldLines(bytes));
}

/** Checks only titles and rooms, because the import stores no other text. */
export function enforceUtf8(unfoldedText: string): void {
  if (unfoldedText.includes(UTF_16_MARKER) || UNDECODED_TEXT_PATTERN.test(unfoldedText)) {
    throw new ApiError("calendarNotUtf8", "text was decoded from a file that is not UTF-8");
  }
}
