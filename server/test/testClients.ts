import { randomUUID } from "node:crypto";
import type { User } from "@quadmate/common/users/user";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";
import type { Backend } from "../../client/src/services/backend/createBackend";
import { createEmulatorBackend } from "../../dev/backend/createEmulatorBackend";
import { TEST_PROFILE } from "../../dev/backend/profiles";
import { createTestAccount, type TestAccount } from "../../dev/fixtures/createTestAccount";

/** The app's own backend connection (`auth`, `firestore`, `callApi`), signed in to a new account. */
export type TestClient = Backend & TestAccount;

export function createSignedOutClient(): Backend {
  return createEmulatorBackend({
    host: "127.0.0.1",
    ports: TEST_PROFILE.ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
}

export async function signInClient(account: TestAccount): Promise<TestClient> {
  const backend = createSignedOutClient();
  await signInWithEmailAndPassword(backend.auth, account.email, account.password);
  return { ...account, ...backend };
}

export async function createSignedInClient(overrides?: Partial<User>): Promise<TestClient> {
  return signInClient(await createTestAccount(overrides));
}
