import { toApiError } from "../backend/apiErrors";
import type { Session } from "../session/Session";
import type { OutboxHandler } from "./outboxHandler";
import type { OutboxItem, OutboxTransport } from "./outboxItem";

export function createOutboxTransport(
  handlers: readonly OutboxHandler[],
  getSession: () => Session,
): OutboxTransport {
  const handlersByName = new Map(handlers.map((handler) => [handler.name, handler]));

  function resolveHandler(storedItem: OutboxItem) {
    const handler = handlersByName.get(storedItem.kindName);
    if (!handler) throw new Error(`no outbox handler has name ${storedItem.kindName}`);
    return { handler, item: { ...storedItem, payload: handler.schema.parse(storedItem.payload) } };
  }

  return {
    isValidItem: ({ kindName, payload }) =>
      handlersByName.get(kindName)?.schema.safeParse(payload).success ?? false,

    async sendItem(storedItem) {
      const { handler, item } = resolveHandler(storedItem);
      try {
        await handler.sendItem(item, getSession());
      } catch (error) {
        // The rules give no reason. This call rejects with one for a throttle or a suspension.
        if (toApiError(error).reason === "forbidden") {
          await getSession().backend.callApi("assertNotThrottled", {});
        }
        throw error;
      }
    },

    async releaseItem(storedItem) {
      const { handler, item } = resolveHandler(storedItem);
      await handler.releaseItem?.(item, getSession());
    },
  };
}
