import { ApiError } from "../api/ApiError";

export type InvalidEventHandler = (title: string) => void;

/**
 * Returns the result of `read`. If that fails on an invalid line, date, rule or zone, calls
 * `onInvalid` and returns undefined. An exceeded limit is rethrown, because it fails the whole file.
 */
export function skipInvalidEvent<Result>(
  read: () => Result,
  onInvalid: () => void,
): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    onInvalid();
    return undefined;
  }
}
