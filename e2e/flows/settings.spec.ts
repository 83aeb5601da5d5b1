import { randomUUID } from "node:crypto";
import { SERVER_SETTINGS } from "../../dev/backend/backendEnvironment";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { CRASH_LOG_KEY } from "../../client/src/services/support/crashLog";
import { queryUserBugReports } from "../../server/src/support/bugReports";
import { findUser } from "../../server/src/users/userDocuments";
import { pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";
import { crashLicenseScreen, openPolicyPage } from "../support/settingsActions";

test("the chosen theme outlasts a restart", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await pressSettingsRow(page, "Appearance");
  await getVisibleText(page, "Dark").click();
  await expect(page.locator("html")).toHaveClass(/dark/);

  await page.reload();
  await pressButton(page, "Profile and settings");

  await expect(page.getByRole("button", { name: "Appearance" })).toContainText("Dark");
  await expect(page.locator("html")).toHaveClass(/dark/);
});

test("the privacy switches are saved to the account", async ({ openDevice }) => {
  const { id } = await createTestAccount();
  const page = await openDevice(id);
  await pressButton(page, "Profile and settings");

  await page.getByRole("switch", { name: "Share when I’m free", checked: false }).click();
  await page.getByRole("switch", { name: "Read receipts", checked: true }).click();

  await expect.poll(() => findUser(id)).toMatchObject({ shareFree: true, readReceipts: false });
});

test("a bug report written offline reaches the console with its screenshot", async ({
  openDevice,
}) => {
  const text = `Today shows <b>nothing</b> ${randomUUID()}`;
  const page = await openDevice((await createTestAccount({ displayName: "Lena Vogel" })).id);
  await pressSettingsRow(page, "Report a bug");
  await setAirplaneMode(page, true);
  await fillField(page, "What went wrong?", text);
  await pressButton(page, "The tab you were on");
  await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  await pressButton(page, "Send report");
  await expect(getVisibleText(page, "1 unsent")).toBeVisible();

  await setAirplaneMode(page, false);

  const moderatorPage = await openDevice((await createTestAccount({ role: "moderator" })).id);
  await pressSettingsRow(moderatorPage, "Moderation");
  await selectTab(moderatorPage, "Bugs");
  const card = moderatorPage.getByRole("article").filter({ hasText: text });
  await expect(card).toContainText(/Lena Vogel.*v\d+\.\d+\.\d+/);
  await expect(card.locator("img")).toBeVisible();
});

test("a crashed screen can be reported with its crash record", async ({ openDevice }) => {
  const { id } = await createTestAccount();
  const page = await openDevice(id);
  await pressButton(page, "Profile and settings");
  await crashLicenseScreen(page);

  await pressButton(page, "Report this problem");
  await fillField(page, "What went wrong?", "The licences don’t open");
  await page.getByRole("switch", { name: "Include 1 crash record" }).click();
  await pressButton(page, "Send report");

  await expect
    .poll(async () => (await queryUserBugReports(id).get()).docs[0]?.data())
    .toMatchObject({ crashRecords: [{ screenName: "LicenseList" }] });
});

test("signing out erases the record of an uncaught error", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  const readCrashLog = () => page.evaluate((key) => localStorage.getItem(key), CRASH_LOG_KEY);
  await page.evaluate(() => dispatchEvent(new ErrorEvent("error", { error: new RangeError() })));
  await expect.poll(readCrashLog).toContain("RangeError");
  await page.reload();

  await pressSettingsRow(page, "Sign out");
  await pressButton(page.getByRole("dialog"), "Sign out");

  await expect.poll(readCrashLog).toBeNull();
});

test("policy pages open from Settings and link to each other", async ({ openDevice }) => {
  const page = await openDevice((await createTestAccount()).id);
  await pressSettingsRow(page, "Policies");

  const policyPage = await openPolicyPage(page, "Privacy policy");
  await expect(policyPage.getByRole("heading", { level: 1 })).toHaveText("Privacy policy");
  await policyPage.getByRole("link", { name: "Terms" }).click();

  await expect(policyPage.getByRole("heading", { level: 1 })).toHaveText("Terms of use");
  await expect(policyPage.getByRole("contentinfo")).toContainText(SERVER_SETTINGS.OPERATOR_NAME);
});
