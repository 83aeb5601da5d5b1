import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

describe("users/{uid}/pairedDevices", () => {
  it("allows the owner to list", async () => {
    const { id, firestore } = await rules.createCaller();

    await assertSucceeds(getDocs(collection(firestore, "users", id, "pairedDevices")));
  });

  it("denies a moderator's read", async () => {
    const owner = await rules.createCaller();
    const { firestore } = await rules.createCaller({ role: "moderator" });

    await assertFails(getDocs(collection(firestore, "users", owner.id, "pairedDevices")));
  });

  it("denies a banned owner's read", async () => {
    const { id, firestore } = await rules.createCaller({ status: "banned" });

    await assertFails(getDocs(collection(firestore, "users", id, "pairedDevices")));
  });

  it("denies the owner's writes", async () => {
    const { id, firestore } = await rules.createCaller();
    const path = `users/${id}/pairedDevices/device-1`;
    await rules.seedDocument(path, { state: "pending" });

    await assertFails(setDoc(doc(firestore, path), { state: "approved" }));
    await assertFails(deleteDoc(doc(firestore, path)));
  });
});

describe.each(["pairingCodes", "pairingSessions"])("%s", (collectionName) => {
  it("denies the owner any access", async () => {
    const { id, firestore } = await rules.createCaller();
    await rules.seedDocument(`${collectionName}/hash`, { userId: id });

    await assertFails(getDoc(doc(firestore, collectionName, "hash")));
    await assertFails(setDoc(doc(firestore, collectionName, "hash"), { userId: id }));
  });
});
