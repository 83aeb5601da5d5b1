import type { DataRightsServices } from "../interfaces/DataRightsServices";

export function createDataRightsServices(): DataRightsServices {
  return {};
}
