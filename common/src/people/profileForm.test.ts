import { profileFormSchema } from "./profileForm";

const BLANK_TEXTS = ["", "   ", "\u200b"];

describe("profileFormSchema", () => {
  it("trims the name and the course", () => {
    const values = profileFormSchema.parse({ displayName: " आशा राव ", course: " Design " });

    expect(values).toEqual({ displayName: "आशा राव", course: "Design" });
  });

  it.each(BLANK_TEXTS)("turns the course %j into null", (course) => {
    expect(profileFormSchema.parse({ displayName: "Asha", course }).course).toBeNull();
  });

  it.each(BLANK_TEXTS)("rejects the name %j", (displayName) => {
    expect(profileFormSchema.safeParse({ displayName, course: "" }).success).toBe(false);
  });
});
