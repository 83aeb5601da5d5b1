import type { NotificationServices } from "../interfaces/NotificationServices";

export function createNotificationServices(): NotificationServices {
  return {};
}
