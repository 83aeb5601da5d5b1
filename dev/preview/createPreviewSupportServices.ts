import type { SupportServices } from "../../client/src/interfaces/SupportServices";
import { createSupportServices } from "../../client/src/platform/createSupportServices";

export function createPreviewSupportServices(): SupportServices {
  return {
    ...createSupportServices(),
    systemVersion: "Browser preview",
    onUncaughtError(handler) {
      const handleEvent = (event: ErrorEvent) => void handler(event.error);
      addEventListener("error", handleEvent);
      return () => removeEventListener("error", handleEvent);
    },
  };
}
