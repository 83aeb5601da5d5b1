import { auth } from "../../server/src/database/firebaseAdmin";
import { createTestAccount } from "../fixtures/createTestAccount";
import { TEST_PROFILE } from "./profiles";
import { restoreSessions } from "./restoreSessions";

it("makes every earlier token of an account valid again", async () => {
  const { id } = await createTestAccount();
  await auth.revokeRefreshTokens(id);

  await restoreSessions(TEST_PROFILE.ports);

  expect((await auth.getUser(id)).tokensValidAfterTime).toBe(new Date(0).toUTCString());
});
