type NamedPattern = [name: string, pattern: RegExp];

// The first match applies: Edge also claims to be Chrome, and Chrome to be Safari.
const BROWSERS: NamedPattern[] = [
  ["Edge", /Edg(A|iOS)?\//],
  ["Opera", /OPR\//],
  ["Samsung Internet", /SamsungBrowser\//],
  ["Firefox", /Firefox\/|FxiOS\//],
  ["Chrome", /Chrome\/|CriOS\//],
  ["Safari", /Safari\//],
];

const SYSTEMS: NamedPattern[] = [
  ["Windows", /Windows/],
  ["Android", /Android/],
  ["ChromeOS", /CrOS/],
  ["iOS", /iPhone|iPad/],
  ["macOS", /Macintosh/],
  ["Linux", /Linux/],
];

function findName(candidates: NamedPattern[], userAgent: string): string | undefined {
  return candidates.find(([, pattern]) => pattern.test(userAgent))?.[0];
}

/** Uses fixed names only, so that a requester cannot put words into the phone's approval prompt. */
export function describeBrowser(userAgent: string): string {
  const browser = findName(BROWSERS, userAgent) ?? "Unknown browser";
  const system = findName(SYSTEMS, userAgent);
  return system ? `${browser} on ${system}` : browser;
}
