import { assertSucceeds } from "@firebase/rules-unit-testing";
import type { CourseGrade } from "@quadmate/common/grades/courseGrade";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { buildGrade } from "../../../dev/fixtures/buildGrade";
import { describeSyncedRules } from "../describeSyncedRules";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

describeSyncedRules(rules, "courseGrades", buildGrade(), [
  { term: "" },
  { termIndex: -1 },
  { name: "a".repeat(121) },
  { credits: 0.4 },
  { credits: 30.5 },
  { gradePoint: -1 },
  { gradePoint: 100.5 },
  { gradePoint: "A" },
  { replacedGradeId: 7 },
]);

it.each<Partial<CourseGrade>>([
  { credits: 0.5, gradePoint: 0 },
  { credits: 30, gradePoint: 100 },
  { gradePoint: 3.667 },
  { gradePoint: "pass" },
  { gradePoint: "fail" },
  { replacedGradeId: "grade-0" },
])("allows a grade with %j", async (overrides) => {
  const owner = await rules.createCaller();
  const { id, ...fields } = buildGrade(overrides);
  const data = { ...fields, updatedAt: 1, syncedAt: serverTimestamp(), deleted: false };

  await assertSucceeds(setDoc(doc(owner.firestore, "users", owner.id, "courseGrades", id), data));
});
