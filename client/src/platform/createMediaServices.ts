import type { CoreServices } from "../interfaces/CoreServices";
import type { MediaServices } from "../interfaces/MediaServices";

export const createMediaServices: (core: CoreServices) => MediaServices = () => ({});
