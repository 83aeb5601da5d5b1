import { buildUser, SUSPENSION } from "../../../dev/fixtures/buildUser";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createMessageTarget } from "../../../dev/fixtures/reportFixtures";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { listMediaFiles, mediaCollection } from "../media/mediaFiles";
import { findUser, getUserReference } from "../users/userDocuments";
import { getBlocksCollection, removeUserFromBlocks } from "./blocks";
import { requireInvitableUsers } from "./requireInvitableUsers";

let asha: TestClient;
let dev: TestClient;

beforeEach(async () => {
  [asha, dev] = await Promise.all([
    createSignedInClient(),
    createSignedInClient({ displayName: "Dev Varma" }),
  ]);
});

function requestBlock(blocker: TestClient, other: { id: string }, isBlocked = true) {
  return blocker.callApi("setBlock", { userId: other.id, isBlocked });
}

async function readHiddenUserIds({ id }: TestClient) {
  return (await findUser(id))?.hiddenUserIds;
}

async function readBlocks({ id }: TestClient) {
  return (await getBlocksCollection(id).get()).docs.map((snapshot) => snapshot.data());
}

describe("setBlock", () => {
  it("hides both users from each other", async () => {
    await requestBlock(asha, dev);

    expect(await readHiddenUserIds(asha)).toEqual([dev.id]);
    expect(await readHiddenUserIds(dev)).toEqual([asha.id]);
  });

  it("keeps one block with the display name when repeated", async () => {
    await requestBlock(asha, dev);
    await requestBlock(asha, dev);

    expect(await readBlocks(asha)).toMatchObject([{ blockedId: dev.id, displayName: "Dev Varma" }]);
  });

  it("reveals both users on unblocking", async () => {
    await requestBlock(asha, dev);
    await requestBlock(asha, dev, false);

    expect(await readHiddenUserIds(asha)).toEqual([]);
    expect(await readHiddenUserIds(dev)).toEqual([]);
  });

  it("does not let the blocked user lift the block", async () => {
    await requestBlock(asha, dev);
    await requestBlock(dev, asha, false);

    expect(await readHiddenUserIds(dev)).toEqual([asha.id]);
  });

  it("keeps both hidden when one unblocks while the other blocks", async () => {
    await requestBlock(asha, dev);

    await Promise.all([requestBlock(asha, dev, false), requestBlock(dev, asha)]);

    expect(await readHiddenUserIds(asha)).toEqual([dev.id]);
    expect(await readHiddenUserIds(dev)).toEqual([asha.id]);
  });

  it("deletes the unopened view-once photos of both directions", async () => {
    await createMessageTarget(asha.id, dev.id, "viewonce");
    await createMessageTarget(dev.id, asha.id, "viewonce");

    await requestBlock(asha, dev);

    expect(await listMediaFiles(mediaCollection.where("ownerId", "in", [asha.id, dev.id]))).toEqual(
      [],
    );
  });

  it("accepts a suspended caller", async () => {
    await getUserReference(asha.id).update(SUSPENSION);

    await requestBlock(asha, dev);

    expect(await readHiddenUserIds(asha)).toEqual([dev.id]);
  });

  it("ignores a deleted user", async () => {
    await requestBlock(asha, { id: "deleted-user" });

    expect(await readHiddenUserIds(asha)).toEqual([]);
  });

  it("refuses the caller's own id", async () => {
    await expect(requestBlock(asha, asha)).rejects.toMatchObject({ reason: "invalidRequest" });
  });
});

describe("removeUserFromBlocks", () => {
  it("removes the blocks of both directions", async () => {
    await requestBlock(asha, dev);
    await requestBlock(dev, asha);

    await removeUserFromBlocks(dev.id);

    expect([...(await readBlocks(asha)), ...(await readBlocks(dev))]).toEqual([]);
  });

  it("removes the id from the hiddenUserIds of someone the user blocked", async () => {
    await requestBlock(dev, asha);

    await removeUserFromBlocks(dev.id);

    expect(await readHiddenUserIds(asha)).toEqual([]);
  });
});

describe("requireInvitableUsers", () => {
  const refusal = { reason: "personUnavailable" };

  it("returns the users in order", async () => {
    expect(await requireInvitableUsers(buildUser(), [dev.id, asha.id])).toEqual([
      dev.user,
      asha.user,
    ]);
  });

  it("refuses a hidden user", async () => {
    const inviter = buildUser({ hiddenUserIds: [dev.id] });

    await expect(requireInvitableUsers(inviter, [dev.id])).rejects.toMatchObject(refusal);
  });

  it.each(["banned", "deleted"] as const)("refuses a %s user", async (status) => {
    const { id } = await createTestAccount({ status });

    await expect(requireInvitableUsers(buildUser(), [id])).rejects.toMatchObject(refusal);
  });
});
