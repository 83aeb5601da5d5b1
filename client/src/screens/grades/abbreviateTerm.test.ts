import { abbreviateTerm } from "./abbreviateTerm";

it.each([
  ["Year 1", "Year 1"],
  ["Semester 4", "Sem 4"],
  ["Spring 2026", "Spr 26"],
  ["Wintersemester 2026/27", "W26/27"],
  ["Year 2 Semester 1", "Y2S1"],
  ["第一学期", "第一学期"],
])("abbreviates %j as %j", (name, expected) => {
  expect(abbreviateTerm(name)).toBe(expected);
});
