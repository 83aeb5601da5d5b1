import { clampOffset, getFrameStyle } from "./mediaGeometry";

describe("getFrameStyle", () => {
  it.each([
    [
      { width: 1600, height: 1200 },
      { width: 240, height: 180 },
    ],
    [
      { width: 900, height: 1600 },
      { width: 180, height: 320 },
    ],
  ])("keeps the aspect ratio of %j", (content, expectedSize) => {
    expect(getFrameStyle(content, { maxWidth: 240, maxHeight: 320 })).toMatchObject(expectedSize);
  });

  it("narrows a full-width frame to stay within maxHeight", () => {
    const style = getFrameStyle({ width: 500, height: 1000 }, { maxHeight: 400 });

    expect(style).toMatchObject({ maxWidth: 200, aspectRatio: 0.5 });
  });
});

describe("clampOffset", () => {
  it("centres content that is smaller than the viewport", () => {
    expect(clampOffset(50, 300, 400)).toBe(0);
  });

  it("stops larger content at its edge", () => {
    expect(clampOffset(-500, 1000, 400)).toBe(-300);
  });
});
