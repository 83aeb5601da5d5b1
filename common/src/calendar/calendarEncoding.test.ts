import { buildCalendar } from "../../../dev/fixtures/buildCalendar";
import { decodeCalendar } from "./calendarEncoding";
import { parseCalendar } from "./parseCalendar";

function parseFile(lines: string[], encoding: BufferEncoding) {
  const bytes = Buffer.from(buildCalendar([["DTSTART:20270104T080000Z", ...lines]]), encoding);
  return parseCalendar(decodeCalendar(bytes), "UTC");
}

it("reads UTF-8", () => {
  expect(parseFile(["SUMMARY:Mécanique 物理"], "utf8")).toMatchObject([
    { title: "Mécanique 物理" },
  ]);
});

it.each(["\r\n ", "\n\t"])("restores a character that the fold %j splits", (fold) => {
  expect(parseFile([`SUMMARY:M\xc3${fold}\xa9canique`], "binary")).toMatchObject([
    { title: "Mécanique" },
  ]);
});

it("ignores the encoding of a description", () => {
  expect(parseFile(["SUMMARY:Optique", "DESCRIPTION:Salle fermée"], "latin1")).toMatchObject([
    { title: "Optique" },
  ]);
});

it.each<[string, BufferEncoding]>([
  ["SUMMARY:Mécanique", "latin1"],
  ["LOCATION:Hörsaal", "latin1"],
  ["SUMMARY:Optique", "utf16le"],
  ["SUMMARY;ENCODING=QUOTED-PRINTABLE:M=E9canique", "ascii"],
])("refuses %j in %s and names the encoding as the cause", (line, encoding) => {
  expect(() => parseFile([line], encoding)).toThrow(
    expect.objectContaining({ reason: "calendarNotUtf8" }),
  );
});
