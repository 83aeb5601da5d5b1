import { campusOutboxHandlers } from "../campus/campusOutboxHandlers";
import { chatOutboxHandlers } from "../chats/chatOutboxHandlers";
import { peopleOutboxHandlers } from "../people/peopleOutboxHandlers";
import { splitOutboxHandlers } from "../splits/splitOutboxHandlers";
import { supportOutboxHandlers } from "../support/supportOutboxHandlers";
import type { OutboxHandler } from "./outboxHandler";
import type { OutboxItem } from "./outboxItem";

export const OUTBOX_HANDLERS: readonly OutboxHandler[] = [
  ...chatOutboxHandlers,
  ...peopleOutboxHandlers,
  ...splitOutboxHandlers,
  ...campusOutboxHandlers,
  ...supportOutboxHandlers,
];

export function getItemText({ kindName, payload }: OutboxItem): string | null {
  const handler = OUTBOX_HANDLERS.find(({ name }) => name === kindName);
  return handler?.getText?.(payload) ?? null;
}
