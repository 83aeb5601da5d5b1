import { findCollegeByEmail } from "./findCollegeByEmail";

const colleges = ["du.ac.in", "hrc.du.ac.in"].map((domain) => ({
  id: domain,
  name: domain,
  country: "IN",
  aliases: [],
  domains: [domain],
}));

it("prefers the longest matching domain", () => {
  expect(findCollegeByEmail(colleges, "asha@HRC.du.ac.in")?.id).toBe("hrc.du.ac.in");
});

it("matches a subdomain", () => {
  expect(findCollegeByEmail(colleges, "asha@students.du.ac.in")?.id).toBe("du.ac.in");
});

it("ignores a suffix that does not start at a dot", () => {
  expect(findCollegeByEmail(colleges, "asha@bdu.ac.in")).toBeNull();
});
