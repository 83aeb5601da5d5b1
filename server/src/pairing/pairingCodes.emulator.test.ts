import { formatShortCode } from "@quadmate/common/codes/shortCode";
import {
  MAX_PAIRED_DEVICE_COUNT,
  PAIRING_CODE_LIFETIME_MS,
} from "@quadmate/common/pairing/pairedDevice";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestPairing, REGIONAL_SETTINGS } from "../../../dev/fixtures/pairingFixtures";
import { CompanionClient } from "../../test/CompanionClient";
import { listPairingDocuments, startPairing } from "../../test/pairingClients";
import { createSignedInClient } from "../../test/testClients";
import { enforceRateLimit } from "../security/rateLimits";
import { approvePairing } from "./approvePairing";
import { APPROVAL_TIMEOUT_MS, CODE_ENTRY_LIMIT, createPairingCode } from "./pairingCodes";
import { getDevicesCollection } from "./pairingDocuments";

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
