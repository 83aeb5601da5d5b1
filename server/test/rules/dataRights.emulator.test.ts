// accessTable.ts covers the other callers and operations.
import { assertFails } from "@firebase/rules-unit-testing";
import { collection, getDocs } from "firebase/firestore";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

it("denies a deleted user their export jobs", async () => {
  const { id, firestore } = await rules.createCaller({ status: "deleted" });

  await assertFails(getDocs(collection(firestore, "users", id, "exportJobs")));
});
