import type { OutboxHandler } from "../outbox/outboxHandler";
import { postDeletionHandler, postHandler } from "./postOutbox";

export const campusOutboxHandlers: OutboxHandler[] = [postHandler, postDeletionHandler];
