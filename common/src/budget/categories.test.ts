import { suggestCategory } from "./categories";

it.each([
  ["Friday pizza", "food"],
  ["Wi-Fi", "home"],
  ["Train tickets", "travel"],
  ["Team jerseys", "other"],
])("suggests for %j the category %s", (title, expectedCategory) => {
  expect(suggestCategory(title)).toBe(expectedCategory);
});
