import type { OutboxHandler } from "../outbox/outboxHandler";

export const chatOutboxHandlers: OutboxHandler[] = [];
