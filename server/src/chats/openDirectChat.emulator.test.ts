import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createSignedInClient } from "../../test/testClients";
import { enforceRateLimit } from "../security/rateLimits";
import { NEW_DIRECT_CHAT_LIMIT } from "./openDirectChat";

async function exhaustLimit(userId: string): Promise<void> {
  for (let count = 0; count < NEW_DIRECT_CHAT_LIMIT.maxCount; count += 1) {
    await enforceRateLimit(NEW_DIRECT_CHAT_LIMIT, userId, Date.now());
  }
}

it("gives two users who start at the same time one conversation", async () => {
  const [firstClient, secondClient] = await Promise.all([
    createSignedInClient(),
    createSignedInClient(),
  ]);

  const [firstResponse, secondResponse] = await Promise.all([
    firstClient.callApi("openDirectChat", { userId: secondClient.id }),
    secondClient.callApi("openDirectChat", { userId: firstClient.id }),
  ]);

  expect(firstResponse.conversationId).toBe(secondResponse.conversationId);
});

it("refuses a user hidden by a block", async () => {
  const { id: userId } = await createTestAccount();
  const caller = await createSignedInClient({ hiddenUserIds: [userId] });

  await expect(caller.callApi("openDirectChat", { userId })).rejects.toMatchObject({
    reason: "personUnavailable",
  });
});

it("refuses the caller's own id", async () => {
  const caller = await createSignedInClient();

  await expect(caller.callApi("openDirectChat", { userId: caller.id })).rejects.toMatchObject({
    reason: "invalidRequest",
  });
});

it("refuses a new DM above the rate limit", async () => {
  const [caller, { id: userId }] = await Promise.all([createSignedInClient(), createTestAccount()]);
  await exhaustLimit(caller.id);

  await expect(caller.callApi("openDirectChat", { userId })).rejects.toMatchObject({
    reason: "rateLimited",
  });
});

it("opens an existing DM above the rate limit", async () => {
  const [caller, peer] = await Promise.all([createSignedInClient(), createSignedInClient()]);
  const existingChat = await peer.callApi("openDirectChat", { userId: caller.id });
  await exhaustLimit(caller.id);

  expect(await caller.callApi("openDirectChat", { userId: peer.id })).toEqual(existingChat);
});
