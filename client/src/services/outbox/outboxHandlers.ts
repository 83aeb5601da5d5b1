import { campusOutboxHandlers } from "../campus/campusOutboxHandlers";
import { chatOutboxHandlers } from "../chats/chatOutboxHandlers";
import { peopleOutboxHandlers } from "../people/peopleOutboxHandlers";
import { splitOutboxHandlers } from "../splits/splitOutboxHandlers";
import { supportOutboxHandlers } from "../support/supportOutboxHandlers";
import type { OutboxHandler } from "./outboxHandler";

export const OUTBOX_HANDLERS: readonly OutboxHandler[] = [
  ...chatOutboxHandlers,
  ...peopleOutboxHandlers,
  ...splitOutboxHandlers,
  ...campusOutboxHandlers,
  ...supportOutboxHandlers,
];
