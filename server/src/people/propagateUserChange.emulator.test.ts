import type { MediaAudience } from "@quadmate/common/media/mediaAudience";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import type { User } from "@quadmate/common/users/user";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { createTestConversation } from "../../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { seedScene } from "../../../dev/seed/seedMedia";
import { waitUntil } from "../../test/waitUntil";
import { freeStatuses } from "../campus/freeStatusDocuments";
import { findConversation } from "../chats/chatDocuments";
import { getLectureMembershipCollection } from "../chats/reconcileLectureMemberships";
import { findMediaFile, mediaCollection } from "../media/mediaFiles";
import { getUserReference } from "../users/userDocuments";
import { profilesCollection } from "./mirrorProfile";
import { propagateUserChange } from "./propagateUserChange";

let user: User;

beforeEach(async () => {
  ({ user } = await createTestAccount({ shareFree: true }));
});

function updateUser(fields: Partial<User>) {
  return getUserReference(user.id).update(fields);
}

async function readProfile() {
  return (await profilesCollection.doc(user.id).get()).data();
}

/** Delivers an event as the trigger would, whatever the user document holds by now. */
function deliverEvent(before: Partial<User>, after: Partial<User>) {
  const change = { userId: user.id, before: { ...user, ...before }, after: { ...user, ...after } };
  return propagateUserChange(change, Date.now());
}

async function storeUnattachedFile(audience: MediaAudience = { kind: "profile" }): Promise<string> {
  const { mediaUrl } = await seedScene("quad", { ownerId: user.id, audience: { kind: "profile" } });
  await mediaCollection.doc(getMediaId(mediaUrl)).update({ audience, isAttached: false });
  return mediaUrl;
}

async function createFreeStatus() {
  const reference = freeStatuses.doc(user.id);
  await reference.set({ collegeId: user.collegeId, until: Number.MAX_SAFE_INTEGER });
  return reference;
}

function findFile(mediaUrl: string) {
  return findMediaFile(getMediaId(mediaUrl));
}

describe("the users/{uid} trigger", () => {
  it("mirrors a new name", async () => {
    await updateUser({ displayName: "Asha R" });

    await waitUntil(async () =>
      expect(await readProfile()).toMatchObject({ displayName: "Asha R" }),
    );
  });

  it("deletes the profile of a deleted user", async () => {
    await updateUser({ status: "deleted" });

    await waitUntil(async () => expect(await readProfile()).toBeUndefined());
  });

  it("attaches a new photo", async () => {
    const photoUrl = await storeUnattachedFile();

    await updateUser({ photoUrl });

    await waitUntil(async () =>
      expect(await findFile(photoUrl)).toMatchObject({ isAttached: true }),
    );
  });

  it("deletes a replaced photo", async () => {
    const photoUrl = await storeUnattachedFile();
    await updateUser({ photoUrl });

    await updateUser({ photoUrl: await storeUnattachedFile() });

    await waitUntil(async () => expect(await findFile(photoUrl)).toBeNull());
  });

  it.each<Partial<User>>([{ shareFree: false }, SUSPENSION, { status: "banned" }])(
    "deletes the free status on %j",
    async (fields) => {
      const reference = await createFreeStatus();

      await updateUser(fields);

      await waitUntil(async () => expect((await reference.get()).exists).toBe(false));
    },
  );

  it("leaves the lecture chats of the previous college", async () => {
    const { id } = await createTestConversation({ type: "lecture", memberIds: [user.id, "mira"] });
    await getLectureMembershipCollection(user.id)
      .doc(id)
      .set({ expiresAt: Number.MAX_SAFE_INTEGER });

    await updateUser({ collegeId: "another-college" });

    await waitUntil(async () => expect((await findConversation(id))?.memberIds).toEqual(["mira"]));
  });
});

describe("propagateUserChange", () => {
  it("deletes the free status on a ban that follows an ended suspension", async () => {
    await updateUser({ status: "banned" });
    await waitUntil(async () => expect(await readProfile()).toMatchObject({ searchKeys: [] }));
    const reference = await createFreeStatus();

    await deliverEvent({ ...SUSPENSION, suspendedUntil: 1 }, { status: "banned" });

    expect((await reference.get()).exists).toBe(false);
  });

  it("does not restore an old name from a late event", async () => {
    await updateUser({ displayName: "Newest" });

    await deliverEvent({ displayName: "Oldest" }, { displayName: "Older" });

    expect(await readProfile()).toMatchObject({ displayName: "Newest" });
  });

  it("does not restore a deleted user's profile from a late event", async () => {
    await getUserReference(user.id).delete();

    await deliverEvent({}, { displayName: "Older" });

    expect(await readProfile()).toBeUndefined();
  });

  it("does not delete the current photo on a late event", async () => {
    const photoUrl = await storeUnattachedFile();
    await updateUser({ photoUrl });

    await deliverEvent({ photoUrl }, { photoUrl: null });

    expect(await findFile(photoUrl)).not.toBeNull();
  });

  it("does not delete evidence whose URL was set as the photo", async () => {
    const photoUrl = await storeUnattachedFile({ kind: "evidence" });

    await deliverEvent({ photoUrl }, { photoUrl: null });

    expect(await findFile(photoUrl)).not.toBeNull();
  });
});
