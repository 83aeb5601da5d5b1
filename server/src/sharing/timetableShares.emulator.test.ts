import { formatShortCode } from "@quadmate/common/codes/shortCode";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { createSharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import { buildSlot, buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import {
  createSignedInClient,
  createSignedOutClient,
  type TestClient,
} from "../../test/testClients";
import { firestore } from "../database/firebaseAdmin";
import {
  deleteUserShares,
  LOOKUP_LIMIT,
  purgeExpiredShares,
  shareTimetable,
} from "./timetableShares";

const TIMETABLE = createSharedTimetable(buildTerm(), [buildSubject()], [buildSlot()]);

let owner: TestClient;

beforeEach(async () => {
  owner = await createSignedInClient();
});

function createExpiredShare() {
  return shareTimetable(TIMETABLE, { user: owner.user, now: Date.now() - 8 * DAY_MS });
}

async function isShareStored(code: string): Promise<boolean> {
  return (await firestore.doc(`timetableShares/${code}`).get()).exists;
}

it("returns the copy to a classmate who types its code", async () => {
  const classmate = await createSignedInClient();
  const { code } = await owner.callApi("shareTimetable", TIMETABLE);

  const response = await classmate.callApi("getSharedTimetable", {
    code: formatShortCode(code).toLowerCase(),
  });

  expect(response).toEqual(TIMETABLE);
});

it("reuses the code of an unchanged timetable", async () => {
  const share = await owner.callApi("shareTimetable", TIMETABLE);

  expect(await owner.callApi("shareTimetable", TIMETABLE)).toEqual(share);
});

it("keeps the copy behind a code when the timetable changes", async () => {
  const { code } = await owner.callApi("shareTimetable", TIMETABLE);

  await owner.callApi("shareTimetable", {
    ...TIMETABLE,
    term: { ...TIMETABLE.term, name: "Renamed" },
  });

  expect(await owner.callApi("getSharedTimetable", { code })).toEqual(TIMETABLE);
});

it("rejects an expired code", async () => {
  const { code } = await createExpiredShare();

  await expect(owner.callApi("getSharedTimetable", { code })).rejects.toMatchObject({
    reason: "timetableCodeNotFound",
  });
});

it("purges only expired shares", async () => {
  const expired = await createExpiredShare();
  const current = await owner.callApi("shareTimetable", TIMETABLE);

  await purgeExpiredShares(Date.now());

  expect([await isShareStored(expired.code), await isShareStored(current.code)]).toEqual([
    false,
    true,
  ]);
});

it("deletes the shares of a user", async () => {
  const { code } = await owner.callApi("shareTimetable", TIMETABLE);

  await deleteUserShares(owner.id);

  expect(await isShareStored(code)).toBe(false);
});

it("rate-limits lookups", async () => {
  const lookUpCode = () => owner.callApi("getSharedTimetable", { code: "00000000" });
  for (let count = 0; count < LOOKUP_LIMIT.maxCount; count++) {
    await expect(lookUpCode()).rejects.toMatchObject({ reason: "timetableCodeNotFound" });
  }

  await expect(lookUpCode()).rejects.toMatchObject({ reason: "rateLimited" });
});

it("rejects a signed-out lookup", async () => {
  const lookup = createSignedOutClient().callApi("getSharedTimetable", { code: "00000000" });

  await expect(lookup).rejects.toMatchObject({ reason: "unauthenticated" });
});
