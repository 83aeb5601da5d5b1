import type { ImportServices } from "../../client/src/interfaces/ImportServices";

export function createPreviewImportServices(): ImportServices {
  return {};
}
