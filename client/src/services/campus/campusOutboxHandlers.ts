import type { OutboxHandler } from "../outbox/outboxHandler";

export const campusOutboxHandlers: OutboxHandler[] = [];
