import type { AppServices } from "../interfaces/AppServices";
import type { Backend } from "../services/backend/createBackend";
import { createCoreServices } from "./createCoreServices";
import { createDataRightsServices } from "./createDataRightsServices";
import { createImportServices } from "./createImportServices";
import { createMediaServices } from "./createMediaServices";
import { createNotificationServices } from "./createNotificationServices";
import { createSupportServices } from "./createSupportServices";

/** The services of the app on a phone. */
export function createPlatformServices(backend: Backend): AppServices {
  const core = createCoreServices(backend);
  return {
    ...core,
    ...createDataRightsServices(),
    ...createImportServices(),
    ...createMediaServices(core),
    ...createNotificationServices(),
    ...createSupportServices(),
  };
}
