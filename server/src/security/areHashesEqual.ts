import { timingSafeEqual } from "node:crypto";

/** Takes the same time wherever the hashes differ. */
export function areHashesEqual(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
