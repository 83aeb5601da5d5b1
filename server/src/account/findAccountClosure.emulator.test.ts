import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createSignedOutClient } from "../../test/testClients";

function findClosure({ id, createdAt }) {
  return createSignedOutClient().callApi("findAccountClosure", { userId: id, createdAt });
}

it.each([
  ["active", null],
  ["suspended", null],
  ["banned", "banned"],
  ["deleted", "deleted"],
])("answers status %s with %s", async (status, expectedClosure) => {
  const { user } = await createTestAccount({ status });

  expect(await findClosure(user)).toBe(expectedClosure);
});

it("hides a ban from a caller who does not know createdAt", async () => {
  const { user } = await createTestAccount({ status: "banned" });

  expect(await findClosure({ ...user, createdAt: user.createdAt + 1 })).toBeNull();
});
