import { ApiError } from "@quadmate/common/api/ApiError";
import type { OperationRequest } from "@quadmate/common/api/operations";
import {
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from "firebase/auth";
import { toApiError } from "../backend/apiErrors";
import type { Backend } from "../backend/createBackend";

interface PasswordCredentials {
  email: string;
  password: string;
}

export type Credentials = PasswordCredentials | OperationRequest<"verifySignInCode">;

/** An unknown address and a wrong password share a reason, so that neither can be told apart. */
const REASONS_BY_AUTH_CODE: Record<string, string> = {
  "auth/invalid-credential": "credentialsIncorrect",
  "auth/invalid-email": "credentialsIncorrect",
  "auth/user-not-found": "credentialsIncorrect",
  "auth/wrong-password": "credentialsIncorrect",
  "auth/too-many-requests": "rateLimited",
};

function rethrowAuthError(error: unknown): never {
  const { reason, message } = toApiError(error);
  throw new ApiError(REASONS_BY_AUTH_CODE[reason] ?? reason, message);
}

async function authenticateByPassword(auth: Auth, { email, password }: PasswordCredentials) {
  const { user } = await signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
  if (!user.emailVerified) {
    await signOut(auth);
    throw new ApiError("emailUnverified", "emailVerified is false");
  }
}

export async function authenticateUser(backend: Backend, credentials: Credentials): Promise<void> {
  if ("password" in credentials) return authenticateByPassword(backend.auth, credentials);
  const { customToken } = await backend.callApi("verifySignInCode", credentials);
  await signInWithCustomToken(backend.auth, customToken);
}
