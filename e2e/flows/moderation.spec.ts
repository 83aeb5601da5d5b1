import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { createTestPost } from "../../dev/fixtures/createTestPost";
import {
  createMessageTarget,
  createTestReport,
  REPORTED_TEXT,
} from "../../dev/fixtures/reportFixtures";
import { removeMessage } from "../../server/src/chats/removeMessage";
import { pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";
import { createModerationAccounts, getReportCard, moveReportsToFront } from "../support/moderation";

type Accounts = Awaited<ReturnType<typeof createModerationAccounts>>;

function createAccounts(): Promise<Accounts> {
  return createModerationAccounts(`Dev ${randomUUID().slice(0, 8)}`);
}

async function openConsole(
  openDevice: (userId: string) => Promise<Page>,
  { author, moderator }: Accounts,
) {
  await moveReportsToFront(author.id);
  const moderatorPhone = await openDevice(moderator.id);
  await pressSettingsRow(moderatorPhone, "Moderation");
  return { moderatorPhone, card: getReportCard(moderatorPhone, author.displayName) };
}

test("a post reported offline reaches the console, and its removal reaches the author", async ({
  openDevice,
}) => {
  const accounts = await createAccounts();
  await createTestPost(accounts.author, { text: "Essays for sale" });
  const [reporterPhone, authorPhone] = await Promise.all([
    openDevice(accounts.reporter.id),
    openDevice(accounts.author.id),
  ]);
  await selectTab(authorPhone, "Campus");
  await selectTab(reporterPhone, "Campus");
  await getVisibleText(authorPhone, "Essays for sale").waitFor();

  await pressButton(reporterPhone, /^More for the post/);
  await setAirplaneMode(reporterPhone, true);
  await pressButton(reporterPhone, "Report post");
  await reporterPhone.getByRole("radio", { name: /^Spam/ }).click();
  await fillField(reporterPhone, "Note", "Third time today");
  await pressButton(reporterPhone, "Send report");
  await setAirplaneMode(reporterPhone, false);

  const { moderatorPhone, card } = await openConsole(openDevice, accounts);
  await expect(card).toContainText("Third time today");
  await pressButton(card, "Remove content");
  await pressButton(moderatorPhone, "Remove for everyone");

  await expect(getVisibleText(authorPhone, "Essays for sale")).toBeHidden();
});

test("a dismissal resolves the report and leaves the author's message", async ({ openDevice }) => {
  const accounts = await createAccounts();
  await createTestReport(accounts.reporter, {
    target: await createMessageTarget(accounts.author.id, accounts.reporter.id),
  });
  const [authorPhone, { moderatorPhone, card }] = await Promise.all([
    openDevice(accounts.author.id),
    openConsole(openDevice, accounts),
  ]);
  await selectTab(authorPhone, "Chats");

  await pressButton(card, "Dismiss");
  await selectTab(moderatorPhone, "Resolved");

  await expect(card).toContainText("Report dismissed");
  await expect(getVisibleText(authorPhone, REPORTED_TEXT)).toBeVisible();
});

test("a suspension shows on the author's open app until a moderator reinstates them", async ({
  openDevice,
}) => {
  const accounts = await createAccounts();
  const target = await createMessageTarget(accounts.author.id, accounts.reporter.id);
  await createTestReport(accounts.reporter, { target, reason: "harassment" });
  const [authorPhone, { moderatorPhone, card }] = await Promise.all([
    openDevice(accounts.author.id),
    openConsole(openDevice, accounts),
  ]);
  await pressSettingsRow(authorPhone, "Edit profile");
  const saveButton = authorPhone.getByRole("button", { name: "Save" });

  await pressButton(card, "Suspend");
  await pressButton(moderatorPhone, "Suspend account");
  await expect(getVisibleText(authorPhone, /This is for harassment/)).toBeVisible();
  await expect(saveButton).toBeDisabled();

  await selectTab(moderatorPhone, "Audit log");
  await pressButton(moderatorPhone, new RegExp(`^Suspended ${accounts.author.displayName}`));
  await pressButton(moderatorPhone, "Reinstate");
  await pressButton(moderatorPhone, "Reinstate account");
  await expect(saveButton).toBeEnabled();
});

test("a ban signs out the author's open app with an explanation", async ({ openDevice }) => {
  const accounts = await createAccounts();
  await createTestReport(accounts.reporter, {
    target: { type: "user", userId: accounts.author.id },
  });
  const [authorPhone, { moderatorPhone, card }] = await Promise.all([
    openDevice(accounts.author.id),
    openConsole(openDevice, accounts),
  ]);

  await pressButton(card, "Ban");
  await pressButton(moderatorPhone, "Ban account");

  await expect(getVisibleText(authorPhone, /This account has been banned/)).toBeVisible();
});

test("the console downloads a reported photo that its sender has deleted", async ({
  openDevice,
}) => {
  const { reporter, author, moderator } = await createAccounts();
  const target = await createMessageTarget(author.id, reporter.id, "photo");
  await createTestReport(reporter, { target });
  await removeMessage(target);
  await moveReportsToFront(author.id);
  const moderatorPhone = await openDevice(moderator.id);

  await pressSettingsRow(moderatorPhone, "Moderation");

  const image = getReportCard(moderatorPhone, author.displayName).locator("img");
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});
