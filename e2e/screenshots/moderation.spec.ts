import { createMessageTarget, createTestReport } from "../../dev/fixtures/reportFixtures";
import { resolveReport } from "../../server/src/moderation/resolveReport";
import { setRole } from "../../server/src/moderation/setRole";
import { pressSettingsRow } from "../support/accountActions";
import { getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";
import { createModerationAccounts, getReportCard, moveReportsToFront } from "../support/moderation";

test("the seeded console", async ({ openDevice }) => {
  const page = await openDevice("moderator");
  await pressSettingsRow(page, "Moderation");
  const card = getReportCard(page, "Quick Essays");
  await card.waitFor();
  await captureScreen(page, "moderation-open");

  await pressButton(card, "Suspend");
  await captureScreen(page, "moderation-suspend-sheet");

  await pressButton(page, "Cancel");
  await pressButton(card, "Ban");
  await captureScreen(page, "moderation-ban-sheet");

  await pressButton(page, "Cancel");
  await holdQueries(page);
  await selectTab(page, "Resolved");
  await captureScreen(page, "moderation-loading");

  await setAirplaneMode(page, true);
  await getVisibleText(page, "No connection").waitFor();
  await captureScreen(page, "moderation-offline");
});

test("media evidence, decisions and an account's history", async ({ openDevice }) => {
  const { reporter, author, moderator } = await createModerationAccounts(
    "Александра Константиновна Воскресенская",
  );
  const reportIds = [];
  for (const kind of ["photo", "viewonce", "voice"] as const) {
    const target = await createMessageTarget(author.id, reporter.id, kind);
    reportIds.push(await createTestReport(reporter, { target, reason: "harassment" }));
    if (kind === "photo") await moveReportsToFront(author.id);
  }
  const page = await openDevice(moderator.id);
  await pressSettingsRow(page, "Moderation");
  await getReportCard(page, author.displayName).locator("img").waitFor();
  await captureScreen(page, "moderation-photo");

  await pressButton(getReportCard(page, author.displayName), /^Александра/);
  await getVisibleText(page, "No actions yet").waitFor();
  await captureScreen(page, "moderation-account-empty");
  await pressButton(page, "Back");

  const decisions = [
    { action: "dismiss", reason: "harassment" },
    { action: "remove", reason: "nudity" },
    { action: "suspend", reason: "harassment", dayCount: 7 },
  ] as const;
  for (const [index, decision] of decisions.entries()) {
    await resolveReport(
      { reportId: reportIds[index] ?? "", decision },
      { user: moderator, now: Date.now() },
    );
  }
  await selectTab(page, "Resolved");
  await getVisibleText(page, "Suspended · 2 earlier actions").waitFor();
  await captureScreen(page, "moderation-resolved");

  await selectTab(page, "Audit log");
  await getVisibleText(page, /^Suspended Александра/).waitFor();
  await captureScreen(page, "moderation-audit-log");

  await page
    .getByRole("button", { name: /^Suspended Александра/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Reinstate" }).waitFor();
  await captureScreen(page, "moderation-account");

  await pressButton(page, "Back");
  await setRole(moderator.id, "student", Date.now());
  await getVisibleText(page, "For moderators only").waitFor();
  await captureScreen(page, "moderation-denied");
});
