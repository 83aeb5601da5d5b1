import type { OutboxHandler } from "../outbox/outboxHandler";
import { blockOutboxHandler } from "./blocks";
import { reportOutboxHandler } from "./reports";

export const peopleOutboxHandlers: OutboxHandler[] = [blockOutboxHandler, reportOutboxHandler];
