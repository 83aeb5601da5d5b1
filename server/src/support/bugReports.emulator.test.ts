import { BUG_REPORT_RETENTION_MS, MAX_BUG_REPORT_LENGTH } from "@quadmate/common/support/bugReport";
import { buildBugReportRequest, buildCrashRecord } from "../../../dev/fixtures/buildBugReport";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { getDownloadStatus, uploadMedia } from "../../test/mediaClients";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import {
  BUG_REPORT_RATE_LIMIT,
  purgeExpiredBugReports,
  queryUserBugReports,
  removeUserBugReports,
  submitBugReport,
} from "./bugReports";

async function listStoredReports(userId: string) {
  return (await queryUserBugReports(userId).get()).docs.map((snapshot) => snapshot.data());
}

async function submitWithScreenshot(client: TestClient) {
  const screenshotUrl = await uploadMedia(client, { kind: "bugReport" });
  const request = buildBugReportRequest({ screenshotUrl, screenshotWidth: 4, screenshotHeight: 3 });
  await client.callApi("submitBugReport", request);
  return { bugReportId: request.id, screenshotUrl };
}

describe("submitBugReport", () => {
  it("stores a resent report once, under the caller's id", async () => {
    const client = await createSignedInClient();
    const request = buildBugReportRequest({ crashRecords: [buildCrashRecord()] });

    await client.callApi("submitBugReport", request);
    await client.callApi("submitBugReport", request);

    expect(await listStoredReports(client.id)).toMatchObject([{ ...request, userId: client.id }]);
  });

  it("accepts a suspended user", async () => {
    const client = await createSignedInClient(SUSPENSION);

    await client.callApi("submitBugReport", buildBugReportRequest());

    expect(await listStoredReports(client.id)).toHaveLength(1);
  });

  it("drops a screenshot that another user uploaded", async () => {
    const client = await createSignedInClient();
    const screenshotUrl = await uploadMedia(await createSignedInClient(), { kind: "bugReport" });

    await client.callApi("submitBugReport", buildBugReportRequest({ screenshotUrl }));

    expect(await listStoredReports(client.id)).toMatchObject([{ screenshotUrl: null }]);
  });

  it.each([
    ["blank text", { text: " \n" }],
    ["oversized text", { text: "a".repeat(MAX_BUG_REPORT_LENGTH + 1) }],
    ["free text in a frame", { crashRecords: [buildCrashRecord({ frames: ["see you at 6"] })] }],
  ])("rejects %s", async (_description, fields) => {
    const client = await createSignedInClient();

    const response = client.callApi("submitBugReport", buildBugReportRequest(fields));

    await expect(response).rejects.toMatchObject({ reason: "invalidRequest" });
  });

  it("limits the reports of one user", async () => {
    const client = await createSignedInClient();
    for (let index = 0; index < BUG_REPORT_RATE_LIMIT.maxCount; index++) {
      await client.callApi("submitBugReport", buildBugReportRequest());
    }

    const response = client.callApi("submitBugReport", buildBugReportRequest());

    await expect(response).rejects.toMatchObject({ reason: "rateLimited" });
  });
});

describe("deleteBugReport", () => {
  it("removes the report and its screenshot", async () => {
    const reporter = await createSignedInClient();
    const moderator = await createSignedInClient({ role: "moderator" });
    const { bugReportId, screenshotUrl } = await submitWithScreenshot(reporter);
    expect(await getDownloadStatus(moderator, screenshotUrl)).toBe(200);

    await moderator.callApi("deleteBugReport", { bugReportId });

    expect(await listStoredReports(reporter.id)).toEqual([]);
    expect(await getDownloadStatus(moderator, screenshotUrl)).toBe(404);
  });

  it("refuses a student", async () => {
    const client = await createSignedInClient();

    const response = client.callApi("deleteBugReport", { bugReportId: "any-report" });

    await expect(response).rejects.toMatchObject({ reason: "forbidden" });
  });
});

describe("removeUserBugReports", () => {
  it("removes only that user's reports", async () => {
    const [client, otherClient] = await Promise.all([
      createSignedInClient(),
      createSignedInClient(),
    ]);
    await Promise.all([submitWithScreenshot(client), submitWithScreenshot(otherClient)]);

    await removeUserBugReports(client.id);

    expect(await listStoredReports(client.id)).toEqual([]);
    expect(await listStoredReports(otherClient.id)).toHaveLength(1);
  });
});

describe("purgeExpiredBugReports", () => {
  it("removes a report at the end of its retention period", async () => {
    const { user } = await createSignedInClient();
    const newerRequest = buildBugReportRequest();
    await submitBugReport(buildBugReportRequest(), { user, now: 1000 });
    await submitBugReport(newerRequest, { user, now: 1001 });

    await purgeExpiredBugReports(1000 + BUG_REPORT_RETENTION_MS);

    expect(await listStoredReports(user.id)).toMatchObject([{ id: newerRequest.id }]);
  });
});
