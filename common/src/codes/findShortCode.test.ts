import { findShortCode } from "./findShortCode";

describe("findShortCode", () => {
  it.each(["K7QM-4XW0", " k7qm 4xwo ", "K7QM4XW0", "K7QM–4XW0"])(
    "reads the typed code %j",
    (text) => {
      expect(findShortCode(text)).toBe("K7QM4XW0");
    },
  );

  it("reads the last code of a shared message", () => {
    const message = "My 2026-2027 timetable is on Quadmate. Enter this code: K7QM-4XWD.";

    expect(findShortCode(message)).toBe("K7QM4XWD");
  });

  it.each(["", "K7QM", "https://example.com/menu"])("returns null for %j", (text) => {
    expect(findShortCode(text)).toBeNull();
  });
});
