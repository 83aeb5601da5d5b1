import { randomUUID } from "node:crypto";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { toLocalDate } from "@quadmate/common/dates/localDate";
import { subYears } from "date-fns";
import { createUserWithEmailAndPassword } from "firebase/auth";
import { fetchAddedColleges } from "../../../client/src/services/colleges/fetchAddedColleges";
import { buildUser, TEST_COLLEGE } from "../../../dev/fixtures/buildUser";
import { generateEmail, SIGN_UP_REQUEST, signInByCode } from "../../test/signUpClients";
import { createSignedInClient, createSignedOutClient } from "../../test/testClients";
import { findUser, getUserReference } from "../users/userDocuments";
import { findAuthUser } from "./authUsers";
import { purgeAbandonedSignUps, startSignUp } from "./pendingSignUps";

const MINOR_REQUEST = { ...SIGN_UP_REQUEST, birthDate: toLocalDate(subYears(Date.now(), 17)) };

async function signUp(overrides: object = {}) {
  const client = await signInByCode();
  await client.callApi("completeSignUp", { ...SIGN_UP_REQUEST, ...overrides });
  return findUser(client.id);
}

describe("completeSignUp", () => {
  it("creates an active student at the chosen college", async () => {
    expect(await signUp()).toMatchObject({
      ...TEST_COLLEGE,
      displayName: "Asha Rao",
      role: "student",
      status: "active",
    });
  });

  it("ignores a role in the request", async () => {
    expect(await signUp({ role: "moderator" })).toMatchObject({ role: "student" });
  });

  it("leaves an existing user unchanged", async () => {
    const client = await createSignedInClient({ status: "banned" });

    await client.callApi("completeSignUp", SIGN_UP_REQUEST);

    expect(await findUser(client.id)).toEqual(client.user);
  });

  it("refuses an address that has not been proven", async () => {
    const client = createSignedOutClient();
    await createUserWithEmailAndPassword(client.auth, generateEmail(), "a password");

    await expect(client.callApi("completeSignUp", SIGN_UP_REQUEST)).rejects.toMatchObject({
      reason: "emailUnverified",
    });
  });

  it("refuses an unknown college id", async () => {
    await expect(signUp({ college: { id: randomUUID() } })).rejects.toMatchObject({
      reason: "collegeUnknown",
    });
  });
});

describe("the minimum age", () => {
  it.each(["confirmAge", "completeSignUp"] as const)(
    "%s leaves no record of a minor",
    async (operation) => {
      const client = await signInByCode();

      await expect(client.callApi(operation, MINOR_REQUEST)).rejects.toMatchObject({
        reason: "underage",
      });

      expect(await findUser(client.id)).toBeNull();
      expect(await findAuthUser(client.id)).toBeNull();
    },
  );

  it("refuses another birth date from a removed sign-up", async () => {
    const client = await signInByCode();
    await expect(client.callApi("confirmAge", MINOR_REQUEST)).rejects.toThrow();

    await expect(client.callApi("completeSignUp", SIGN_UP_REQUEST)).rejects.toMatchObject({
      reason: "accountMissing",
    });
  });

  it("does not remove a finished account", async () => {
    const client = await createSignedInClient();

    await expect(client.callApi("confirmAge", MINOR_REQUEST)).rejects.toThrow();

    expect(await findAuthUser(client.id)).not.toBeNull();
  });
});

describe("an added college", () => {
  it("is found by a classmate who is still signing up", async () => {
    const college = { name: "Funafuti Maritime College", city: "Funafuti", country: "TV" };
    const user = await signUp({ college });
    const classmate = await signInByCode();

    const results = await fetchAddedColleges(classmate.firestore, "marit", "TV");

    expect(results).toMatchObject([{ ...college, id: user?.collegeId }]);
  });

  it("is shared by two students who both add it", async () => {
    const college = { name: `College ${randomUUID()}`, city: "Pune", country: "IN" };
    const firstUser = await signUp({ college });

    const secondUser = await signUp({ college: { ...college, name: college.name.toUpperCase() } });

    expect(secondUser).toMatchObject({
      collegeId: firstUser?.collegeId,
      collegeName: college.name,
    });
  });

  it("resolves to the directory's college of that name and city", async () => {
    const college = { name: "iit bombay", city: "mumbai", country: "IN" };

    expect(await signUp({ college })).toMatchObject(TEST_COLLEGE);
  });
});

describe("purgeAbandonedSignUps", () => {
  it("removes a sign-up that was left for a day", async () => {
    const userId = await startSignUp(generateEmail(), null, Date.now() - DAY_MS);

    await purgeAbandonedSignUps(Date.now());

    expect(await findAuthUser(userId)).toBeNull();
  });

  it("keeps a recent sign-up", async () => {
    const userId = await startSignUp(generateEmail(), null, Date.now());

    await purgeAbandonedSignUps(Date.now());

    expect(await findAuthUser(userId)).not.toBeNull();
  });

  it("keeps a finished sign-up", async () => {
    const userId = await startSignUp(generateEmail(), null, Date.now() - DAY_MS);
    await getUserReference(userId).set(buildUser({ id: userId }));

    await purgeAbandonedSignUps(Date.now());

    expect(await findAuthUser(userId)).not.toBeNull();
  });
});
