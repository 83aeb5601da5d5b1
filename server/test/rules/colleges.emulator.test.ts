import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, doc, getDoc, getDocs, limit, query, setDoc } from "firebase/firestore";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const { createCaller, getSignedOutFirestore } = setUpRulesEnvironment();

it("allows a signed-in user to list a page", async () => {
  const { firestore } = await createCaller();

  await assertSucceeds(getDocs(query(collection(firestore, "colleges"), limit(30))));
});

it("denies a list of more than a page", async () => {
  const { firestore } = await createCaller();

  await assertFails(getDocs(query(collection(firestore, "colleges"), limit(31))));
  await assertFails(getDocs(collection(firestore, "colleges")));
});

it("allows a signed-in user to get a college", async () => {
  const { firestore } = await createCaller();

  await assertSucceeds(getDoc(doc(firestore, "colleges/college-1")));
});

it("denies reads when signed out", async () => {
  const firestore = getSignedOutFirestore();

  await assertFails(getDoc(doc(firestore, "colleges/college-1")));
  await assertFails(getDocs(query(collection(firestore, "colleges"), limit(30))));
});

it.each(["colleges", "signInCodes", "pendingSignUps"])("denies a write to %s", async (name) => {
  const { firestore } = await createCaller({ role: "moderator" });

  await assertFails(setDoc(doc(firestore, name, "id-1"), { name: "Miranda House" }));
});

it.each(["signInCodes", "pendingSignUps"])("denies a read of %s", async (name) => {
  const { firestore } = await createCaller({ role: "moderator" });

  await assertFails(getDoc(doc(firestore, name, "id-1")));
});
