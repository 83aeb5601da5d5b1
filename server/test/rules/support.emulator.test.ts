import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { User } from "@quadmate/common/users/user";
import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();
const MODERATOR: Partial<User> = { role: "moderator" };

/** Seeds a bug report that the caller sent. */
async function seedReference(callerFields: Partial<User>) {
  const caller = await rules.createCaller(callerFields);
  const path = `bugReports/${caller.id}`;
  await rules.seedDocument(path, { userId: caller.id, text: "It froze" });
  return doc(caller.firestore, path);
}

describe("bugReports/{id}", () => {
  it("allows a moderator to list", async () => {
    await assertSucceeds(getDocs((await seedReference(MODERATOR)).parent));
  });

  it.each<Partial<User>>([
    { role: "student" },
    { ...MODERATOR, ...SUSPENSION },
    { ...MODERATOR, status: "banned" },
  ])("denies a read by %j", async (callerFields) => {
    await assertFails(getDoc(await seedReference(callerFields)));
  });

  it("denies a signed-out read", async () => {
    const { path } = await seedReference({});

    await assertFails(getDoc(doc(rules.getSignedOutFirestore(), path)));
  });

  it.each(["student", "moderator"] as const)("denies every write by a %s", async (role) => {
    const reference = await seedReference({ role });

    await assertFails(setDoc(doc(reference.parent), { userId: reference.id, text: "It froze" }));
    await assertFails(updateDoc(reference, { text: "Edited" }));
    await assertFails(deleteDoc(reference));
  });
});
