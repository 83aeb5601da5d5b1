import type { ImportServices } from "../interfaces/ImportServices";

export function createImportServices(): ImportServices {
  return {};
}
