import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import { PAIRING_LIFETIME_DAYS } from "@quadmate/common/pairing/pairedDevice";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestPairing, REGIONAL_SETTINGS } from "../../../dev/fixtures/pairingFixtures";
import { createTestReport } from "../../../dev/fixtures/reportFixtures";
import { listPairingDocuments, startPairing } from "../../test/pairingClients";
import { signInByCode } from "../../test/signUpClients";
import { createSignedInClient } from "../../test/testClients";
import { resolveReport } from "../moderation/resolveReport";
import { getUserReference } from "../users/userDocuments";
import { TEMPORARY_SESSION_LIFETIME_MS } from "./approvePairing";
import { getDevicesCollection } from "./pairingDocuments";
import { resumeSession } from "./pairingSessions";
import { deleteUserPairings, purgeExpiredPairings } from "./removePairings";

async function completePairing() {
  const pairing = await startPairing();
  await pairing.computer.enterCode(pairing.code);
  await pairing.phone.callApi("approvePairing", { deviceId: pairing.deviceId });
  return pairing;
}

async function createExpiredPairing() {
  const { user } = await createTestAccount();
  const pairedAt = Date.now() - PAIRING_LIFETIME_DAYS * DAY_MS;
  const { token } = await createTestPairing(user, "Safari on macOS", pairedAt);
  return { userId: user.id, token };
}

describe("session", () => {
  it("records when it was last used", async () => {
    const { user } = await createTestAccount();
    const { token, deviceId } = await createTestPairing(user);
    const now = Date.now() + HOUR_MS;

    await resumeSession(token, now);

    expect((await getDevicesCollection(user.id).doc(deviceId).get()).get("lastSeen")).toBe(now);
  });

  it("ends when the phone revokes it", async () => {
    const { phone, computer, deviceId } = await completePairing();

    await phone.callApi("revokePairing", { deviceId });

    expect(await computer.getState()).toBe("unpaired");
  });

  it("cannot be revoked by another user", async () => {
    const { computer, deviceId } = await completePairing();

    await (await createSignedInClient()).callApi("revokePairing", { deviceId });

    expect(await computer.getState()).toBe("approved");
  });

  it("is deleted when the computer unpairs", async () => {
    const { phone, computer } = await completePairing();

    await computer.submitForm({ intent: "unpair" });

    expect(await listPairingDocuments(phone.id)).toEqual([]);
  });

  it.each([
    ["unpaired", "banned"],
    ["unpaired", "deleted"],
    ["approved", "suspended"],
  ])("is %s once its user is %s", async (expected, status) => {
    const { phone, computer } = await completePairing();

    await getUserReference(phone.id).update({ status });

    expect(await computer.getState()).toBe(expected);
  });

  it("is deleted by a ban, so that reinstatement does not restore it", async () => {
    const { phone } = await completePairing();
    const reporter = await createTestAccount();
    const moderator = await createTestAccount({ role: "moderator" });
    const reportId = await createTestReport(reporter.user, {
      target: { type: "user", userId: phone.id },
    });

    await resolveReport(
      { reportId, decision: { action: "ban", reason: "spam" } },
      { user: moderator.user, now: Date.now() },
    );

    expect(await listPairingDocuments(phone.id)).toEqual([]);
  });

  it("expires after 12 hours unless the computer asked to stay paired", async () => {
    const { computer } = await completePairing();
    const token = computer.cookie.replace("__session=", "");

    expect(await resumeSession(token, Date.now() + 11 * HOUR_MS)).not.toBeNull();
    expect(await resumeSession(token, Date.now() + TEMPORARY_SESSION_LIFETIME_MS)).toBeNull();
  });

  it("expires after 30 days", async () => {
    const { token } = await createExpiredPairing();

    expect(await resumeSession(token, Date.now())).toBeNull();
  });

  it("is purged once it has expired", async () => {
    const { userId } = await createExpiredPairing();

    await purgeExpiredPairings(Date.now());

    expect(await listPairingDocuments(userId)).toEqual([]);
  });

  it("ends when its user sets a new password", async () => {
    const { phone, computer } = await completePairing();

    await signInByCode(phone.email, "a new password");

    expect(await computer.getState()).toBe("unpaired");
  });

  it("continues when its user signs in by code", async () => {
    const { phone, computer } = await completePairing();

    await signInByCode(phone.email);

    expect(await computer.getState()).toBe("approved");
  });

  it("is removed by deleteUserPairings, together with an unused code", async () => {
    const { phone } = await completePairing();
    await phone.callApi("createPairingCode", REGIONAL_SETTINGS);

    await deleteUserPairings(phone.id);

    expect(await listPairingDocuments(phone.id)).toEqual([]);
  });
});
