import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { CollectionName, SyncedRecord } from "@quadmate/common/records/syncedCollections";
import { doc, serverTimestamp, setDoc, Timestamp } from "firebase/firestore";
import type { RulesEnvironment } from "./rulesEnvironment";

/**
 * Declares the validation tests of a synced collection; accessTable.ts covers who has access. Each
 * entry of `invalidFields` replaces fields of the valid `record` and must be denied.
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

  async function createOwnedReference() {
    const owner = await rules.createCaller();
    return doc(owner.firestore, "users", owner.id, collectionName, id);
  }

  describe(`users/{uid}/${collectionName}`, () => {
    it("allows the owner to write", async () => {
      await assertSucceeds(setDoc(await createOwnedReference(), validDocument));
    });

    it("allows a tombstone", async () => {
      await assertSucceeds(setDoc(await createOwnedReference(), tombstone));
    });

    it("denies an older updatedAt", async () => {
      const reference = await createOwnedReference();
      await setDoc(reference, tombstone);

      await assertFails(setDoc(reference, { ...validDocument, updatedAt: 99 }));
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
