import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import { generateEmail } from "../../test/signUpClients";
import { auth } from "../database/firebaseAdmin";
import { findAuthUser } from "./authUsers";
import { purgeUnverifiedAuthUsers } from "./purgeUnverifiedAuthUsers";

async function createAuthUser(fields: { emailVerified: boolean; ageHours: number }) {
  const uid = randomUUID();
  const creationTime = new Date(Date.now() - fields.ageHours * HOUR_MS).toUTCString();
  await auth.importUsers([
    {
      uid,
      email: generateEmail(),
      emailVerified: fields.emailVerified,
      metadata: { creationTime },
    },
  ]);
  return uid;
}

it("removes an unverified Auth record after a day", async () => {
  const userId = await createAuthUser({ emailVerified: false, ageHours: 25 });

  await purgeUnverifiedAuthUsers(Date.now());

  expect(await findAuthUser(userId)).toBeNull();
});

it.each([
  { emailVerified: false, ageHours: 23 },
  { emailVerified: true, ageHours: 25 },
])("keeps an Auth record with %j", async (fields) => {
  const userId = await createAuthUser(fields);

  await purgeUnverifiedAuthUsers(Date.now());

  expect(await findAuthUser(userId)).not.toBeNull();
});
