import { buildSlot, buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { describeSyncedRules } from "../describeSyncedRules";
import { setUpRulesEnvironment } from "../rulesEnvironment";

const rules = setUpRulesEnvironment();

describeSyncedRules(rules, "terms", buildTerm(), [
  { name: "" },
  { startDate: "4 January" },
  { archived: "no" },
]);

describeSyncedRules(rules, "subjects", buildSubject({ name: "数".repeat(120), code: "CS 201" }), [
  { name: "a".repeat(121) },
  { section: "" },
  { targetPct: 0 },
  { colorIndex: 8 },
  { initialAttendedCount: -1 },
]);

describeSyncedRules(
  rules,
  "classSlots",
  buildSlot({ excludedDates: ["2027-01-11", "2027-01-18"] }),
  [
    { weekday: 7 },
    { end: "24:00" },
    { intervalWeeks: 0 },
    { excludedDates: ["next Monday"] },
    { attendanceWeight: 9 },
  ],
);

describeSyncedRules(
  rules,
  "holidays",
  { id: "2027-01-26", date: "2027-01-26", name: "Republic Day" },
  [{ date: "2027-01-27" }, { name: "" }],
);
