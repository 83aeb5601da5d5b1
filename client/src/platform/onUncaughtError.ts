import type { SupportServices } from "../interfaces/SupportServices";

export const HANDLER_TIMEOUT_MS = 1000;

export const onUncaughtError: SupportServices["onUncaughtError"] = (handler) => {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeout = new Promise((resolve) => setTimeout(resolve, HANDLER_TIMEOUT_MS));
    void Promise.race([handler(error), timeout]).finally(() => defaultHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
};
