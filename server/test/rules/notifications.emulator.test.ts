import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import type { User } from "@quadmate/common/users/user";
import { deleteDoc, doc, setDoc } from "firebase/firestore";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();
const PUSH_TOKEN = { token: "token-1", platform: "ios", registeredAt: 1 };

async function createOwnedReference(overrides?: Partial<User>) {
  const owner = await rules.createCaller(overrides);
  return doc(owner.firestore, "users", owner.id, "pushTokens", "token-1");
}

it("allows a token from its owner", async () => {
  await assertSucceeds(setDoc(await createOwnedReference(), PUSH_TOKEN));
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
