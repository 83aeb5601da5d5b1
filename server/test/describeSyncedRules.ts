import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import type { User } from "@quadmate/common/users/user";
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, Timestamp } from "firebase/firestore";
import { SUSPENSION } from "../../dev/fixtures/buildUser";
import type { RulesEnvironment } from "./rulesEnvironment";

/**
 * Declares the tests that hold for every synced collection. Each entry of `invalidFields`
 * replaces fields of the valid `record` and must be denied.
 */
export function describeSyncedRules<Name extends CollectionName>(
  rules: RulesEnvironment,
  collectionName: Name,
  record: SyncedRecord<Name>,
  invalidFields: Record<string, unknown>[],
): void {
  const { id, ...fields } = record;
  const tombstone = { updatedAt: 100, syncedAt: serverTimestamp(), deleted: true };
  const validDocument = { ...fields, ...tombstone, deleted: false };

  async function createOwnedReference(overrides?: Partial<User>) {
    const owner = await rules.createCaller(overrides);
    return doc(owner.firestore, "users", owner.id, collectionName, id);
  }

  describe(`users/{uid}/${collectionName}`, () => {
    it("allows the owner to write", async () => {
      await assertSucceeds(setDoc(await createOwnedReference(), validDocument));
    });

    it("allows the owner to read", async () => {
      await assertSucceeds(getDoc(await createOwnedReference()));
    });

    it("allows a tombstone", async () => {
      await assertSucceeds(setDoc(await createOwnedReference(), tombstone));
    });

    it("allows a suspended owner to write", async () => {
      const reference = await createOwnedReference(SUSPENSION);

      await assertSucceeds(setDoc(reference, validDocument));
    });

    it("denies a write by a banned owner", async () => {
      await assertFails(setDoc(await createOwnedReference({ status: "banned" }), validDocument));
    });

    it("denies a read by another user", async () => {
      const { path } = await createOwnedReference();
      const stranger = await rules.createCaller();

      await assertFails(getDoc(doc(stranger.firestore, path)));
    });

    it("denies a write by another user", async () => {
      const { path } = await createOwnedReference();
      const stranger = await rules.createCaller();

      await assertFails(setDoc(doc(stranger.firestore, path), validDocument));
    });

    it("denies an older updatedAt", async () => {
      const reference = await createOwnedReference();
      await setDoc(reference, tombstone);

      await assertFails(setDoc(reference, { ...validDocument, updatedAt: 99 }));
    });

    it("denies deleting the document", async () => {
      await assertFails(deleteDoc(await createOwnedReference()));
    });

    it.each([
      { unknownField: 1 },
      { deleted: true },
      { syncedAt: Timestamp.fromMillis(0) },
      ...invalidFields,
    ])("denies a record with %j", async (overrides) => {
      await assertFails(setDoc(await createOwnedReference(), { ...validDocument, ...overrides }));
    });
  });
}
