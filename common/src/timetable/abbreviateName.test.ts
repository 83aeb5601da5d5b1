import { abbreviateName } from "./abbreviateName";

describe("abbreviateName", () => {
  it.each([
    ["Linear Algebra", 9, "Linear Algebra"],
    ["Economics", 6, "Econ."],
    ["Organic Chemistry", 7, "Organic Chem."],
    ["线性代数与解析几何", 6, "线性代数与解析几何"],
  ])("fits %s into %i characters a line as %s", (name, lineLength, expected) => {
    expect(abbreviateName(name, lineLength)).toBe(expected);
  });
});
