import { randomUUID } from "node:crypto";
import { toProfile } from "@quadmate/common/people/profile";
import { buildUser } from "../../../../dev/fixtures/buildUser";
import { profilesCollection } from "../../../../server/src/people/mirrorProfile";
import { createSignedInClient } from "../../../../server/test/testClients";
import { fetchItems } from "../queries/liveQuery";
import { MAX_BATCH_SIZE, ProfileBatcher } from "./ProfileBatcher";

jest.mock("../queries/liveQuery", () => ({
  fetchItems: jest.fn(jest.requireActual("../queries/liveQuery").fetchItems),
}));

const profiles = Array.from({ length: MAX_BATCH_SIZE + 1 }, () =>
  toProfile(buildUser({ id: randomUUID() })),
);

async function createBatcher(hiddenUserIds = []) {
  return new ProfileBatcher((await createSignedInClient({ hiddenUserIds })).firestore);
}

beforeAll(() =>
  Promise.all(profiles.map((profile) => profilesCollection.doc(profile.id).set(profile))),
);

it("makes one query for each MAX_BATCH_SIZE profiles", async () => {
  const batcher = await createBatcher();
  jest.mocked(fetchItems).mockClear();

  const results = await Promise.all(profiles.map(({ id }) => batcher.fetchProfile(id)));

  expect(results).toEqual(profiles);
  expect(fetchItems).toHaveBeenCalledTimes(2);
});

it("starts a new batch for a later request", async () => {
  const batcher = await createBatcher();
  await batcher.fetchProfile(profiles[0].id);

  expect(await batcher.fetchProfile(profiles[1].id)).toEqual(profiles[1]);
});

it("resolves to null for a missing profile", async () => {
  const batcher = await createBatcher();

  expect(await batcher.fetchProfile("deleted-user")).toBeNull();
});

it("rejects only the blocked id of a batch", async () => {
  const [blockedProfile, otherProfile] = profiles;
  const batcher = await createBatcher([blockedProfile.id]);

  const results = await Promise.allSettled([
    batcher.fetchProfile(blockedProfile.id),
    batcher.fetchProfile(otherProfile.id),
  ]);

  expect(results).toMatchObject([{ reason: { reason: "forbidden" } }, { value: otherProfile }]);
});
