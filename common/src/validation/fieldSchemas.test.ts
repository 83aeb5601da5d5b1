import { createTextSchema } from "./fieldSchemas";

it.each([
  ["😀😀", true],
  ["😀😀a", false],
])("counts %s in UTF-16 code units against a maxLength of 4", (text, expected) => {
  expect(createTextSchema(4).safeParse(text).success).toBe(expected);
});

it("replaces half of an emoji and keeps a whole one", () => {
  expect(createTextSchema(10).parse("😀😀".slice(0, 3))).toBe("😀\ufffd");
});
