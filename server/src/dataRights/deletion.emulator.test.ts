import { DAY_MS } from "@quadmate/common/dates/durations";
import { setLogLevel } from "firebase/firestore";
import { createFirestoreRecords } from "../../../client/src/services/sync/createFirestoreRecords";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { createTestConversation } from "../../../dev/fixtures/chatFixtures";
import { sendTestText } from "../../test/chatClients";
import { deleteAccount } from "../../test/dataRightsClients";
import { uploadMedia } from "../../test/mediaClients";
import { SIGN_UP_REQUEST, signInByCode } from "../../test/signUpClients";
import { createSignedInClient, signInClient, type TestClient } from "../../test/testClients";
import { findAuthUserByEmail } from "../account/authUsers";
import { auth } from "../database/firebaseAdmin";
import { writeSyncedRecords } from "../records/writeSyncedRecords";
import { findUser, getUserReference } from "../users/userDocuments";
import { completeDeletions, deletionJobs, FINAL_PASS_DELAY_MS } from "./deletionJobs";
import { chatSource } from "./sources/chatSource";
import {
  enforceAddressSuspension,
  getSuspendedAddressReference,
  purgeEndedAddressSuspensions,
} from "./suspendedAddresses";

// The SDK logs every refused write.
setLogLevel("silent");

/** Resolves to the id of the new user. */
async function signUp(email: string): Promise<string> {
  const newClient = await signInByCode(email);
  await newClient.callApi("completeSignUp", SIGN_UP_REQUEST);
  return newClient.id;
}

describe("deleteAccount", () => {
  let client: TestClient;

  beforeEach(async () => {
    client = await createSignedInClient();
    await client.callApi("deleteAccount", { confirmation: "DELETE" });
  });

  it("removes the Auth record before it replies", async () => {
    expect(await findAuthUserByEmail(client.email)).toBeNull();
  });

  it("lets the address sign up to a fresh account at once", async () => {
    expect(await signUp(client.email)).not.toBe(client.id);
  });

  it("keeps no hash of an active account's address", async () => {
    expect((await getSuspendedAddressReference(client.email).get()).exists).toBe(false);
  });
});

const DELETION_STAGES = {
  during: ({ id }: TestClient) => getUserReference(id).update({ status: "deleted" }),
  after: deleteAccount,
};

describe.each(["during", "after"] as const)("a second phone %s the removal", (stage) => {
  let secondPhone: TestClient;
  let conversationId: string;

  beforeAll(async () => {
    const client = await createSignedInClient();
    secondPhone = await signInClient(client);
    conversationId = (await createTestConversation({ type: "group", memberIds: [client.id] })).id;
    await DELETION_STAGES[stage](client);
  });

  it("cannot sync a record", async () => {
    const record = buildTask();
    const version = { id: record.id, updatedAt: Date.now(), record };
    const remoteRecords = createFirestoreRecords(secondPhone.firestore, secondPhone.id);

    await expect(
      remoteRecords.pushBatch([{ collectionName: "tasks", version }]),
    ).rejects.toMatchObject({ reason: "forbidden" });
  });

  it("cannot send a message", async () => {
    await expect(sendTestText(secondPhone, conversationId)).rejects.toMatchObject({
      reason: "forbidden",
    });
  });

  it("cannot upload a file", async () => {
    await expect(uploadMedia(secondPhone, { kind: "profile" })).rejects.toMatchObject({
      reason: expect.stringMatching(/accountMissing|unauthenticated/),
    });
  });

  it("cannot restore the account by signing up with its old token", async () => {
    await Promise.allSettled([secondPhone.callApi("completeSignUp", SIGN_UP_REQUEST)]);

    expect((await findUser(secondPhone.id))?.status).not.toBe("active");
  });
});

describe("completeDeletions", () => {
  /** Resolves to the id of a deleted user, one of whose tasks was written after the first pass. */
  async function createUnfinishedDeletion(): Promise<string> {
    const client = await createSignedInClient();
    await deleteAccount(client);
    await writeSyncedRecords(client.id, "tasks", [buildTask()], Date.now());
    return client.id;
  }

  async function readRemainder(userId: string) {
    const tasks = await getUserReference(userId).collection("tasks").get();
    return { taskCount: tasks.size, hasJob: (await deletionJobs.doc(userId).get()).exists };
  }

  function runFinalPasses(): Promise<void> {
    return completeDeletions(Date.now() + FINAL_PASS_DELAY_MS);
  }

  async function runWithOneFailure(): Promise<void> {
    jest.spyOn(chatSource, "removeData").mockRejectedValueOnce(new Error("unavailable"));
    await expect(runFinalPasses()).rejects.toThrow("1 deletions failed");
  }

  beforeEach(runFinalPasses);

  it("removes a late write, then the job", async () => {
    const userId = await createUnfinishedDeletion();

    await runFinalPasses();

    expect(await readRemainder(userId)).toEqual({ taskCount: 0, hasJob: false });
  });

  it("keeps the job while a request can still be in flight", async () => {
    const userId = await createUnfinishedDeletion();

    await completeDeletions(Date.now());

    expect(await readRemainder(userId)).toMatchObject({ hasJob: true });
  });

  it("resumes an interrupted pass on its next run", async () => {
    const userId = await createUnfinishedDeletion();
    await runWithOneFailure();

    await runFinalPasses();

    expect(await readRemainder(userId)).toEqual({ taskCount: 0, hasJob: false });
  });

  it("completes the other deletions when one fails", async () => {
    const failingUserId = await createUnfinishedDeletion();
    const otherUserId = await createUnfinishedDeletion();

    await runWithOneFailure();

    expect(await readRemainder(failingUserId)).toEqual({ taskCount: 1, hasJob: true });
    expect(await readRemainder(otherUserId)).toEqual({ taskCount: 0, hasJob: false });
  });
});

describe("the address of an account deleted while suspended", () => {
  const suspendedUntil = Date.now() + 3 * DAY_MS;
  let email: string;

  beforeEach(async () => {
    const client = await createSignedInClient({ status: "suspended", suspendedUntil });
    email = client.email;
    await client.callApi("deleteAccount", { confirmation: "DELETE" });
  });

  it("is told how many days remain as soon as its code is entered", async () => {
    await expect(signInByCode(email)).rejects.toMatchObject({
      reason: "addressSuspended",
      params: { count: 3 },
    });
  });

  it("cannot sign up with an Auth record that was created directly", async () => {
    await auth.createUser({ email, emailVerified: true });

    await expect(signUp(email)).rejects.toMatchObject({ reason: "addressSuspended" });
  });

  it("is accepted from the end of the suspension", async () => {
    await expect(enforceAddressSuspension(email, suspendedUntil)).resolves.toBeUndefined();
  });

  it("is stored with nothing but the end of the suspension", async () => {
    const snapshot = await getSuspendedAddressReference(email).get();

    expect(snapshot.data()).toEqual({ expiresAt: suspendedUntil });
  });

  it("loses its hash when the suspension ends", async () => {
    await purgeEndedAddressSuspensions(suspendedUntil);

    expect((await getSuspendedAddressReference(email).get()).exists).toBe(false);
  });
});
