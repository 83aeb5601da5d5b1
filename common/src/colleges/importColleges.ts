import type { College } from "./college";

/** Loads the directory on first use. The phone app reads it as an asset instead. */
export async function importColleges(): Promise<College[]> {
  return (await import("../../data/colleges.json")).default;
}
