import { sortBySimilarity, suggestMergedName } from "./mergeSuggestions";

it.each([
  ["GEO210 LEC0102", "GEO210 PRA0301", "GEO210"],
  ["Analyse de Fourier - Cours", "Analyse de Fourier - TP2", "Analyse de Fourier"],
  ["Lecture: Algebra", "Tutorial: Algebra", "Algebra"],
  ["Algebra", "Physics", "Algebra"],
])("names the merger of %j and %j %j", (name, otherName, expected) => {
  expect(suggestMergedName(name, [otherName])).toBe(expected);
});

it("puts the title of the same course first", () => {
  const items = [{ name: "CHM135 LEC" }, { name: "GEO210 PRA" }];

  expect(sortBySimilarity(items, "GEO210 LEC")[0]).toEqual({ name: "GEO210 PRA" });
});
