import type { DataRightsServices } from "../interfaces/DataRightsServices";
import { archiveFiles } from "./archiveFiles";

export function createDataRightsServices(): DataRightsServices {
  return { archiveFiles };
}
