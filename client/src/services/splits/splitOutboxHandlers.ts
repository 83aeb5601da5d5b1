import type { OutboxHandler } from "../outbox/outboxHandler";

export const splitOutboxHandlers: OutboxHandler[] = [];
