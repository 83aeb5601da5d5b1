import type { Message } from "@quadmate/common/chats/message";
import type { IconName } from "../../components/icons/Icon";
import type { DeliveryStatus } from "../../services/chats/outgoingMessage";

export const KIND_ICONS = {
  text: null,
  voice: "microphone",
  photo: "image-outline",
  viewonce: "numeric-1-circle-outline",
  gif: "file-gif-box",
} satisfies Record<Message["kind"], IconName | null>;

export const DELIVERY_ICONS: Record<DeliveryStatus, IconName> = {
  queued: "clock-outline",
  failed: "alert-circle-outline",
  sent: "check",
  read: "check-all",
};
