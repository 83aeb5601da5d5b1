export const WAVEFORM_LENGTH = 40;

const MAX_DIGIT = 15;
const SILENCE_DECIBELS = -50;

/** Maps dBFS to a level from 0 to 1. Squaring spreads out the narrow range of speech. */
export function toAudioLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)) ** 2;
}

/** Returns `levelCount` levels, each the mean of its share of `levels`. */
export function resampleLevels(levels: readonly number[], levelCount: number): number[] {
  return Array.from({ length: levelCount }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / levelCount);
    const endIndex = Math.floor(((index + 1) * levels.length) / levelCount);
    const samples = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return samples.reduce((sum, level) => sum + level / samples.length, 0);
  });
}

/** Encodes levels as one hex digit a bar, scaled so that a quiet recording still has a shape. */
export function encodeWaveform(levels: readonly number[]): string {
  const barLevels = resampleLevels(levels, WAVEFORM_LENGTH);
  const peakLevel = Math.max(...barLevels) || 1;
  return barLevels
    .map((level) => Math.round((level / peakLevel) * MAX_DIGIT).toString(16))
    .join("");
}

/** `waveform` comes from another user: any character but a hex digit decodes as silence. */
export function decodeWaveform(waveform: string): number[] {
  return Array.from(
    { length: WAVEFORM_LENGTH },
    (_, index) => (Number.parseInt(waveform.charAt(index), 16) || 0) / MAX_DIGIT,
  );
}
