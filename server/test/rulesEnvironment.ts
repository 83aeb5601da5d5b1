import { randomUUID } from "node:crypto";
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import type { User } from "@quadmate/common/users/user";
import { doc, setDoc, setLogLevel, type DocumentData } from "firebase/firestore";
import { buildUser } from "../../dev/fixtures/buildUser";
import { readRules } from "../scripts/readRules";

export const RULES_PROJECT_ID = "demo-quadmate-rules";

/** Registers the hooks of a rules test file. It uses its own project, where no trigger runs. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: { rules: readRules() },
    });
    await environment.clearFirestore();
  });

  /** Writes a document as the server does, bypassing the rules. */
  function seedDocument(path: string, data: DocumentData): Promise<void> {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), data),
    );
  }

  /** Creates a user document and returns a Firestore client signed in as that user. */
  async function createCaller(overrides: Partial<User> = {}) {
    const user = buildUser({ id: randomUUID(), ...overrides });
    await seedDocument(`users/${user.id}`, user);
    return { id: user.id, user, firestore: environment.authenticatedContext(user.id).firestore() };
  }

  /** Gives `media/own` to `ownerId`, and `media/foreign` to another user. */
  async function seedMediaRecords(ownerId: string): Promise<void> {
    await seedDocument("media/own", { ownerId });
    await seedDocument("media/foreign", { ownerId: "another-user" });
  }

  function getSignedOutFirestore() {
    return environment.unauthenticatedContext().firestore();
  }

  return { seedDocument, seedMediaRecords, createCaller, getSignedOutFirestore };
}

export type RulesEnvironment = ReturnType<typeof setUpRulesEnvironment>;
