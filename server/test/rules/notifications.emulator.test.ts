import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { User } from "@quadmate/common/users/user";
import { deleteDoc, doc, getDoc, setDoc, type DocumentReference } from "firebase/firestore";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();
const PUSH_TOKEN = { token: "token-1", platform: "ios", registeredAt: 1 };

async function createOwnedReference(overrides?: Partial<User>) {
  const owner = await rules.createCaller(overrides);
  return doc(owner.firestore, "users", owner.id, "pushTokens", "token-1");
}

describe.each<[string, (reference: DocumentReference) => Promise<unknown>]>([
  ["read", getDoc],
  ["write", (reference) => setDoc(reference, PUSH_TOKEN)],
  ["delete", deleteDoc],
])("%s of a push token", (_operationName, runOperation) => {
  it("is allowed for the owner", async () => {
    await assertSucceeds(runOperation(await createOwnedReference()));
  });

  it("is denied for another user", async () => {
    const { path } = await createOwnedReference();
    const stranger = await rules.createCaller();

    await assertFails(runOperation(doc(stranger.firestore, path)));
  });
});

it("denies a token from a banned owner", async () => {
  await assertFails(setDoc(await createOwnedReference({ status: "banned" }), PUSH_TOKEN));
});

it("allows a banned owner to delete a token", async () => {
  await assertSucceeds(deleteDoc(await createOwnedReference({ status: "banned" })));
});

it.each([
  ["an empty token", { token: "" }],
  ["an oversized token", { token: "a".repeat(4097) }],
  ["a null platform", { platform: null }],
  ["a negative registeredAt", { registeredAt: -1 }],
  ["an unknown field", { unknownField: 1 }],
])("denies %s", async (_description, overrides) => {
  await assertFails(setDoc(await createOwnedReference(), { ...PUSH_TOKEN, ...overrides }));
});
