import { buildUser } from "../../../dev/fixtures/buildUser";
import { assertNotThrottled } from "./assertNotThrottled";

const user = buildUser({ throttledUntil: 100_000 });

it.each([99_999, 129_999])("refuses as rateLimited at now %d", async (now) => {
  await expect(assertNotThrottled({}, { user, now })).rejects.toMatchObject({
    reason: "rateLimited",
  });
});

it("accepts once the grace period has ended", async () => {
  await expect(assertNotThrottled({}, { user, now: 130_000 })).resolves.toBeUndefined();
});
