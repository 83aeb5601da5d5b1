import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { User } from "@quadmate/common/users/user";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();
const MODERATOR: Partial<User> = { role: "moderator" };

describe.each(["reports", "auditLog"])("%s/{id}", (collectionName) => {
  /** Seeds a document that the caller reported, or that is about the caller. */
  async function seedReference(callerFields: Partial<User>, { isAboutCaller = false } = {}) {
    const caller = await rules.createCaller(callerFields);
    const path = `${collectionName}/${caller.id}`;
    await rules.seedDocument(path, {
      reporterId: isAboutCaller ? "another-user" : caller.id,
      targetUserId: isAboutCaller ? caller.id : "another-user",
    });
    return doc(caller.firestore, path);
  }

  async function listDocumentsAboutOthers(callerFields: Partial<User>) {
    const { id, firestore } = await rules.createCaller(callerFields);
    return getDocs(query(collection(firestore, collectionName), where("targetUserId", "!=", id)));
  }

  it("allows a moderator to read", async () => {
    await assertSucceeds(getDoc(await seedReference(MODERATOR)));
  });

  it("allows a moderator to list documents about others", async () => {
    await assertSucceeds(listDocumentsAboutOthers(MODERATOR));
  });

  it("denies a list that could include the moderator", async () => {
    const moderator = await rules.createCaller(MODERATOR);

    await assertFails(getDocs(collection(moderator.firestore, collectionName)));
  });

  it("denies a list by a student", async () => {
    await assertFails(listDocumentsAboutOthers({}));
  });

  it.each<Partial<User>>([
    { role: "student" },
    { ...MODERATOR, ...SUSPENSION },
    { ...MODERATOR, status: "banned" },
  ])("denies a read by %j", async (callerFields) => {
    await assertFails(getDoc(await seedReference(callerFields)));
  });

  it.each(["student", "moderator"] as const)("denies a read by the reported %s", async (role) => {
    await assertFails(getDoc(await seedReference({ role }, { isAboutCaller: true })));
  });

  it("denies a signed-out read", async () => {
    const { path } = await seedReference(MODERATOR);

    await assertFails(getDoc(doc(rules.getSignedOutFirestore(), path)));
  });

  it("denies a moderator creating", async () => {
    const { parent } = await seedReference(MODERATOR);

    await assertFails(setDoc(doc(parent, "new-document"), { targetUserId: "another-user" }));
  });

  it("denies a moderator editing", async () => {
    await assertFails(updateDoc(await seedReference(MODERATOR), { action: "dismiss" }));
  });

  it("denies a moderator deleting", async () => {
    await assertFails(deleteDoc(await seedReference(MODERATOR)));
  });
});
