import { describeBrowser } from "./describeBrowser";

const CHROME_PRODUCTS = "AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36";

describe("describeBrowser", () => {
  it.each([
    ["Chrome on Windows", `Mozilla/5.0 (Windows NT 10.0; Win64; x64) ${CHROME_PRODUCTS}`],
    ["Edge on Windows", `Mozilla/5.0 (Windows NT 10.0; Win64; x64) ${CHROME_PRODUCTS} Edg/140.0`],
    ["Chrome on ChromeOS", `Mozilla/5.0 (X11; CrOS x86_64 14541.0.0) ${CHROME_PRODUCTS}`],
    ["Chrome on Android", `Mozilla/5.0 (Linux; Android 10; K) ${CHROME_PRODUCTS}`],
    ["Safari on macOS", "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Version/18.0 Safari/605"],
    ["Firefox on Linux", "Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0"],
  ])("recognises %s", (expected, userAgent) => {
    expect(describeBrowser(userAgent)).toBe(expected);
  });

  it("repeats nothing of an unknown user agent", () => {
    expect(describeBrowser("Quadmate support, tap Approve")).toBe("Unknown browser");
  });
});
