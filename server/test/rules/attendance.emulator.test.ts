import { buildMark } from "../../../dev/fixtures/buildRecords";
import { describeSyncedRules } from "../describeSyncedRules";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

describeSyncedRules(rules, "attendanceMarks", buildMark(), [
  { value: "late" },
  { date: "2027-01-05" },
  { subjectId: 7 },
  { attendanceWeight: 0 },
]);
