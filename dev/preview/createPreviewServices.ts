import type { AppServices } from "../../client/src/interfaces/AppServices";
import { createPreviewCoreServices } from "./createPreviewCoreServices";
import { createPreviewDataRightsServices } from "./createPreviewDataRightsServices";
import { createPreviewImportServices } from "./createPreviewImportServices";
import { createPreviewMediaServices } from "./createPreviewMediaServices";
import { createPreviewNotificationServices } from "./createPreviewNotificationServices";
import { createPreviewSupportServices } from "./createPreviewSupportServices";

/** Stand-ins for the native modules that a browser cannot run. */
export function createPreviewServices(): AppServices {
  const core = createPreviewCoreServices();
  return {
    ...core,
    ...createPreviewDataRightsServices(),
    ...createPreviewImportServices(),
    ...createPreviewMediaServices(core),
    ...createPreviewNotificationServices(),
    ...createPreviewSupportServices(),
  };
}
