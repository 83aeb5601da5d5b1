import type { OutboxHandler } from "../outbox/outboxHandler";

export const supportOutboxHandlers: OutboxHandler[] = [];
