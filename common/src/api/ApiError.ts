export type ErrorParams = Record<string, string | number>;

/**
 * An expected failure. `reason` selects the text that the user sees (`errors.<reason>` in the
 * translations) and `params` fills its placeholders; `message` is for developers.
 */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly reason: string,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
  }
}
