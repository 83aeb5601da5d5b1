import type { NotificationServices } from "../interfaces/NotificationServices";
import { ExpoPushService } from "./ExpoPushService";

export function createNotificationServices(): NotificationServices {
  return { pushService: new ExpoPushService() };
}
