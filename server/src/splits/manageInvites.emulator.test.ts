import { DAY_MS } from "@quadmate/common/dates/durations";
import { setUpSplitGroup } from "../../test/setUpSplitGroup";
import { createSignedInClient } from "../../test/testClients";
import { getUserReference } from "../users/userDocuments";
import { previewSplitInvite } from "./manageInvites";
import { INVITE_LOOKUP_LIMIT } from "./splitLimits";

async function setUpInvite() {
  const [setup, friend] = await Promise.all([setUpSplitGroup(), createSignedInClient()]);
  return { ...setup, friend, code: await setup.createInviteCode() };
}

it("returns the same code while it is valid", async () => {
  const { asha, groupId, code } = await setUpInvite();

  expect(await asha.callApi("createSplitInvite", { groupId })).toMatchObject({ code });
});

it("adds whoever enters the code", async () => {
  const { friend, code, readGroup } = await setUpInvite();

  await friend.callApi("joinSplitGroup", { code: code.toLowerCase(), guestId: null });

  expect((await readGroup()).memberIds).toContain(friend.id);
});

it("links a claimed guest to the account", async () => {
  const { friend, code, getParticipantId, readGroup } = await setUpInvite();
  const guestId = getParticipantId("Ravi");

  await friend.callApi("joinSplitGroup", { code, guestId });

  expect((await readGroup()).participants).toContainEqual(
    expect.objectContaining({ id: guestId, userId: friend.id, guestName: null }),
  );
});

it("refuses a removed member's earlier code", async () => {
  const { asha, mira, groupId, code, getParticipantId } = await setUpInvite();
  await asha.callApi("removeSplitParticipant", {
    groupId,
    participantId: getParticipantId(mira.id),
  });

  await expect(mira.callApi("joinSplitGroup", { code, guestId: null })).rejects.toMatchObject({
    reason: "splitInviteNotFound",
  });
});

it("refuses a code from across a block", async () => {
  const { asha, friend, code } = await setUpInvite();
  await getUserReference(friend.id).update({ hiddenUserIds: [asha.id] });

  await expect(friend.callApi("previewSplitInvite", { code })).rejects.toMatchObject({
    reason: "splitInviteNotFound",
  });
});

it("refuses a code after 7 days", async () => {
  const { friend, code } = await setUpInvite();
  const context = { user: friend.user, now: Date.now() + 7 * DAY_MS };

  await expect(previewSplitInvite({ code }, context)).rejects.toMatchObject({
    reason: "splitInviteNotFound",
  });
});

it("limits the rate of lookups", async () => {
  const { friend, code } = await setUpInvite();
  const context = { user: friend.user, now: Date.now() };
  for (let count = 0; count < INVITE_LOOKUP_LIMIT.maxCount; count++) {
    await previewSplitInvite({ code }, context);
  }

  await expect(previewSplitInvite({ code }, context)).rejects.toMatchObject({
    reason: "rateLimited",
  });
});
