import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { PAIRING_CODE_LIFETIME_MS } from "@quadmate/common/pairing/pairedDevice";
import { ROOT_DIRECTORY } from "../../dev/backend/profiles";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { buildTask } from "../../dev/fixtures/buildTask";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { COMPANION_URL, createTestPairing } from "../../dev/fixtures/pairingFixtures";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { fillField, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { expect } from "../support/fixtures";
import {
  enterPairingCode,
  pairComputer,
  showPairingCode,
  showQrToWebcam,
  test,
} from "../support/pairing";

const LONG_NAME = "Thermodynamics and Statistical Mechanics of Non-Equilibrium Systems";

const PAGE_VARIANTS = [
  { name: "narrow", colorScheme: "light", width: 390 },
  { name: "laptop", colorScheme: "light", width: 1200 },
  { name: "dark", colorScheme: "dark", width: 1440 },
  { name: "light", colorScheme: "light", width: 1440 },
] as const;

async function capturePage(page: Page, pageName: string): Promise<void> {
  for (const { name, colorScheme, width } of PAGE_VARIANTS) {
    await page.setViewportSize({ width, height: 900 });
    await page.emulateMedia({ colorScheme });
    const fileName = `companion-${pageName}.${name}.png`;
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, "screenshots", fileName),
      fullPage: true,
    });
    const { violations } = await new AxeBuilder({ page })
      .withTags(["wcag2a", "wcag2aa"])
      .setLegacyMode()
      .analyze();
    expect
      .soft(
        violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id} ${node.html}`)),
        fileName,
      )
      .toEqual([]);
  }
}

test("pairing in mid-term", async ({ openDevice, computer }) => {
  const phone = await openDevice("asha");
  const code = await showPairingCode(phone);
  await captureScreen(phone, "pairing-code");
  await enterPairingCode(computer, code);
  await phone.getByRole("button", { name: "Approve" }).waitFor();
  await capturePage(computer, "waiting");
  await captureScreen(phone, "pairing-approval");
  await pressButton(phone, "Approve");
  await computer.getByRole("region", { name: "Tasks" }).waitFor();
  await captureScreen(phone, "pairing-paired");
  await capturePage(computer, "week");
  await pressButton(computer, "Unpair");
  await getVisibleText(phone, "That code has been used").waitFor();
  await captureScreen(phone, "pairing-used");
});

test("code entry", async ({ computer }) => {
  await capturePage(computer, "code");
  await enterPairingCode(computer, "K7QM-2XRD");
  await computer.getByRole("alert").waitFor();
  await capturePage(computer, "code-error");
  await computer.getByRole("link", { name: "Scan the QR code" }).click();
  await computer.getByText("We can’t use your camera").waitFor();
  await capturePage(computer, "no-camera");
  await showQrToWebcam(computer, "K7QM-2XRD");
  await computer.addInitScript(() => {
    HTMLFormElement.prototype.submit = () => undefined;
  });
  await computer.reload();
  await expect(computer.getByLabel("Code")).toHaveValue("K7QM-2XRD");
  await capturePage(computer, "scan");
});

test("empty and crowded weeks", async ({ openDevice, computer }) => {
  const { id } = await createTestAccount({
    displayName: "Venkatanarasimharajuvaripeta Subramaniam",
  });
  await pairComputer(await openDevice(id), computer);
  await capturePage(computer, "empty");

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
  await writeSyncedRecords(id, "terms", [buildTerm()], 0);
  await writeSyncedRecords(id, "subjects", subjects, 0);
  await writeSyncedRecords(id, "classSlots", slots, 0);
  await writeSyncedRecords(id, "attendanceMarks", [buildMark()], 0);
  await writeSyncedRecords(
    id,
    "holidays",
    [{ id: "2027-01-06", date: "2027-01-06", name: "Founders’ Day" }],
    0,
  );
  await writeSyncedRecords(
    id,
    "tasks",
    [buildTask({ title: LONG_NAME, subjectId: "subject-1", type: "exam" })],
    0,
  );
  await computer.goto(`${COMPANION_URL}?week=2027-01-04`);
  await fillField(computer, "New task", "Read chapter 4");
  await computer.getByLabel("Reminder").selectOption("1 week before");
  await pressButton(computer, "Add task");
  await computer.getByRole("alert").waitFor();
  await capturePage(computer, "crowded");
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
  await phone.route("**/handleApiRequest", (route) => route.abort());
  await pressButton(phone, "Get a new code");
  await getVisibleText(phone, "That didn’t load").waitFor();
  await captureScreen(phone, "pairing-error");
  await setAirplaneMode(phone, true);
  await getVisibleText(phone, "You’re offline").waitFor();
  await captureScreen(phone, "pairing-offline");
});
