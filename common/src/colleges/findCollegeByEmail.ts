import type { College } from "./college";

/** Matches the longest suffix of the host on a dot boundary: `hrc.du.ac.in` before `du.ac.in`. */
export function findCollegeByEmail(colleges: College[], email: string): College | null {
  const host = email.slice(email.lastIndexOf("@") + 1);
  const labels = host.toLowerCase().split(".");
  for (let startIndex = 0; startIndex < labels.length - 1; startIndex++) {
    const domain = labels.slice(startIndex).join(".");
    const college = colleges.find(({ domains }) => domains?.includes(domain));
    if (college) return college;
  }
  return null;
}
