import type { OutboxHandler } from "../outbox/outboxHandler";
import { blockOutboxHandler } from "./blocks";

export const peopleOutboxHandlers: OutboxHandler[] = [blockOutboxHandler];
