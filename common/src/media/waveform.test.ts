import fc from "fast-check";
import {
  decodeWaveform,
  encodeWaveform,
  resampleLevels,
  toAudioLevel,
  WAVEFORM_LENGTH,
} from "./waveform";

it.each([
  [-Infinity, 0],
  [-160, 0],
  [-25, 0.25],
  [3, 1],
])("maps %d dBFS to the level %d", (decibels, expectedLevel) => {
  expect(toAudioLevel(decibels)).toBe(expectedLevel);
});

it("averages levels when it shortens them", () => {
  expect(resampleLevels([0, 1, 1, 1], 2)).toEqual([0.5, 1]);
});

it("repeats levels when it lengthens them", () => {
  expect(resampleLevels([0, 1], 4)).toEqual([0, 0, 1, 1]);
});

it("scales a quiet recording to full height", () => {
  expect(encodeWaveform([0, 0.01])).toBe("0".repeat(20) + "f".repeat(20));
});

it("encodes any levels as 40 hex digits", () => {
  const levelsArbitrary = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 200 });

  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      expect(encodeWaveform(levels)).toMatch(/^[0-9a-f]{40}$/);
    }),
    { seed: 4 },
  );
});

it("decodes any text to 40 levels from 0 to 1", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      const validLevels = decodeWaveform(text).filter((level) => level >= 0 && level <= 1);
      expect(validLevels).toHaveLength(WAVEFORM_LENGTH);
    }),
    { seed: 4 },
  );
});
