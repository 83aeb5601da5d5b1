import { SUSPENSION } from "../../dev/fixtures/buildUser";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { getUserReference } from "../../server/src/users/userDocuments";
import { pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { createStudentWithMarks } from "../support/attendanceFixtures";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { crashLicenseScreen, openPolicyPage } from "../support/settingsActions";

const REPORT_TEXT = "Today still shows a class that I cancelled yesterday.";

test("settings and licences", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await pressButton(page, "Profile and settings");
  await captureScreen(page, "settings-top");
  await getVisibleText(page, /^Quadmate \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-bottom");

  await pressButton(page, "Open-source licences");
  await getVisibleText(page, "College directory").waitFor();
  await captureScreen(page, "settings-licenses");
  await pressButton(page, /^College directory/);
  await captureScreen(page, "settings-license-text");
});

test("appearance, with a long name", async ({ openDevice }) => {
  const { id } = await createTestAccount({
    displayName: "Venkatanarasimha Raju 王小明 Iyer",
    course: "Electronics and Telecommunication Engineering",
  });
  const page = await openDevice(id);
  await pressSettingsRow(page, "Appearance");
  await captureScreen(page, "settings-appearance");
});

test("settings while suspended and offline", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount(SUSPENSION)).id);
  await pressButton(page, "Profile and settings");
  await captureScreen(page, "settings-suspended");
  await setAirplaneMode(page, true);
  await getVisibleText(page, "Some settings need a connection.").waitFor();
  await captureScreen(page, "settings-offline");
  await pressButton(page, "Policies");
  await captureScreen(page, "settings-policies-offline");
});

test("policies", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await pressSettingsRow(page, "Policies");
  await captureScreen(page, "settings-policies");

  const policyPage = await openPolicyPage(page, "Privacy policy");
  await policyPage.getByRole("heading", { name: "In short" }).waitFor();
  await captureScreen(policyPage, "settings-policy-privacy");
  await policyPage.getByRole("table").scrollIntoViewIfNeeded();
  await captureScreen(policyPage, "settings-policy-retention");
  for (const name of ["Terms", "Community"]) {
    await policyPage.getByRole("navigation").getByRole("link", { name }).click();
    await captureScreen(policyPage, `settings-policy-${name.toLowerCase()}`);
  }
});

test("bug report", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(8, 1);
  const page = await openDevice(userId);
  await page.getByRole("button", { name: "Went, Algorithms" }).waitFor();
  await pressSettingsRow(page, "Report a bug");
  await getVisibleText(page, "The tab you were on").waitFor();
  await captureScreen(page, "settings-bug-empty");

  await fillField(page, "What went wrong?", REPORT_TEXT);
  await pressButton(page, "The tab you were on");
  await captureScreen(page, "settings-bug-screenshot");

  await setAirplaneMode(page, true);
  await pressButton(page, "Send report");
  await pressButton(page, /^Report a bug/);
  await captureScreen(page, "settings-bug-queued");

  // The server refuses a suspended user's screenshot.
  await getUserReference(userId).update(SUSPENSION);
  await setAirplaneMode(page, false);
  await getVisibleText(page, "Not sent").waitFor();
  await captureScreen(page, "settings-bug-refused");
});

test("crash", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await pressButton(page, "Profile and settings");
  await crashLicenseScreen(page);
  await captureScreen(page, "settings-crash-fallback");
  await pressButton(page, "Report this problem");
  await captureScreen(page, "settings-bug-crashes");
  await pressButton(page, "View crash records");
  await captureScreen(page, "settings-crash-records");
  await pressButton(page, "Delete all records");
  await pressButton(page, "Delete");
  await captureScreen(page, "settings-crash-empty");
});

test("bug reports in the console", async ({ openDevice }) => {
  const page = await openDevice("moderator");
  await pressSettingsRow(page, "Moderation");
  await selectTab(page, "Bugs");
  await page.getByRole("button", { name: "Show crash record" }).first().click();
  await page.getByRole("button", { name: "Screenshot from Mira Kapoor" }).locator("img").waitFor();
  await captureScreen(page, "settings-bug-console");
});
