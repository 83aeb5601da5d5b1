import fc from "fast-check";
import { splitLinks } from "./splitLinks";

it.each([
  ["see example.org/notes.", ["https://example.org/notes"]],
  ["(http://example.org/a?b=1)", ["http://example.org/a?b=1"]],
  ["write to ta@example.org", ["mailto:ta@example.org"]],
  ["file:///etc/hosts", []],
  ["javascript:alert(1)", []],
  ["problem 3.14", []],
])("finds the links in %j", (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it("keeps every character of the text", () => {
  const fragment = fc.oneof(fc.webUrl(), fc.string({ unit: "grapheme" }), fc.constant("\n"));
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join(" ");

      expect(
        splitLinks(text)
          .map((part) => part.text)
          .join(""),
      ).toBe(text);
    }),
    { seed: 4 },
  );
});
