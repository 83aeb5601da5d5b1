import type { DataRightsServices } from "../../client/src/interfaces/DataRightsServices";

export function createPreviewDataRightsServices(): DataRightsServices {
  return {};
}
