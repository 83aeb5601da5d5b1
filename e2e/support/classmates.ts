import { randomUUID } from "node:crypto";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { getUserReference } from "../../server/src/users/userDocuments";

/** Creates Asha Rao and Mira Kapoor at a college of their own. */
export async function createClassmates() {
  const collegeId = randomUUID();
  return {
    asha: await createTestAccount({ collegeId, displayName: "Asha Rao" }),
    mira: await createTestAccount({ collegeId, displayName: "Mira Kapoor" }),
  };
}

export async function suspendUser(userId: string): Promise<void> {
  const suspendedUntil = Date.now() + DAY_MS;
  await getUserReference(userId).update({
    status: "suspended",
    statusReason: "spam",
    suspendedUntil,
  });
}
