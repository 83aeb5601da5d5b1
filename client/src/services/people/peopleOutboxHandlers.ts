import type { OutboxHandler } from "../outbox/outboxHandler";

export const peopleOutboxHandlers: OutboxHandler[] = [];
