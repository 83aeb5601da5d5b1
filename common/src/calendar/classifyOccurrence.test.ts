import { createClassifier } from "./classifyOccurrence";

const ALL_DAY = {};
const TWO_HOURS = { startTime: "09:00", endTime: "11:00" };

it.each([
  ["Mécanique", TWO_HOURS, 1, "class"],
  ["Exam preparation", TWO_HOURS, 10, "class"],
  ["Closed-loop control", TWO_HOURS, 10, "class"],
  ["CHEM101 midterm exam", TWO_HOURS, 1, "exam"],
  ["Quiz 2 closes", { startTime: "17:00", endTime: "17:00" }, 1, "assignment"],
  ["Reading response 2 [HIST140]", ALL_DAY, 1, "assignment"],
  ["Easter Rising essay [HIST140]", ALL_DAY, 1, "assignment"],
  ["Fermentation report", ALL_DAY, 1, "assignment"],
  ["Campus fermé", ALL_DAY, 1, "holiday"],
  ["Feiertag", { startTime: "08:00", endTime: "18:00" }, 4, "holiday"],
])(
  "classifies %j at %j with occurrenceCount %i as %s",
  (title, times, occurrenceCount, expected) => {
    const classifyOccurrence = createClassifier(title, occurrenceCount);

    expect(classifyOccurrence({ sourceId: "a", title, date: "2027-01-04", ...times })).toBe(
      expected,
    );
  },
);
