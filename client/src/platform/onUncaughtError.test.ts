import { HANDLER_TIMEOUT_MS, onUncaughtError } from "./onUncaughtError";

const error = new Error("fatal");
const defaultHandler = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  defaultHandler.mockClear();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

afterEach(() => jest.useRealTimers());

describe("onUncaughtError", () => {
  it("forwards the error once the handler has finished", async () => {
    onUncaughtError(() => new Promise((resolve) => setTimeout(resolve, 50)));

    ErrorUtils.getGlobalHandler()(error, true);

    await jest.advanceTimersByTimeAsync(49);
    expect(defaultHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  it("forwards the error when the handler never settles", async () => {
    onUncaughtError(() => new Promise(() => undefined));

    ErrorUtils.getGlobalHandler()(error, true);
    await jest.advanceTimersByTimeAsync(HANDLER_TIMEOUT_MS);

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  it("restores the default handler on unsubscribe", () => {
    const unsubscribe = onUncaughtError(() => Promise.resolve());

    unsubscribe();

    expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
  });
});
