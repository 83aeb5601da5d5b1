import { formatShortCode } from "@quadmate/common/codes/shortCode";
import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import {
  MAX_PAIRED_DEVICE_COUNT,
  PAIRING_CODE_LIFETIME_MS,
  PAIRING_LIFETIME_DAYS,
} from "@quadmate/common/pairing/pairedDevice";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestPairing, REGIONAL_SETTINGS } from "../../../dev/fixtures/pairingFixtures";
import { createTestReport } from "../../../dev/fixtures/reportFixtures";
import { CompanionClient } from "../../test/CompanionClient";
import { signInByCode } from "../../test/signUpClients";
import { createSignedInClient } from "../../test/testClients";
import { resolveReport } from "../moderation/resolveReport";
import { enforceRateLimit } from "../security/rateLimits";
import { getUserReference } from "../users/userDocuments";
import { approvePairing, TEMPORARY_SESSION_LIFETIME_MS } from "./approvePairing";
import { APPROVAL_TIMEOUT_MS, CODE_ENTRY_LIMIT, createPairingCode } from "./pairingCodes";
import { getDevicesCollection, pairingCodes, pairingSessions } from "./pairingDocuments";
import { resumeSession } from "./pairingSessions";
import { deleteUserPairings, purgeExpiredPairings } from "./removePairings";

async function startPairing() {
  const phone = await createSignedInClient();
  const { code, deviceId } = await phone.callApi("createPairingCode", REGIONAL_SETTINGS);
  return { phone, code, deviceId, computer: new CompanionClient() };
}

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

async function listPairingDocuments(userId: string) {
  const results = await Promise.all([
    pairingCodes.where("userId", "==", userId).get(),
    pairingSessions.where("userId", "==", userId).get(),
    getDevicesCollection(userId).get(),
  ]);
  return results.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.id, snapshot.data()]));
}

describe("code entry", () => {
  it("accepts a code in lower case with spaces, and names the browser", async () => {
    const { phone, computer, code, deviceId } = await startPairing();

    await computer.enterCode(` ${formatShortCode(code).toLowerCase().replace("-", " ")} `);

    const device = await getDevicesCollection(phone.id).doc(deviceId).get();
    expect(device.data()).toMatchObject({ state: "pending", label: "Firefox on Windows" });
  });

  it("admits one of two computers that enter a code at once", async () => {
    const { computer, code } = await startPairing();

    const responses = await Promise.all([
      computer.enterCode(code),
      new CompanionClient().enterCode(code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 422]);
  });

  it("rejects a code after 5 minutes", async () => {
    const { user } = await createTestAccount();
    const now = Date.now() - PAIRING_CODE_LIFETIME_MS;
    const { code } = await createPairingCode(REGIONAL_SETTINGS, { user, now });

    expect((await new CompanionClient().enterCode(code)).text).toContain("more than 5 minutes old");
  });

  it("rejects a code that a newer one has replaced", async () => {
    const { phone, computer, code } = await startPairing();
    await phone.callApi("createPairingCode", REGIONAL_SETTINGS);

    expect((await computer.enterCode(code)).status).toBe(422);
  });

  it("rejects a correct code once the address has reached its limit", async () => {
    const { computer, code } = await startPairing();
    for (let count = 0; count < CODE_ENTRY_LIMIT.maxCount; count++) {
      await enforceRateLimit(CODE_ENTRY_LIMIT, computer.address, Date.now());
    }

    expect((await computer.enterCode(code)).status).toBe(429);
  });

  it("issues no code for an unknown time zone", async () => {
    const phone = await createSignedInClient();

    await expect(
      phone.callApi("createPairingCode", { ...REGIONAL_SETTINGS, timeZone: "Asia/Nowhere" }),
    ).rejects.toMatchObject({ reason: "invalidRequest" });
  });
});

describe("session cookie", () => {
  it("is HttpOnly and SameSite, and ends with the browser session", async () => {
    const { computer, code } = await startPairing();

    const { headers } = await computer.enterCode(code);

    expect(headers.get("set-cookie")).toMatch(
      /^__session=[\w-]{43}; Path=\/; HttpOnly; SameSite=Lax$/,
    );
  });

  it("lasts 30 days on request", async () => {
    const { computer, code } = await startPairing();

    const { headers } = await computer.enterCode(code, { isPersistent: "on" });

    expect(headers.get("set-cookie")).toContain("Max-Age=2592000");
  });

  it("replaces the cookie that the visitor had before", async () => {
    const { computer, code } = await startPairing();
    await computer.requestPage();
    const visitorCookie = computer.cookie;
    await computer.enterCode(code);

    computer.cookie = visitorCookie;

    expect(await computer.getState()).toBe("unpaired");
  });

  it("is stored only as a hash, like the code", async () => {
    const { user } = await createTestAccount();
    const { token } = await createTestPairing(user);
    const { code } = await createPairingCode(REGIONAL_SETTINGS, { user, now: Date.now() });

    const documents = await listPairingDocuments(user.id);

    expect(documents).toHaveLength(3);
    expect(JSON.stringify(documents)).not.toMatch(new RegExp(`${token}|${code}`));
  });
});

describe("approval", () => {
  it("shows nothing of the account beforehand", async () => {
    const { phone, computer, code } = await startPairing();
    await computer.enterCode(code);

    const { text } = await computer.requestPage("?view=tasks");

    expect(text).toContain("Check your phone");
    expect(text).not.toContain(phone.user.displayName);
  });

  it("accepts no task beforehand", async () => {
    const { computer, code } = await startPairing();
    await computer.enterCode(code);

    const { status } = await computer.submitForm({ intent: "addTask", id: "a", title: "Essay" });

    expect(status).toBe(403);
  });

  it("cannot be given by another user", async () => {
    const { computer, code, deviceId } = await startPairing();
    await computer.enterCode(code);
    const otherPhone = await createSignedInClient();

    await expect(otherPhone.callApi("approvePairing", { deviceId })).rejects.toMatchObject({
      reason: "pairingRequestExpired",
    });
  });

  it("cannot be given after the timeout", async () => {
    const { phone, computer, code, deviceId } = await startPairing();
    await computer.enterCode(code);
    const now = Date.now() + APPROVAL_TIMEOUT_MS;

    await expect(approvePairing({ deviceId }, { user: phone.user, now })).rejects.toMatchObject({
      reason: "pairingRequestExpired",
    });
  });

  it("is refused beyond the maximum device count", async () => {
    const { user } = await createTestAccount();
    for (let count = 0; count < MAX_PAIRED_DEVICE_COUNT; count++) await createTestPairing(user);

    await expect(createTestPairing(user)).rejects.toMatchObject({ reason: "tooManyPairedDevices" });
  });
});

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
