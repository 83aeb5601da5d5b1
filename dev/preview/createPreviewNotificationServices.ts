import type { NotificationServices } from "../../client/src/interfaces/NotificationServices";

export function createPreviewNotificationServices(): NotificationServices {
  return {};
}
