import { randomUUID } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { parseReport, reportsCollection } from "../../server/src/moderation/moderationDocuments";

/** A reporter, an author and a moderator at a college of their own. */
export async function createModerationAccounts(authorName: string) {
  const collegeId = randomUUID();
  const [reporter, author, moderator] = await Promise.all([
    createTestAccount({ collegeId }),
    createTestAccount({ collegeId, displayName: authorName }),
    createTestAccount({ collegeId, displayName: "Noor Haddad", role: "moderator" }),
  ]);
  return { reporter: reporter.user, author: author.user, moderator: moderator.user };
}

/** Waits for the reports on a user and backdates them, because all tests share one queue. */
export async function moveReportsToFront(targetUserId: string): Promise<void> {
  const openReports = reportsCollection.where("state", "==", "open");
  const query = openReports.where("targetUserId", "==", targetUserId);
  await expect.poll(async () => (await query.get()).size).toBeGreaterThan(0);

  const { docs } = await openReports.orderBy("createdAt").limit(1).get();
  const createdAt = Math.min(...docs.map((snapshot) => parseReport(snapshot).createdAt)) - 1;
  await Promise.all((await query.get()).docs.map(({ ref }) => ref.update({ createdAt })));
}

export function getReportCard(page: Page, authorName: string): Locator {
  return page.getByRole("article").filter({ hasText: authorName }).first();
}
