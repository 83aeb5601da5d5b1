import { ApiError } from "@quadmate/common/api/ApiError";
import { HOUR_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { getErrorMessage } from "./getErrorMessage";

jest.useFakeTimers();

it.each([
  [5 * MINUTE_MS, /Wait a few minutes/],
  [40 * MINUTE_MS, /Try again in about 40\smin/],
  [23 * HOUR_MS, /Try again in about 23\sh/],
])("describes a rate limit that ends in %d ms", (remainingMs, expectedMessage) => {
  const error = new ApiError("rateLimited", "limit reached", { retryAt: Date.now() + remainingMs });

  expect(getErrorMessage(error)).toMatch(expectedMessage);
});
