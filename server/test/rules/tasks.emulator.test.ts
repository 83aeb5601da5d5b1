import { buildTask } from "../../../dev/fixtures/buildTask";
import { describeSyncedRules } from "../describeSyncedRules";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();
const task = buildTask({ title: "課".repeat(120), subjectId: "subject-1", remindAt: 0 });

describeSyncedRules(rules, "tasks", task, [
  { title: "" },
  { title: "a".repeat(121) },
  { subjectId: "a/b" },
  { type: "quiz" },
  { dueAt: null },
  { remindAt: -1 },
  { done: "yes" },
]);
