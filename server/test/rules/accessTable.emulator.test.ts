import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase/app";
// The Lite SDK opens no stream, which the full one would have to restart after each denial.
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  query,
  setDoc,
  setLogLevel,
} from "firebase/firestore/lite";
import { TEST_PROFILE } from "../../../dev/backend/profiles";
import { buildUser, SUSPENSION } from "../../../dev/fixtures/buildUser";
import { ALL_COLLECTION_NAMES } from "../allCollectionNames";
import { RULES_PROJECT_ID, setUpRulesEnvironment } from "../rulesEnvironment";
import { ACCESS_TABLE, ROLES, type Role } from "./accessTable";

/** The emulator's fixed credential, which bypasses the rules as the server does. */
const ADMIN_TOKEN = "owner";

const OWNER_OVERRIDES = {
  suspended: SUSPENSION,
  banned: { status: "banned" },
};

function connectFirestore(mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId: RULES_PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(firestore, "127.0.0.1", TEST_PROFILE.ports.firestore, { mockUserToken });
  return firestore;
}

const adminFirestore = connectFirestore(ADMIN_TOKEN);
let callers;

/** Each role gets its own owner and member, so that the roles can be tried concurrently. */
async function createCaller(role: Role) {
  const owner = buildUser({ id: randomUUID(), shareFree: true, ...OWNER_OVERRIDES[role] });
  const member = buildUser({ id: randomUUID(), shareFree: true });
  const outsider = buildUser({ id: randomUUID(), shareFree: true, collegeId: "another-college" });
  if (role === "moderator") outsider.role = "moderator";
  if (role === "blocked") {
    owner.hiddenUserIds = [member.id];
    member.hiddenUserIds = [owner.id];
  }
  for (const user of [owner, member, outsider]) {
    await setDoc(doc(adminFirestore, "users", user.id), user);
  }

  const caller =
    { member, blocked: member, stranger: outsider, moderator: outsider }[role] ?? owner;
  return {
    role,
    firestore: connectFirestore(role === "signedOut" ? undefined : { sub: caller.id }),
    users: { owner, ownerId: owner.id, memberId: member.id, callerId: caller.id },
  };
}

/** Resolves to null if the rules deny `request`. */
function ignoreDenial(request: Promise<unknown>) {
  return request.catch((error) => {
    if (error.code !== "permission-denied") throw error;
    return null;
  });
}

async function listAllowedOperations(firestore, { path, data, filters = [] }): Promise<string[]> {
  const reference = doc(firestore, path);
  const adminReference = doc(adminFirestore, path);
  const results = {};

  await deleteDoc(adminReference);
  results.create = await ignoreDenial(setDoc(reference, data));
  await setDoc(adminReference, data);
  results.get = await ignoreDenial(getDoc(reference));
  const page = await ignoreDenial(getDocs(query(reference.parent, ...filters, limit(30))));
  results.list = page?.docs.find(({ id }) => id === reference.id) ?? null;
  results.update = await ignoreDenial(setDoc(reference, data));
  results.delete = await ignoreDenial(deleteDoc(reference));

  return Object.keys(results).filter((operation) => results[operation] !== null);
}

setUpRulesEnvironment();

beforeAll(async () => {
  setLogLevel("silent");
  callers = await Promise.all(ROLES.map(createCaller));
});

it("has a row for every collection", () => {
  const collectionNames = ACCESS_TABLE.map(({ name }) => name.split(" ")[0]);

  expect(new Set(collectionNames)).toEqual(ALL_COLLECTION_NAMES);
});

it.each(ACCESS_TABLE)("allows only the listed roles on $name", async (row) => {
  const operationsByCaller = await Promise.all(
    callers.map(({ firestore, users }) => listAllowedOperations(firestore, row.buildCase(users))),
  );

  const allowedRoles = {};
  for (const [index, { role }] of callers.entries()) {
    for (const operation of operationsByCaller[index]) (allowedRoles[operation] ??= []).push(role);
  }
  expect(allowedRoles).toEqual(row.allowedRoles);
});
