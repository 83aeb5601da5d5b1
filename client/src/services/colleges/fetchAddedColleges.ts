import { addedCollegeSchema } from "@quadmate/common/colleges/addedCollege";
import type { College } from "@quadmate/common/colleges/college";
import { COLLEGE_PAGE_SIZE } from "@quadmate/common/colleges/collegeSearch";
import { collection, limit, query, where, type Firestore } from "firebase/firestore";
import { fetchItems } from "../queries/liveQuery";

export async function fetchAddedColleges(
  firestore: Firestore,
  searchKey: string,
  country: string | undefined,
): Promise<College[]> {
  const matches = query(
    collection(firestore, "colleges"),
    where("searchKeys", "array-contains", searchKey),
    ...(country ? [where("country", "==", country)] : []),
    limit(COLLEGE_PAGE_SIZE),
  );
  const colleges = await fetchItems(matches, addedCollegeSchema);
  return colleges.map((college) => ({ ...college, aliases: [], isAdded: true }));
}
