import { createTestSplitGroup } from "../../dev/fixtures/createTestSplitGroup";
import { createSignedInClient } from "./testClients";

/** A new group of two signed-in members, `asha` and `mira`, and the guests Ravi and Zoe. */
export async function setUpSplitGroup() {
  const [asha, mira] = await Promise.all([
    createSignedInClient(),
    createSignedInClient({ displayName: "Mira Kapoor" }),
  ]);
  const group = await createTestSplitGroup(asha.user, {
    members: [mira.user],
    guestNames: ["Ravi", "Zoe"],
  });

  async function readBalance(userIdOrGuestName: string): Promise<number> {
    return (await group.readGroup()).balances[group.getParticipantId(userIdOrGuestName)] ?? 0;
  }

  return { asha, mira, ...group, readBalance };
}
