import { resolveSubjectIcon, suggestColorIndex, suggestSubjectIcon } from "./subjectAppearance";

it.each([
  ["Physics Lab", "flask-outline"],
  ["Labour Law", "scale-balance"],
  ["Fine Arts", "palette-outline"],
  ["Artificial Intelligence", "book-open-variant"],
  ["Physical Education", "run"],
])("suggests for %s the icon %s", (subjectName, expectedIcon) => {
  expect(suggestSubjectIcon(subjectName)).toBe(expectedIcon);
});

it("resolves an unknown icon to the default", () => {
  expect(resolveSubjectIcon("rocket")).toBe("book-open-variant");
});

it("suggests the first unused colour", () => {
  expect(suggestColorIndex([{ colorIndex: 0 }, { colorIndex: 2 }])).toBe(1);
});
