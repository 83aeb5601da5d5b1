import { deriveCollegeId, listSearchKeys, newCollegeSchema, selectSearchKey } from "./addedCollege";

const college = { name: "Lady Shri Ram College", city: "New Delhi", country: "IN" };

it("derives one id for spellings that differ in case and punctuation", () => {
  const respelled = { ...college, name: "lady shri-ram college." };

  expect(deriveCollegeId(respelled)).toBe(deriveCollegeId(college));
});

it("derives another id for a namesake in another city", () => {
  expect(deriveCollegeId({ ...college, city: "Pune" })).not.toBe(deriveCollegeId(college));
});

it.each(["lad", "Lady Shri Ram", "ram college", "LSRC", "delhi"])(
  "stores the key of %s",
  (query) => {
    expect(listSearchKeys(college)).toContain(selectSearchKey(query));
  },
);

it("skips generic words when selecting a key", () => {
  expect(selectSearchKey("Government College of Nagpur")).toBe("nagpu");
});

it("collapses whitespace in a name", () => {
  expect(newCollegeSchema.parse({ ...college, name: " Gargi \n College " }).name).toBe(
    "Gargi College",
  );
});

it("rejects a name of only punctuation", () => {
  expect(newCollegeSchema.safeParse({ ...college, name: "?!..." }).success).toBe(false);
});
