import type { PushService } from "./PushService";

export interface NotificationServices {
  pushService: PushService;
}
