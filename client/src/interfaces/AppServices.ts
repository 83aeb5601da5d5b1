import type { CoreServices } from "./CoreServices";
import type { DataRightsServices } from "./DataRightsServices";
import type { ImportServices } from "./ImportServices";
import type { MediaServices } from "./MediaServices";
import type { NotificationServices } from "./NotificationServices";
import type { SupportServices } from "./SupportServices";

/** What an entry point hands to `App`. */
export type AppServices = CoreServices &
  DataRightsServices &
  ImportServices &
  MediaServices &
  NotificationServices &
  SupportServices;
