// accessTable.ts covers the other callers and operations.
import { assertFails } from "@firebase/rules-unit-testing";
import { collection, getDocs } from "firebase/firestore";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

it.each([SUSPENSION, { status: "banned" }])(
  "denies bug reports to a moderator who is $status",
  async (userFields) => {
    const { firestore } = await rules.createCaller({ role: "moderator", ...userFields });

    await assertFails(getDocs(collection(firestore, "bugReports")));
  },
);
