import type { CoreServices } from "../../client/src/interfaces/CoreServices";
import type { MediaServices } from "../../client/src/interfaces/MediaServices";

export const createPreviewMediaServices: (core: CoreServices) => MediaServices = () => ({});
