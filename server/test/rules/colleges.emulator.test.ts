import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, getDocs, limit, query, type QueryConstraint } from "firebase/firestore";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const { createCaller } = setUpRulesEnvironment();

async function listColleges(...constraints: QueryConstraint[]) {
  const { firestore } = await createCaller();
  return getDocs(query(collection(firestore, "colleges"), ...constraints));
}

it("allows a list of one page", async () => {
  await assertSucceeds(listColleges(limit(30)));
});

it("denies a list of more than a page", async () => {
  await assertFails(listColleges(limit(31)));
});

it("denies a list without a limit", async () => {
  await assertFails(listColleges());
});
