import { SUSPENSION, TEST_COLLEGE } from "../../../dev/fixtures/buildUser";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { firestore } from "../database/firebaseAdmin";
import { findUser } from "../users/userDocuments";

const OTHER_COLLEGE = {
  collegeId: "611f9dd4-1ea8-5051-930c-04d4f86ebd23",
  collegeName: "Technische Universität München",
};

function changeCollege(client: TestClient, { collegeId }: { collegeId: string }) {
  return client.callApi("changeCollege", { college: { id: collegeId } });
}

it("moves the user to the chosen college", async () => {
  const client = await createSignedInClient({ createdAt: 0 });

  await changeCollege(client, OTHER_COLLEGE);

  expect(await findUser(client.id)).toMatchObject(OTHER_COLLEGE);
});

it("removes the free status at the previous college", async () => {
  const client = await createSignedInClient({ shareFree: true });
  const freeStatus = firestore.collection("freeStatuses").doc(client.id);
  await freeStatus.set({ collegeId: client.user.collegeId });

  await changeCollege(client, OTHER_COLLEGE);

  expect((await freeStatus.get()).exists).toBe(false);
});

it("refuses a second change within 30 days", async () => {
  const client = await createSignedInClient({ createdAt: 0 });
  await changeCollege(client, OTHER_COLLEGE);

  await expect(changeCollege(client, TEST_COLLEGE)).rejects.toMatchObject({
    reason: "collegeChangeTooSoon",
  });
});

it("allows a second change on the first day", async () => {
  const client = await createSignedInClient();
  await changeCollege(client, OTHER_COLLEGE);

  await changeCollege(client, TEST_COLLEGE);

  expect(await findUser(client.id)).toMatchObject(TEST_COLLEGE);
});

it("does not count choosing the current college as a change", async () => {
  const client = await createSignedInClient({ createdAt: 0 });

  await changeCollege(client, TEST_COLLEGE);

  expect(await findUser(client.id)).toMatchObject({ collegeChangedAt: null });
});

it("refuses a suspended user", async () => {
  const client = await createSignedInClient(SUSPENSION);

  await expect(changeCollege(client, OTHER_COLLEGE)).rejects.toMatchObject({ reason: "suspended" });
});
