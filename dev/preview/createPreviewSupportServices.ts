import type { SupportServices } from "../../client/src/interfaces/SupportServices";

export function createPreviewSupportServices(): SupportServices {
  return {};
}
