import { DAY_MS } from "@quadmate/common/dates/durations";
import type { Decision } from "@quadmate/common/moderation/decision";
import type { ReportTarget } from "@quadmate/common/moderation/report";
import { createTestAccount, type TestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../../dev/fixtures/createTestPost";
import {
  createMessageTarget,
  createTestReport,
  REPORTED_TEXT,
} from "../../../dev/fixtures/reportFixtures";
import {
  findEvidenceFile,
  listFeedPostIds,
  readAuditEntries,
  readReport,
} from "../../test/moderationRecords";
import { createSignedInClient, signInClient, type TestClient } from "../../test/testClients";
import { findPost } from "../campus/postDocuments";
import { findConversation, findMessage } from "../chats/chatDocuments";
import { auth } from "../database/firebaseAdmin";
import { listOwnerMedia } from "../media/mediaFiles";
import { findUser, getUserReference } from "../users/userDocuments";
import { enforcePendingActions } from "./enforceAction";
import { purgeExpiredEvidence } from "./removeEvidence";
import { EVIDENCE_RETENTION_MS, resolveReport } from "./resolveReport";

const DISMISSAL: Decision = { action: "dismiss", reason: "spam" };
const REMOVAL: Decision = { action: "remove", reason: "spam" };
const SUSPENSION = { action: "suspend", reason: "harassment", dayCount: 7 } satisfies Decision;
const BAN: Decision = { action: "ban", reason: "spam" };

let moderator: TestClient;
let reporter: TestAccount;
let author: TestAccount;

beforeAll(async () => {
  moderator = await createSignedInClient({ role: "moderator" });
});

beforeEach(async () => {
  [reporter, author] = await Promise.all([createTestAccount(), createTestAccount()]);
});

function createReport(target: ReportTarget = { type: "user", userId: author.id }) {
  return createTestReport(reporter.user, { target });
}

async function decideNewReport(decision: Decision, target?: ReportTarget) {
  const reportId = await createReport(target);
  await moderator.callApi("resolveReport", { reportId, decision });
  return readReport(reportId);
}

describe("resolveReport", () => {
  it.each([DISMISSAL, REMOVAL, SUSPENSION, BAN])("logs the action $action", async (decision) => {
    await decideNewReport(decision);

    expect(await readAuditEntries(author.id)).toMatchObject([
      { action: decision.action, moderatorId: moderator.id },
    ]);
  });

  it("resolves every open report on the target", async () => {
    const earlierReportId = await createReport();

    await decideNewReport(BAN);

    expect(await readReport(earlierReportId)).toMatchObject({ state: "actioned", action: "ban" });
  });

  it("leaves a report on another target open", async () => {
    const otherReportId = await createReport(await createMessageTarget(author.id, reporter.id));

    await decideNewReport(DISMISSAL);

    expect((await readReport(otherReportId)).state).toBe("open");
  });

  it("keeps the post of a dismissed report", async () => {
    const post = await createTestPost(author.user);

    await decideNewReport(DISMISSAL, { type: "post", postId: post.id });

    expect(await findPost(post.id)).toEqual(post);
  });

  it.each([REMOVAL, SUSPENSION, BAN])("removes the post on action $action", async (decision) => {
    const post = await createTestPost(author.user);

    await decideNewReport(decision, { type: "post", postId: post.id });

    expect(await findPost(post.id)).toBeNull();
  });

  it("removes a message's text from the chat and its preview", async () => {
    const target = await createMessageTarget(author.id, reporter.id);

    await decideNewReport(REMOVAL, target);

    const documents = [await findMessage(target), await findConversation(target.conversationId)];
    expect(JSON.stringify(documents)).not.toContain(REPORTED_TEXT);
  });

  it("removes a message's photo from the media store", async () => {
    await decideNewReport(REMOVAL, await createMessageTarget(author.id, reporter.id, "photo"));

    expect(await listOwnerMedia(author.id, Date.now())).toEqual([]);
  });

  it("clears a reported profile", async () => {
    await decideNewReport(REMOVAL);

    expect(await findUser(author.id)).toMatchObject({
      displayName: "Student",
      course: null,
      status: "active",
    });
  });

  it.each([SUSPENSION, BAN])(
    "removes a reported profile's photo on action $action",
    async (decision) => {
      await getUserReference(author.id).update({ photoUrl: "media/photo-1" });

      await decideNewReport(decision);

      expect(await findUser(author.id)).toMatchObject({ photoUrl: null });
    },
  );

  it("hides the unreported posts of a banned user", async () => {
    await createTestPost(author.user);

    await decideNewReport(BAN);

    expect(await listFeedPostIds(author.id)).toEqual([]);
  });

  it("keeps the unreported posts of a suspended user", async () => {
    const post = await createTestPost(author.user);

    await decideNewReport(SUSPENSION);

    expect(await listFeedPostIds(author.id)).toEqual([post.id]);
  });

  it("suspends for the chosen period and reason", async () => {
    const { resolvedAt } = await decideNewReport(SUSPENSION);

    expect(await findUser(author.id)).toMatchObject({
      status: "suspended",
      statusReason: "harassment",
      suspendedUntil: Number(resolvedAt) + 7 * DAY_MS,
    });
  });

  it("does not shorten a running suspension", async () => {
    const { resolvedAt } = await decideNewReport(SUSPENSION);

    await decideNewReport({ ...SUSPENSION, dayCount: 1 });

    expect((await findUser(author.id))?.suspendedUntil).toBe(Number(resolvedAt) + 7 * DAY_MS);
  });

  it("disables the sign-in of a banned user", async () => {
    await decideNewReport(BAN);

    await expect(signInClient(author)).rejects.toMatchObject({ code: "auth/user-disabled" });
  });

  it("revokes the refresh tokens of a banned user", async () => {
    const revokeRefreshTokens = jest.spyOn(auth, "revokeRefreshTokens");

    await resolveReport(
      { reportId: await createReport(), decision: BAN },
      { user: moderator.user, now: Date.now() },
    );

    expect(revokeRefreshTokens).toHaveBeenCalledWith(author.id);
  });

  it("does not replace a ban with a suspension", async () => {
    await decideNewReport(BAN);

    await expect(decideNewReport(SUSPENSION)).rejects.toMatchObject({ reason: "alreadyBanned" });
  });

  it("produces one action when two moderators decide at once", async () => {
    const otherModerator = await createSignedInClient({ role: "moderator" });
    const request = { reportId: await createReport(), decision: SUSPENSION };

    const results = await Promise.allSettled(
      [moderator, otherModerator].map((client) => client.callApi("resolveReport", request)),
    );

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { reason: "reportResolved" } },
    ]);
    expect(await readAuditEntries(author.id)).toHaveLength(1);
  });

  it("refuses a student", async () => {
    const student = await signInClient(reporter);
    const request = { reportId: await createReport(), decision: BAN };

    await expect(student.callApi("resolveReport", request)).rejects.toMatchObject({
      reason: "forbidden",
    });
  });

  it("refuses a moderator's decision on a report about themselves", async () => {
    const target = { type: "user", userId: moderator.id } as const;

    await expect(decideNewReport(DISMISSAL, target)).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("enforcePendingActions", () => {
  it("completes a ban that failed after its commit", async () => {
    jest.spyOn(auth, "updateUser").mockRejectedValueOnce(new Error("Auth is unavailable"));
    const request = { reportId: await createReport(), decision: BAN };
    await expect(resolveReport(request, { user: moderator.user, now: Date.now() })).rejects.toThrow(
      "unavailable",
    );

    await enforcePendingActions(Date.now());

    expect((await auth.getUser(author.id)).disabled).toBe(true);
  });
});

describe("purgeExpiredEvidence", () => {
  it("deletes the evidence of a resolved report after the retention period", async () => {
    const report = await decideNewReport(
      DISMISSAL,
      await createMessageTarget(author.id, reporter.id, "photo"),
    );

    await purgeExpiredEvidence(Date.now() + EVIDENCE_RETENTION_MS);

    expect((await readReport(report.id)).evidence).toBeNull();
    expect(await findEvidenceFile(report)).toBeNull();
  });

  it("keeps the evidence of an open report", async () => {
    const reportId = await createReport();

    await purgeExpiredEvidence(Date.now() + EVIDENCE_RETENTION_MS);

    expect((await readReport(reportId)).evidence).not.toBeNull();
  });
});

describe("listModeratedAccounts", () => {
  function listAccounts(userId: string, client = moderator) {
    return client.callApi("listModeratedAccounts", { userIds: [userId] });
  }

  it("counts penalties and not dismissals", async () => {
    await decideNewReport(DISMISSAL);
    await decideNewReport(SUSPENSION);

    expect(await listAccounts(author.id)).toMatchObject([{ status: "suspended", penaltyCount: 1 }]);
  });

  it("shows an ended suspension as active", async () => {
    await getUserReference(author.id).update({ status: "suspended", suspendedUntil: 1 });

    expect(await listAccounts(author.id)).toMatchObject([
      { status: "active", suspendedUntil: null },
    ]);
  });

  it("omits the moderator's own account", async () => {
    expect(await listAccounts(moderator.id)).toEqual([]);
  });

  it("refuses a student", async () => {
    await expect(listAccounts(author.id, await signInClient(reporter))).rejects.toMatchObject({
      reason: "forbidden",
    });
  });
});
