import { buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { listLectureMemberships, MAX_LECTURE_COUNT } from "./lectureMemberships";

const STUDENT = {
  collegeId: "college",
  subjects: [buildSubject({ code: "CS 101" })],
  terms: [buildTerm({ endDate: "2027-04-30" })],
};

it("lasts through the 30th day after the term", () => {
  expect(listLectureMemberships(STUDENT, Date.parse("2027-05-30T23:59Z"))).toHaveLength(1);
});

it("ends on the 31st day after the term", () => {
  expect(listLectureMemberships(STUDENT, Date.parse("2027-05-31T00:00Z"))).toEqual([]);
});

it.each([
  ["a subject without a code", { subjects: [buildSubject()] }],
  ["an archived term", { terms: [buildTerm({ archived: true })] }],
  ["a missing term", { terms: [] }],
])("grants nothing for %s", (_name, overrides) => {
  expect(listLectureMemberships({ ...STUDENT, ...overrides }, 0)).toEqual([]);
});

it("gives a subject taken in two terms the later expiry", () => {
  const subjects = [
    buildSubject({ id: "retake", termId: "autumn", code: "cs101" }),
    ...STUDENT.subjects,
  ];
  const terms = [buildTerm({ id: "autumn", endDate: "2027-11-30" }), ...STUDENT.terms];

  expect(listLectureMemberships({ ...STUDENT, subjects, terms }, 0)).toMatchObject([
    { expiresAt: Date.parse("2027-12-31") },
  ]);
});

it("grants at most MAX_LECTURE_COUNT lectures", () => {
  const subjects = Array.from({ length: 100 }, (_, index) => buildSubject({ code: `CS ${index}` }));

  expect(listLectureMemberships({ ...STUDENT, subjects }, 0)).toHaveLength(MAX_LECTURE_COUNT);
});
