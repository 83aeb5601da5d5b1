import { formatLectureKey, getLectureKey } from "./lectureKey";

function getKey(code: string | null, section: string | null = null, collegeId = "college") {
  return getLectureKey(collegeId, { code, section });
}

it.each(["CS 101", "cs-101", "C.S. 101", " cs_101. ", "ＣＳ１０１", "CS–101"])(
  "normalises %j",
  (code) => {
    expect(getKey(code)).toBe("college:CS101:");
  },
);

it("ignores leading zeros in a section", () => {
  expect(getKey("CS101", "01")).toBe(getKey("CS101", "1"));
});

it("keeps letters of any script", () => {
  expect(getKey("数学 1")).toBe("college:数学1:");
});

it("keeps a dot between digits", () => {
  expect(getKey("18.01")).not.toBe(getKey("1.801"));
});

it("separates the code from the section", () => {
  expect(getKey("CS10", "1")).not.toBe(getKey("CS101"));
});

it("separates colleges", () => {
  expect(getKey("CS101", null, "other")).not.toBe(getKey("CS101"));
});

it.each([null, "-", "?!"])("returns null for the code %j", (code) => {
  expect(getKey(code, "A")).toBeNull();
});

it("formats a key without its college", () => {
  expect(formatLectureKey("college:CS101:B")).toBe("CS101 B");
});
