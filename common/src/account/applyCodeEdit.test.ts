import { applyCodeEdit } from "./applyCodeEdit";

it.each([
  ["appends a typed digit", "48", "481", "481"],
  ["removes a deleted digit", "481", "48", "48"],
  ["ignores a typed letter", "48", "48x", "48"],
  ["accepts a pasted code with a space", "", " 481 907\n", "481907"],
  ["finds the code in pasted mail", "", "It works once, for 10 minutes.\n\n081907", "081907"],
  ["replaces typed digits with a pasted code", "12", "12481907", "481907"],
  ["starts again on a digit after a complete code", "481907", "4819075", "5"],
  ["converts Arabic-Indic digits", "", "٤٨١٩٠٧", "481907"],
])("%s", (_description, previousCode, text, expectedCode) => {
  expect(applyCodeEdit(previousCode, text)).toBe(expectedCode);
});
