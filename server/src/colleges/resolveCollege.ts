import { ApiError } from "@quadmate/common/api/ApiError";
import {
  deriveCollegeId,
  listSearchKeys,
  newCollegeSchema,
  type CollegeChoice,
  type NewCollege,
} from "@quadmate/common/colleges/addedCollege";
import type { College } from "@quadmate/common/colleges/college";
import { importColleges } from "@quadmate/common/colleges/importColleges";
import { toComparisonKey } from "@quadmate/common/colleges/searchWords";
import type { User } from "@quadmate/common/users/user";
import { firestore } from "../database/firebaseAdmin";

function isSameCollege(college: College, { name, city, country }: NewCollege): boolean {
  return (
    college.country === country &&
    [college.name, ...college.aliases].map(toComparisonKey).includes(toComparisonKey(name)) &&
    toComparisonKey(college.city ?? city) === toComparisonKey(city)
  );
}

/** Finds the chosen college in the directory or among added ones, and adds it if it is new. */
export async function resolveCollege(
  choice: CollegeChoice,
): Promise<Pick<User, "collegeId" | "collegeName">> {
  const listedCollege = (await importColleges()).find((college) =>
    "id" in choice ? college.id === choice.id : isSameCollege(college, choice),
  );
  if (listedCollege) return { collegeId: listedCollege.id, collegeName: listedCollege.name };

  const collegeId = "id" in choice ? choice.id : deriveCollegeId(choice);
  const reference = firestore.collection("colleges").doc(collegeId);
  const addedCollege = newCollegeSchema.optional().parse((await reference.get()).data());
  if (addedCollege) return { collegeId, collegeName: addedCollege.name };
  if ("id" in choice) throw new ApiError("collegeUnknown", `no college has id ${collegeId}`);

  await reference.set({ ...choice, searchKeys: listSearchKeys(choice) });
  return { collegeId, collegeName: choice.name };
}
