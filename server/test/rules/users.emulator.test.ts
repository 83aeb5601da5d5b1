import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { describeSyncedRules } from "../describeSyncedRules";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

async function createOwnReference(overrides = {}) {
  const caller = await rules.createCaller(overrides);
  return doc(caller.firestore, "users", caller.id);
}

describe("users/{uid}", () => {
  it("allows the owner to read", async () => {
    await assertSucceeds(getDoc(await createOwnReference()));
  });

  it("denies a read by a moderator", async () => {
    const { path } = await createOwnReference();
    const moderator = await rules.createCaller({ role: "moderator" });

    await assertFails(getDoc(doc(moderator.firestore, path)));
  });

  it("denies a signed-out read", async () => {
    const { path } = await createOwnReference();

    await assertFails(getDoc(doc(rules.getSignedOutFirestore(), path)));
  });

  it("denies listing users", async () => {
    const caller = await rules.createCaller();

    await assertFails(getDocs(collection(caller.firestore, "users")));
  });

  it("denies creating a user", async () => {
    const caller = await rules.createCaller();

    await assertFails(setDoc(doc(caller.firestore, "users/new-user"), caller.user));
  });

  it("denies deleting a user", async () => {
    await assertFails(deleteDoc(await createOwnReference()));
  });

  it("denies an edit by another user", async () => {
    const { path } = await createOwnReference();
    const stranger = await rules.createCaller();

    await assertFails(updateDoc(doc(stranger.firestore, path), { displayName: "Edited" }));
  });

  it.each([{ displayName: "आशा" }, { course: null }, { shareFree: true }, { readReceipts: false }])(
    "allows the owner to set %j",
    async (edit) => {
      await assertSucceeds(updateDoc(await createOwnReference(), edit));
    },
  );

  it.each([
    { role: "moderator" },
    { birthDate: "1990-01-01" },
    { collegeId: "another-college" },
    { hiddenUserIds: ["another-user"] },
    { throttledUntil: 1 },
    { displayName: "x".repeat(41) },
    { displayName: " " },
    { photoUrl: "https://example.com/photo.png" },
  ])("denies the owner setting %j", async (edit) => {
    await assertFails(updateDoc(await createOwnReference(), edit));
  });

  it.each([{ status: "active" }, { suspendedUntil: 0 }, { displayName: "Edited" }])(
    "denies a suspended owner setting %j",
    async (edit) => {
      await assertFails(updateDoc(await createOwnReference(SUSPENSION), edit));
    },
  );

  it("allows a suspended owner to change a privacy switch", async () => {
    await assertSucceeds(updateDoc(await createOwnReference(SUSPENSION), { readReceipts: false }));
  });

  it("allows a profile edit once the suspension has ended", async () => {
    const reference = await createOwnReference({ status: "suspended", suspendedUntil: 1 });

    await assertSucceeds(updateDoc(reference, { displayName: "Edited" }));
  });
});

describeSyncedRules(rules, "settings", { id: "gradeScale", value: 10 }, [
  { value: { nested: true } },
  { value: "x".repeat(201) },
]);

describe("photoUrl", () => {
  async function updateOwnUser(fields: object, photoUrl: string | null = null) {
    const caller = await rules.createCaller({ photoUrl });
    await rules.seedMediaRecords(caller.id);
    await updateDoc(doc(caller.firestore, "users", caller.id), fields);
  }

  it("allows the owner's file", async () => {
    await assertSucceeds(updateOwnUser({ photoUrl: "media/own" }));
  });

  it("denies another user's file", async () => {
    await assertFails(updateOwnUser({ photoUrl: "media/foreign" }));
  });

  it("allows another edit after the file is removed", async () => {
    await assertSucceeds(updateOwnUser({ shareFree: true }, "media/removed"));
  });
});
