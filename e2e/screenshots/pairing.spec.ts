import type { Route } from "@playwright/test";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { PAIRING_CODE_LIFETIME_MS } from "@quadmate/common/pairing/pairedDevice";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { buildTask } from "../../dev/fixtures/buildTask";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import {
  COMPANION_URL,
  createMalformedSession,
  createTestPairing,
} from "../../dev/fixtures/pairingFixtures";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { fillField, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { capturePage, captureScreen } from "../support/captureScreen";
import { expect } from "../support/fixtures";
import {
  enterPairingCode,
  pairComputer,
  showPairingCode,
  showQrToWebcam,
  test,
} from "../support/pairing";

const LONG_NAME = "Thermodynamics and Statistical Mechanics of Non-Equilibrium Systems";

test("pairing in mid-term", async ({ openDevice, computer }) => {
  const phone = await openDevice("asha");
  const code = await showPairingCode(phone);
  await captureScreen(phone, "pairing-code");
  await enterPairingCode(computer, code);
  await phone.getByRole("button", { name: "Approve" }).waitFor();
  await capturePage(computer, "companion-waiting");
  await captureScreen(phone, "pairing-approval");
  await pressButton(phone, "Approve");
  await computer.getByRole("region", { name: "Tasks" }).waitFor();
  await captureScreen(phone, "pairing-paired");
  await capturePage(computer, "companion-week");
  await pressButton(computer, "Unpair");
  await getVisibleText(phone, "That code has been used").waitFor();
  await captureScreen(phone, "pairing-used");
  await capturePage(computer, "companion-unpaired");
});

test("code entry", async ({ computer }) => {
  await capturePage(computer, "companion-code");
  await enterPairingCode(computer, "K7QM-2XRD");
  await computer.getByRole("alert").waitFor();
  await capturePage(computer, "companion-code-error");
  await computer.getByRole("link", { name: "Scan the QR code" }).click();
  await computer.getByText("We can’t use your camera").waitFor();
  await capturePage(computer, "companion-no-camera");
  await showQrToWebcam(computer, "K7QM-2XRD");
  await computer.addInitScript(() => {
    HTMLFormElement.prototype.submit = () => undefined;
  });
  await computer.reload();
  await expect(computer.getByLabel("Code")).toHaveValue("K7QM-2XRD");
  await capturePage(computer, "companion-scan");
});

test("error pages", async ({ computer }) => {
  await computer.context().clearCookies();
  await enterPairingCode(computer, "K7QM-2XRD");
  await computer.getByText("This page is out of date").waitFor();
  await capturePage(computer, "companion-stale-form");

  const cookie = { name: "__session", value: await createMalformedSession(), url: COMPANION_URL };
  await computer.context().addCookies([cookie]);
  await computer.getByRole("link", { name: "Reload" }).click();
  await computer.getByText("That didn’t load").waitFor();
  await capturePage(computer, "companion-server-error");
});

test("empty and crowded weeks", async ({ openDevice, computer }) => {
  const { id } = await createTestAccount({
    displayName: "Venkatanarasimharajuvaripeta Subramaniam",
  });
  await pairComputer(await openDevice(id), computer);
  await capturePage(computer, "companion-empty");

  const subjects = [
    buildSubject({ name: LONG_NAME, initialSkippedCount: 4 }),
    buildSubject({ id: "hindi", name: "आधुनिक हिन्दी साहित्य", colorIndex: 2 }),
    buildSubject({ id: "arabic", name: "الأدب العربي", colorIndex: 3, initialAttendedCount: 2 }),
  ];
  const slots = [
    buildSlot(),
    buildSlot({ id: "overlap", subjectId: "hindi", start: "09:30", end: "11:30" }),
    buildSlot({ id: "short", subjectId: "arabic", weekday: 2, end: "09:20" }),
    buildSlot({ id: "weekend", weekday: 6, start: "13:00", end: "16:00", room: LONG_NAME }),
  ];
  const holiday = { id: "2027-01-06", date: "2027-01-06", name: "Founders’ Day" };
  const task = buildTask({ title: LONG_NAME, subjectId: "subject-1", type: "exam" });
  await writeSyncedRecords(id, "terms", [buildTerm()], 0);
  await writeSyncedRecords(id, "subjects", subjects, 0);
  await writeSyncedRecords(id, "classSlots", slots, 0);
  await writeSyncedRecords(id, "attendanceMarks", [buildMark()], 0);
  await writeSyncedRecords(id, "holidays", [holiday], 0);
  await writeSyncedRecords(id, "tasks", [task], 0);
  await computer.goto(`${COMPANION_URL}?week=2027-01-04`);
  await fillField(computer, "New task", "Read chapter 4");
  await computer.getByLabel("Reminder").selectOption("1 week before");
  await pressButton(computer, "Add task");
  await computer.getByRole("alert").waitFor();
  await capturePage(computer, "companion-crowded");

  await computer.context().setOffline(true);
  await computer.getByRole("checkbox", { name: LONG_NAME }).click();
  await computer.getByText("That didn’t save").waitFor();
  await capturePage(computer, "companion-offline");
});

test("several computers, expiry, failure and offline", async ({ openDevice }) => {
  const { user } = await createTestAccount();
  await createTestPairing(user, "Samsung Internet on Android", Date.now() - 3 * DAY_MS);
  await createTestPairing(user, "Safari on macOS");
  const phone = await openDevice(user.id);
  await showPairingCode(phone);
  await pressButton(phone, "Unpair Safari on macOS");
  await captureScreen(phone, "pairing-revoke");
  await pressButton(phone, "Cancel");
  await phone.clock.setSystemTime(Date.now() + PAIRING_CODE_LIFETIME_MS);
  await getVisibleText(phone, "That code has expired").scrollIntoViewIfNeeded();
  await captureScreen(phone, "pairing-expired");
  const pendingRoutes: Route[] = [];
  await phone.route("**/handleApiRequest", (route) => pendingRoutes.push(route));
  await pressButton(phone, "Get a new code");
  await captureScreen(phone, "pairing-loading");
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await getVisibleText(phone, "That didn’t load").waitFor();
  await captureScreen(phone, "pairing-error");
  await setAirplaneMode(phone, true);
  await getVisibleText(phone, "You’re offline").waitFor();
  await captureScreen(phone, "pairing-offline");
});
