import fc from "fast-check";
import { listIndexKeys, listLookupKeys, matchesName } from "./nameSearch";

/** Both stages of the server's search: the index lookup, then the exact match. */
function isFound(name: string, query: string): boolean {
  const indexKeys = listIndexKeys(name);
  return listLookupKeys(query).some((key) => indexKeys.includes(key)) && matchesName(name, query);
}

describe("name search", () => {
  it.each([
    ["Asha Rao", ""],
    ["Asha Rao", "RA"],
    ["Asha Rao", "  asha   r "],
    ["Asha Rao", "rao asha"],
    ["José Núñez", "nunez"],
    ["Jose Nunez", "Núñez"],
    ["Łukasz Søndergård", "lukasz sondergard"],
    ["İlkay Yıldız", "ilkay yildiz"],
    ["Mary O’Brien", "o'brien"],
    ["Mary O’Brien", "obrien"],
    ["Anne-Marie Roy", "marie"],
    ["Venkatanarasimharajuvaripeta K", "venkatanarasimharaju"],
    ["Пётр Иванов", "петр"],
    ["Κώστας Παππάς", "ΚΩΣ"],
    ["आशा राव", "राव"],
    ["مُحَمَّد علي", "محمد"],
    ["王小明", "小明"],
    ["김민준", "민주"],
    ["やまだたろう", "たろう"],
    ["❤️Mira", "mira"],
  ])("finds %j with the query %j", (name, query) => {
    expect(isFound(name, query)).toBe(true);
  });

  it.each([
    ["Asha Rao", "sha"],
    ["Asha Rao", "asha k"],
    ["Asha Rao", "?!"],
    ["राव", "रवि"],
    ["Venkatanarasimharajuvaripeta K", "venkatanarasimhan"],
  ])("does not find %j with the query %j", (name, query) => {
    expect(isFound(name, query)).toBe(false);
  });

  it("finds every name that is typed in full", () => {
    const nameArbitrary = fc.string({ unit: "grapheme", maxLength: 40 });

    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(isFound(name, name)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
