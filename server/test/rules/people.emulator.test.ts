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
  where,
} from "firebase/firestore";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

describe("profiles/{uid}", () => {
  beforeAll(() => rules.seedDocument("profiles/mira", { displayName: "Mira Kapoor" }));

  async function readProfile(callerFields: Partial<User>, userId = "mira") {
    const caller = await rules.createCaller(callerFields);
    return getDoc(doc(caller.firestore, "profiles", userId));
  }

  async function queryProfiles(callerFields: Partial<User>, filter) {
    const caller = await rules.createCaller(callerFields);
    return getDocs(query(collection(caller.firestore, "profiles"), filter));
  }

  it("allows a student of another college to read", async () => {
    await assertSucceeds(readProfile({ collegeId: "another-college" }));
  });

  it("allows a suspended user to read", async () => {
    await assertSucceeds(readProfile(SUSPENSION));
  });

  it("allows learning that a profile is gone", async () => {
    await assertSucceeds(readProfile({}, "deleted-user"));
  });

  it("denies a read across a block", async () => {
    await assertFails(readProfile({ hiddenUserIds: ["mira"] }));
  });

  it("denies a read by a banned user", async () => {
    await assertFails(readProfile({ status: "banned" }));
  });

  it("denies a signed-out read", async () => {
    await assertFails(getDoc(doc(rules.getSignedOutFirestore(), "profiles/mira")));
  });

  it("denies listing", async () => {
    const caller = await rules.createCaller();

    await assertFails(getDocs(collection(caller.firestore, "profiles")));
  });

  it("allows a query that names each id", async () => {
    await assertSucceeds(queryProfiles({}, where("id", "in", ["jon", "mira"])));
  });

  it("denies a query that names a blocked id", async () => {
    await assertFails(
      queryProfiles({ hiddenUserIds: ["mira"] }, where("id", "in", ["jon", "mira"])),
    );
  });

  it("denies a query by a banned user", async () => {
    await assertFails(queryProfiles({ status: "banned" }, where("id", "in", ["mira"])));
  });

  it.each([
    [">=", "a"],
    ["!=", "jon"],
    ["not-in", ["jon"]],
  ])("denies a query for id %s %j", async (operator, value) => {
    await assertFails(queryProfiles({}, where("id", operator, value)));
  });

  it("denies the owner writing", async () => {
    const caller = await rules.createCaller();

    await assertFails(
      setDoc(doc(caller.firestore, "profiles", caller.id), { displayName: "Edited" }),
    );
  });
});

describe("users/{uid}/blocks", () => {
  async function seedBlock() {
    const blocker = await rules.createCaller();
    const blockedUser = await rules.createCaller();
    const path = `users/${blocker.id}/blocks/${blockedUser.id}`;
    await rules.seedDocument(path, { blockerId: blocker.id, blockedId: blockedUser.id });
    return { blocker, blockedUser, path };
  }

  it("allows the blocker to list", async () => {
    const { blocker } = await seedBlock();

    await assertSucceeds(getDocs(collection(blocker.firestore, "users", blocker.id, "blocks")));
  });

  it("denies a read by the blocked user", async () => {
    const { blockedUser, path } = await seedBlock();

    await assertFails(getDoc(doc(blockedUser.firestore, path)));
  });

  it.each(["blocker", "blockedUser"] as const)(
    "denies a deletion by the %s",
    async (callerName) => {
      const block = await seedBlock();

      await assertFails(deleteDoc(doc(block[callerName].firestore, block.path)));
    },
  );

  it("denies creating a block without the server", async () => {
    const caller = await rules.createCaller();

    await assertFails(
      setDoc(doc(caller.firestore, "users", caller.id, "blocks", "mira"), { blockedId: "mira" }),
    );
  });
});
