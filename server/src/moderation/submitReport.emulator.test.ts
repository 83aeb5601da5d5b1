import { randomUUID } from "node:crypto";
import type { ReportTarget } from "@quadmate/common/moderation/report";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { createTestAccount, type TestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../../dev/fixtures/createTestPost";
import {
  createMessageTarget,
  createTestReport,
  REPORTED_TEXT,
} from "../../../dev/fixtures/reportFixtures";
import { findEvidenceFile, readReport } from "../../test/moderationRecords";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { removeMessage } from "../chats/removeMessage";
import { setBlock } from "../people/blocks";
import { getUserReference } from "../users/userDocuments";
import { reportsCollection } from "./moderationDocuments";
import { REPORT_RATE_LIMIT } from "./submitReport";

let reporter: TestClient;
let author: TestAccount;

beforeEach(async () => {
  [reporter, author] = await Promise.all([
    createSignedInClient(),
    createTestAccount({ displayName: "Dev Varma", course: "Civil" }),
  ]);
});

async function submitReport(target: ReportTarget, id: string = randomUUID()) {
  await reporter.callApi("submitReport", { id, target, reason: "harassment", note: "Again" });
  return readReport(id);
}

describe("submitReport", () => {
  it("stores an open report with the text of the message", async () => {
    const report = await submitReport(await createMessageTarget(author.id, reporter.id));

    expect(report).toMatchObject({
      state: "open",
      reporterId: reporter.id,
      targetUserId: author.id,
      reason: "harassment",
      note: "Again",
      evidence: { text: REPORTED_TEXT },
    });
  });

  it("copies the name and course of a reported user", async () => {
    const report = await submitReport({ type: "user", userId: author.id });

    expect(report.evidence?.text).toBe("Dev Varma\nCivil");
  });

  it.each(["photo", "voice"] as const)("keeps a %s that its sender then deletes", async (kind) => {
    const target = await createMessageTarget(author.id, reporter.id, kind);
    const report = await submitReport(target);

    await removeMessage(target);

    expect(await findEvidenceFile(report)).toMatchObject({ audience: { kind: "evidence" } });
  });

  it("shares one copy between the open reports on a photo", async () => {
    const target = await createMessageTarget(author.id, reporter.id, "photo");

    const firstFile = await findEvidenceFile(await submitReport(target));
    const secondFile = await findEvidenceFile(await submitReport(target));

    expect(secondFile?.id).toBe(firstFile?.id);
  });

  it("keeps only the metadata of a view-once photo", async () => {
    const report = await submitReport(
      await createMessageTarget(author.id, reporter.id, "viewonce"),
    );

    expect(report.evidence).toMatchObject({ kind: "viewonce", mediaUrl: null });
  });

  it("does not reopen a resolved report on a resend", async () => {
    const target = { type: "user", userId: author.id } as const;
    const { id } = await submitReport(target);
    await reportsCollection.doc(id).update({ state: "dismissed" });

    expect((await submitReport(target, id)).state).toBe("dismissed");
  });

  it("accepts a post whose author has blocked the reporter", async () => {
    const post = await createTestPost(author.user);
    await setBlock(
      { userId: reporter.id, isBlocked: true },
      { user: author.user, now: Date.now() },
    );

    const report = await submitReport({ type: "post", postId: post.id });

    expect(report.evidence?.text).toBe(post.text);
  });

  it("accepts a suspended reporter", async () => {
    await getUserReference(reporter.id).update(SUSPENSION);

    expect((await submitReport({ type: "user", userId: author.id })).state).toBe("open");
  });

  it("refuses a message in someone else's chat", async () => {
    const target = await createMessageTarget(author.id, "another-user");

    await expect(submitReport(target)).rejects.toMatchObject({ reason: "reportTargetMissing" });
  });

  it("refuses a campus post of another college", async () => {
    const post = await createTestPost(author.user, {
      scope: "campus",
      collegeId: "another-college",
    });

    await expect(submitReport({ type: "post", postId: post.id })).rejects.toMatchObject({
      reason: "reportTargetMissing",
    });
  });

  it("refuses the reporter's own message", async () => {
    const target = await createMessageTarget(reporter.id, author.id);

    await expect(submitReport(target)).rejects.toMatchObject({ reason: "invalidRequest" });
  });

  it("refuses a report above the hourly limit", async () => {
    const target = { type: "user", userId: author.id } as const;
    for (let count = 0; count < REPORT_RATE_LIMIT.maxCount; count++) {
      await createTestReport(reporter.user, { target });
    }

    await expect(submitReport(target)).rejects.toMatchObject({ reason: "rateLimited" });
  });
});
