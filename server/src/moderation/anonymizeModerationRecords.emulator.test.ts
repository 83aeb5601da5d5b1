import { ANONYMOUS_USER_ID, type ReportTarget } from "@quadmate/common/moderation/report";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createMessageTarget, createTestReport } from "../../../dev/fixtures/reportFixtures";
import { findEvidenceFile, readReport } from "../../test/moderationRecords";
import { anonymizeModerationRecords } from "./anonymizeModerationRecords";
import { auditLogCollection } from "./moderationDocuments";
import { resolveReport } from "./resolveReport";

async function createResolvedReport(targetType: "user" | "message") {
  const accounts = {
    reporter: await createTestAccount({ displayName: "Sana Ali" }),
    author: await createTestAccount({ displayName: "Dev Varma" }),
    moderator: await createTestAccount({ displayName: "Noor Haddad", role: "moderator" }),
  };
  const { reporter, author, moderator } = accounts;
  const target: ReportTarget =
    targetType === "user"
      ? { type: "user", userId: author.id }
      : await createMessageTarget(author.id, reporter.id, "photo");
  const reportId = await createTestReport(reporter.user, {
    target,
    note: "Dev Varma keeps at it. Sana Ali",
  });
  await resolveReport(
    { reportId, decision: { action: "ban", reason: "spam" } },
    { user: moderator.user, now: Date.now() },
  );
  const entries = await auditLogCollection.where("targetUserId", "==", author.id).get();

  async function readRecords() {
    const entry = await entries.docs[0]?.ref.get();
    return { report: await readReport(reportId), entry: entry?.data() };
  }

  return { accounts, readRecords };
}

describe("anonymizeModerationRecords", () => {
  it.each(["reporter", "author", "moderator"] as const)(
    "leaves neither id nor name of the %s",
    async (role) => {
      const { accounts, readRecords } = await createResolvedReport("user");
      const { id, displayName } = accounts[role].user;

      await anonymizeModerationRecords(id);

      expect(JSON.stringify(await readRecords())).not.toMatch(new RegExp(`${id}|${displayName}`));
    },
  );

  it("keeps the report and its audit entry", async () => {
    const { accounts, readRecords } = await createResolvedReport("user");

    await anonymizeModerationRecords(accounts.author.id);

    const expected = { action: "ban", targetUserId: ANONYMOUS_USER_ID };
    expect(await readRecords()).toMatchObject({ report: expected, entry: expected });
  });

  it("deletes the copy of the author's photo", async () => {
    const { accounts, readRecords } = await createResolvedReport("message");
    const { report } = await readRecords();

    await anonymizeModerationRecords(accounts.author.id);

    expect(await findEvidenceFile(report)).toBeNull();
  });

  it("keeps the evidence when the reporter is deleted", async () => {
    const { accounts, readRecords } = await createResolvedReport("message");

    await anonymizeModerationRecords(accounts.reporter.id);

    expect(await findEvidenceFile((await readRecords()).report)).not.toBeNull();
  });
});
