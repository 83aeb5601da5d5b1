import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from "firebase/auth";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { getIncorrectCode, readSignInCode } from "../../../dev/fixtures/readSignInCode";
import { generateEmail, requestCode, signInByCode } from "../../test/signUpClients";
import { createSignedOutClient } from "../../test/testClients";
import { auth, firestore } from "../database/firebaseAdmin";
import { findAuthUserByEmail } from "./authUsers";
import { consumeSignInCode, purgeExpiredSignInCodes, storeSignInCode } from "./signInCodes";

const { callApi } = createSignedOutClient();

function verifyCode(email: string, code: string, newPassword: string | null = null) {
  return callApi("verifySignInCode", { email, code, newPassword });
}

async function signInByPassword(email: string, password: string): Promise<string> {
  return (await signInWithEmailAndPassword(createSignedOutClient().auth, email, password)).user.uid;
}

describe("requestSignInCode", () => {
  it("normalizes the case and spacing of the address", async () => {
    const email = generateEmail();

    await callApi("requestSignInCode", { email: ` ${email.toUpperCase()} `, purpose: "signUp" });

    await expect(verifyCode(email, readSignInCode(email))).resolves.toHaveProperty("customToken");
  });

  it("creates no account before the code is entered", async () => {
    const email = generateEmail();

    await requestCode(email);

    expect(await findAuthUserByEmail(email)).toBeNull();
  });

  it("stores neither the code nor the address", async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const { docs } = await firestore.collection("signInCodes").get();

    const storedText = JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
    expect(storedText).toContain("codeHash");
    expect(storedText).not.toMatch(new RegExp(`${email}|\\b${code}\\b`));
  });

  it("refuses a sixth code within ten minutes", async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await requestCode(email);

    await expect(requestCode(email)).rejects.toMatchObject({ reason: "rateLimited" });
  });

  it("refuses a list of addresses", async () => {
    await expect(requestCode(`${generateEmail()}, ${generateEmail()}`)).rejects.toMatchObject({
      reason: "invalidRequest",
    });
  });
});

describe("a code", () => {
  let email: string;
  let code: string;

  beforeEach(async () => {
    email = generateEmail();
    code = await requestCode(email);
  });

  it("works once, also for concurrent calls", async () => {
    const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  it("expires after ten minutes", async () => {
    await expect(consumeSignInCode(email, code, Date.now() + 10 * MINUTE_MS)).rejects.toMatchObject(
      {
        reason: "codeExpired",
      },
    );
  });

  it("is replaced by a newer code", async () => {
    await storeSignInCode(email, getIncorrectCode(code), Date.now());

    await expect(verifyCode(email, code)).rejects.toMatchObject({ reason: "codeIncorrect" });
  });

  it("is locked after five of any number of concurrent attempts", async () => {
    const attempts = Array.from({ length: 7 }, () =>
      consumeSignInCode(email, getIncorrectCode(code), Date.now()).catch((error) => error.reason),
    );

    const reasons = await Promise.all(attempts);

    expect(reasons.filter((reason) => reason === "codeIncorrect")).toHaveLength(4);
    await expect(verifyCode(email, code)).rejects.toMatchObject({ reason: "codeLocked" });
  });

  it("is purged once it has expired", async () => {
    const issuedAt = Date.now() - 11 * MINUTE_MS;
    await storeSignInCode(email, code, issuedAt);

    await purgeExpiredSignInCodes(Date.now());

    await expect(consumeSignInCode(email, code, issuedAt)).rejects.toMatchObject({
      reason: "codeExpired",
    });
  });
});

describe("verifySignInCode", () => {
  it("answers an incorrect code alike for a registered and an unknown address", async () => {
    const { email: registeredEmail } = await createTestAccount();

    for (const email of [registeredEmail, generateEmail()]) {
      const incorrectCode = getIncorrectCode(await requestCode(email));
      await expect(verifyCode(email, incorrectCode)).rejects.toMatchObject({
        reason: "codeIncorrect",
        params: { count: 4 },
      });
    }
  });

  it("creates a verified account for a new address", async () => {
    const { id, email } = await signInByCode();

    expect(await auth.getUser(id)).toMatchObject({ email, emailVerified: true });
  });

  it("signs in to an existing account and keeps its password", async () => {
    const account = await createTestAccount();

    expect((await signInByCode(account.email)).id).toBe(account.id);
    expect(await signInByPassword(account.email, account.password)).toBe(account.id);
  });

  it("replaces the password with newPassword", async () => {
    const account = await createTestAccount();

    await signInByCode(account.email, "a new password");

    expect(await signInByPassword(account.email, "a new password")).toBe(account.id);
    await expect(signInByPassword(account.email, account.password)).rejects.toThrow("auth/");
  });

  it("sets a password on an account that has none", async () => {
    const { id, email } = await signInByCode();

    await signInByCode(email, "a first password");

    expect(await signInByPassword(email, "a first password")).toBe(id);
  });

  it("keeps the password when the code is incorrect", async () => {
    const { id, email, password } = await createTestAccount();
    const incorrectCode = getIncorrectCode(await requestCode(email));

    await expect(verifyCode(email, incorrectCode, "a new password")).rejects.toThrow();

    expect(await signInByPassword(email, password)).toBe(id);
  });

  it("voids the password and sessions of an unverified account", async () => {
    const email = generateEmail();
    const earlierAuth = createSignedOutClient().auth;
    const { user } = await createUserWithEmailAndPassword(earlierAuth, email, "earlier password");

    const owner = await signInByCode(email);

    expect(owner.id).not.toBe(user.uid);
    await expect(user.getIdToken(true)).rejects.toThrow("auth/");
    await expect(signInByPassword(email, "earlier password")).rejects.toThrow("auth/");
  });

  it("starts a new account while the previous one is being deleted", async () => {
    const account = await createTestAccount({ status: "deleted" });

    expect((await signInByCode(account.email)).id).not.toBe(account.id);
  });

  it("refuses a banned account", async () => {
    const { email } = await createTestAccount({ status: "banned" });

    await expect(signInByCode(email)).rejects.toMatchObject({ reason: "banned" });
  });
});
