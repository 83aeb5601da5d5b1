import { randomUUID } from "node:crypto";
import { signInWithCustomToken } from "firebase/auth";
import { TEST_COLLEGE } from "../../dev/fixtures/buildUser";
import { readSignInCode } from "../../dev/fixtures/readSignInCode";
import { getTestEmail } from "../../dev/fixtures/testLogins";
import { createSignedOutClient } from "./testClients";

export const SIGN_UP_REQUEST = {
  birthDate: "2004-05-17",
  utcOffsetMinutes: 0,
  college: { id: TEST_COLLEGE.collegeId },
  displayName: "Asha Rao",
  course: null,
};

export function generateEmail(): string {
  return getTestEmail(randomUUID());
}

/** Returns the code that was mailed. */
export async function requestCode(email: string): Promise<string> {
  await createSignedOutClient().callApi("requestSignInCode", { email, purpose: "signIn" });
  return readSignInCode(email);
}

/** With a new `email`, the result is a client that has not finished signing up. */
export async function signInByCode(email = generateEmail(), newPassword: string | null = null) {
  const backend = createSignedOutClient();
  const code = await requestCode(email);
  const { customToken } = await backend.callApi("verifySignInCode", { email, code, newPassword });
  const { user } = await signInWithCustomToken(backend.auth, customToken);
  return { ...backend, id: user.uid, email };
}
