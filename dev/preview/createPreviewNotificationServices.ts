import type { NotificationServices } from "../../client/src/interfaces/NotificationServices";
import { FakePushService, type PushScript } from "../fakes/FakePushService";

declare global {
  /** Set by an end-to-end test's init script, before the app starts. */
  var previewPushScript: PushScript | undefined;
  /** Lets end-to-end tests emit messages and read what is scheduled. */
  var previewPushService: FakePushService;
}

export function createPreviewNotificationServices(): NotificationServices {
  globalThis.previewPushService = new FakePushService(globalThis.previewPushScript);
  return { pushService: globalThis.previewPushService };
}
