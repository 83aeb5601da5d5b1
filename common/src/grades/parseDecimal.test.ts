import { parseDecimal } from "./parseDecimal";

it.each([
  ["8,5", 8.5],
  [" 8.5 ", 8.5],
  ["8.", 8],
  [",5", 0.5],
  ["08", 8],
  ["0", 0],
  ["3,667", 3.667],
  ["8.50000", 8.5],
  ["８．５", 8.5],
  ["٨٫٥", 8.5],
  ["८.५", 8.5],
])("parses %j as %d", (text, value) => {
  expect(parseDecimal(text, 3)).toEqual({ ok: true, value });
});

it.each([
  [" ", "empty"],
  ["-1", "negative"],
  ["A+", "notANumber"],
  ["8 5", "notANumber"],
  ["8.5.1", "notANumber"],
  ["8/10", "notANumber"],
  ["1e1", "notANumber"],
  [".", "notANumber"],
  ["3.6667", "tooManyDecimals"],
])("rejects %j as %s", (text, errorCode) => {
  expect(parseDecimal(text, 3)).toEqual({ ok: false, errorCode });
});
