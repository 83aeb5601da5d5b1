import { blockSchema, MAX_BLOCK_COUNT, type Block } from "@quadmate/common/people/block";
import { collection, limit, query } from "firebase/firestore";
import { z } from "zod";
import type { OutboxHandler } from "../outbox/outboxHandler";
import type { OutboxItem } from "../outbox/outboxItem";
import { createListQuery, type LiveQuery } from "../queries/liveQuery";
import type { Session } from "../session/Session";

const blockChangeSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  isBlocked: z.boolean(),
});
type BlockChange = z.infer<typeof blockChangeSchema>;

export const blockOutboxHandler: OutboxHandler<BlockChange> = {
  name: "block",
  schema: blockChangeSchema,
  async sendItem({ payload: { userId, isBlocked } }, { backend, state }) {
    await backend.callApi("setBlock", { userId, isBlocked });
    // The item can leave the outbox before the listener delivers the new user document.
    const { user } = state.getState();
    if (isBlocked && !user.hiddenUserIds.includes(userId)) {
      state.setState({ user: { ...user, hiddenUserIds: [...user.hiddenUserIds, userId] } });
    }
  },
};

export function enqueueBlockChange({ outbox, services }: Session, payload: BlockChange): void {
  outbox.enqueueItem(blockOutboxHandler, { id: services.generateId(), queueId: "blocks", payload });
}

export type BlockedUser = Omit<Block, "blockerId">;

/** Applies the block changes among `outboxItems` to `blockedUsers`. The newest block is first. */
export function applyQueuedBlocks(
  blockedUsers: readonly BlockedUser[],
  outboxItems: readonly OutboxItem[],
): BlockedUser[] {
  const usersById = new Map(blockedUsers.map((user) => [user.blockedId, user]));
  for (const { kindName, payload, createdAt } of outboxItems) {
    if (kindName !== blockOutboxHandler.name) continue;
    const { userId, displayName, isBlocked } = blockChangeSchema.parse(payload);
    if (isBlocked) usersById.set(userId, { blockedId: userId, displayName, createdAt });
    else usersById.delete(userId);
  }
  return [...usersById.values()].sort((left, right) => right.createdAt - left.createdAt);
}

export function createBlocksQuery({ backend, userId }: Session): LiveQuery<Block[]> {
  const blocks = collection(backend.firestore, "users", userId, "blocks");
  return createListQuery({ key: "blocks" }, query(blocks, limit(MAX_BLOCK_COUNT)), blockSchema);
}
