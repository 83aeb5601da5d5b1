import { ApiError } from "@quadmate/common/api/ApiError";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { toApiError } from "../backend/apiErrors";
import type { Session } from "../session/Session";
import { fetchUser } from "../session/userDocument";
import type { OutboxHandler } from "./outboxHandler";
import type { OutboxItem, OutboxTransport } from "./outboxItem";

const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

/** The rules deny a throttled write like any other, but it has to wait instead of failing. */
async function throwIfThrottled({ backend, userId }: Session): Promise<void> {
  const user = await fetchUser(backend.firestore, userId);
  if (user && user.throttledUntil + CLOCK_SKEW_TOLERANCE_MS > Date.now()) {
    throw new ApiError("rateLimited", `throttledUntil is ${user.throttledUntil}`);
  }
}

export function createOutboxTransport(
  handlers: readonly OutboxHandler[],
  getSession: () => Session,
): OutboxTransport {
  function resolveHandler(storedItem: OutboxItem) {
    const handler = handlers.find(({ name }) => name === storedItem.kindName);
    if (!handler) throw new Error(`no outbox handler has name ${storedItem.kindName}`);
    return { handler, item: { ...storedItem, payload: handler.schema.parse(storedItem.payload) } };
  }

  return {
    async sendItem(storedItem) {
      const { handler, item } = resolveHandler(storedItem);
      try {
        await handler.sendItem(item, getSession());
      } catch (error) {
        if (toApiError(error).reason === "forbidden") await throwIfThrottled(getSession());
        throw error;
      }
    },

    async releaseItem(storedItem) {
      const { handler, item } = resolveHandler(storedItem);
      await handler.releaseItem?.(item, getSession());
    },
  };
}
