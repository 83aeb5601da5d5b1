import { readFileSync } from "node:fs";
import { ApiError } from "@quadmate/common/api/ApiError";
import { parseCalendar } from "@quadmate/common/calendar/parseCalendar";
import { findShortCode } from "@quadmate/common/codes/findShortCode";
import { parseDecimal } from "@quadmate/common/grades/parseDecimal";
import { decodeWaveform } from "@quadmate/common/media/waveform";
import { parseAmount } from "@quadmate/common/money/parseAmount";
import fc from "fast-check";
import { splitLinks } from "../../client/src/services/chats/splitLinks";
import { parseStoredJson } from "../../client/src/services/storage/parseStoredJson";
import { createTextMutationArbitrary } from "../../dev/fixtures/malformedValues";
import { detectMediaType } from "../src/media/detectMediaType";
import { describeBrowser } from "../src/pairing/describeBrowser";

function assertForMutations(validText: string, assertText: (text: string) => void) {
  fc.assert(fc.property(createTextMutationArbitrary(validText), assertText), {
    seed: 1,
    numRuns: 500,
  });
}

it("parseAmount returns an error code or a whole amount", () => {
  assertForMutations("₹1,234.50", (text) => {
    const result = parseAmount(text, "INR", "en-IN");
    expect(result.ok ? Number.isSafeInteger(result.amount) : result.errorCode).toBeTruthy();
  });
});

it("parseDecimal returns an error code or a finite value", () => {
  assertForMutations("8.25", (text) => {
    const result = parseDecimal(text, 2);
    expect(result.ok ? Number.isFinite(result.value) : result.errorCode).toBeTruthy();
  });
});

it("parseCalendar returns dates or throws an ApiError", () => {
  const filePath = require.resolve("../../dev/fixtures/calendars/recurrence-exceptions.ics");

  assertForMutations(readFileSync(filePath, "utf8"), (text) => {
    let dates = [];
    try {
      dates = parseCalendar(text, "Europe/Berlin").map(({ date }) => date);
    } catch (error) {
      expect(error).toBeInstanceOf(ApiError);
    }
    expect(dates.filter((date) => !/^\d{4}-\d\d-\d\d$/.test(date))).toEqual([]);
  });
});

it("findShortCode returns null or a whole code", () => {
  assertForMutations("Join with K7QM-4XWD", (text) => {
    expect(String(findShortCode(text))).toMatch(/^(null|[0-9A-Z]{8})$/);
  });
});

it("decodeWaveform returns levels from 0 to 1", () => {
  assertForMutations("0123456789".repeat(4), (text) => {
    expect(decodeWaveform(text).every((level) => level >= 0 && level <= 1)).toBe(true);
  });
});

it("splitLinks keeps every character", () => {
  assertForMutations("See https://example.test/a?b=1.", (text) => {
    const texts = splitLinks(text).map((part) => part.text);
    expect(texts.join("")).toBe(text);
  });
});

it("describeBrowser returns a short label", () => {
  assertForMutations("Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36", (text) => {
    expect(describeBrowser(text)).toMatch(/^[\w ]{1,40}$/);
  });
});

it("detectMediaType accepts a GIF only with its signature", () => {
  assertForMutations("GIF89a and pixels", (text) => {
    expect(detectMediaType(Buffer.from(text))).toBe(/^GIF8[79]a/.test(text) ? "image/gif" : null);
  });
});

it("parseStoredJson never throws", () => {
  assertForMutations('{"id":"term-1","record":null}', (text) => {
    expect(() => parseStoredJson(text)).not.toThrow();
  });
});
