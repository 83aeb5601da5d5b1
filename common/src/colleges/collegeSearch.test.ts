import fc from "fast-check";
import { generateCollegeQueries } from "../../../dev/fixtures/generateCollegeQueries";
import colleges from "../../data/colleges.json";
import {
  createCollegeIndex,
  rankColleges,
  searchColleges,
  type SearchOptions,
} from "./collegeSearch";
import { findCollegeByEmail } from "./findCollegeByEmail";
import { mergeAddedColleges } from "./mergeAddedColleges";

const index = createCollegeIndex(colleges);

function findFirstName(query: string, options?: SearchOptions): string | undefined {
  return searchColleges(index, query, options)[0]?.name;
}

describe("searchColleges", () => {
  it.each([
    ["an acronym", "ucsb", "University of California, Santa Barbara"],
    ["a shared acronym", "ucsd", "University of California, San Diego"],
    ["a name without “university”", "toronto", "University of Toronto"],
    ["a short name and a city", "symbiosis pune", "Symbiosis International (Deemed University)"],
    ["“and” for an ampersand", "texas a and m", "Texas A&M University - College Station"],
    ["a missing space", "iitbombay", "Indian Institute of Technology Bombay"],
    ["an extra space", "mc gill", "McGill University"],
    ["a short name", "georgia tech", "Georgia Institute of Technology"],
    ["missing accents", "bogazici universitesi", "Boğaziçi University"],
    ["a curly apostrophe", "King’s College London ", "King's College London"],
    ["another word order", "madras iit", "Indian Institute of Technology Madras"],
    ["an extra stop word", "university of jadavpur", "Jadavpur University"],
    ["a partial last word", "carnegie mel", "Carnegie Mellon University"],
    ["swapped letters", "univeristy of oxford", "University of Oxford"],
    ["a typo in a partial word", "university of melborn", "University of Melbourne"],
    ["initials without dots", "bms college of engg", "B.M.S. College of Engineering"],
    ["a native script", "서울대학교", "Seoul National University"],
    ["an acronym and a city", "kiit bhubaneswar", "Kalinga Institute of Industrial Technology"],
    ["another spelling of the city", "pes university bangalore", "PES University"],
    ["a country's short name", "mit usa", "Massachusetts Institute of Technology"],
  ])("handles %s", (_kind, query, expectedName) => {
    expect(findFirstName(query)).toBe(expectedName);
  });

  it("ranks the expected college first for at least 95% of generated queries", () => {
    const queries = generateCollegeQueries(colleges, 40, 1);

    const hits = queries.filter(
      ({ query, expectedId }) => searchColleges(index, query)[0]?.id === expectedId,
    );

    expect(hits.length / queries.length).toBeGreaterThanOrEqual(0.95);
  });

  it("lists a country's colleges for its name", () => {
    const countries = searchColleges(index, "Portugal").map(({ country }) => country);

    expect(countries).toEqual(Array(30).fill("PT"));
  });

  it("excludes other countries when country is set", () => {
    const results = searchColleges(index, "university", { country: "KE" });

    expect(new Set(results.map(({ country }) => country))).toEqual(new Set(["KE"]));
  });

  it("resolves a shared acronym by preferredCountry", () => {
    expect(findFirstName("dtu", { preferredCountry: "DK" })).toBe(
      "Technical University of Denmark",
    );
    expect(findFirstName("dtu", { preferredCountry: "IN" })).toBe("Delhi Technological University");
  });

  it.each(["iit", "nit"])(
    "ranks the campuses of %j in preferredCountry above a namesake",
    (query) => {
      const results = searchColleges(index, query, { preferredCountry: "IN" }).slice(0, 10);

      expect(results.map(({ country }) => country)).toEqual(Array(10).fill("IN"));
    },
  );

  it("ranks an exact name abroad above a near match in preferredCountry", () => {
    const name = "University of Cambridge";

    expect(findFirstName(name, { preferredCountry: "IN" })).toBe(name);
  });

  it.each(["", "iit"])("ranks the college of the e-mail domain first for %j", (query) => {
    const preferredCollegeId = findCollegeByEmail(colleges, "asha@cse.iitb.ac.in")?.id;

    expect(findFirstName(query, { preferredCollegeId, preferredCountry: "IN" })).toBe(
      "Indian Institute of Technology Bombay",
    );
  });

  it("returns consecutive pages of 30", () => {
    const pages = [0, 1].map((pageIndex) => searchColleges(index, "medical", { pageIndex }));

    expect(pages.map((page) => page.length)).toEqual([30, 30]);
    expect(pages.flat()).toEqual(rankColleges(index, "medical").slice(0, 60));
  });

  it("returns nothing when only a common word matches", () => {
    expect(searchColleges(index, "qzxwv college")).toEqual([]);
  });

  it("returns at most one page for any text", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (query) => {
        expect(searchColleges(index, query).length).toBeLessThanOrEqual(30);
      }),
      { seed: 1 },
    );
  });
});

describe("mergeAddedColleges", () => {
  function searchWithAddedCollege(query: string, addedName: string): string[] {
    const added = { id: "added", name: addedName, country: "IN", aliases: [] };
    return mergeAddedColleges(rankColleges(index, query), [added], query, {}).map(
      ({ name }) => name,
    );
  }

  it("ranks an added college above weaker directory matches", () => {
    expect(searchWithAddedCollege("miranda house", "Miranda House")[0]).toBe("Miranda House");
  });

  it("keeps an exact directory match above a similar added college", () => {
    expect(searchWithAddedCollege("iit bombay", "IIT Bombay Hostel 4").slice(0, 2)).toEqual([
      "Indian Institute of Technology Bombay",
      "IIT Bombay Hostel 4",
    ]);
  });

  it("omits an added college that does not match", () => {
    expect(searchWithAddedCollege("harvard", "Miranda House")).not.toContain("Miranda House");
  });
});
