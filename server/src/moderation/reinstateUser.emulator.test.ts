import type { User } from "@quadmate/common/users/user";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { createTestPost } from "../../../dev/fixtures/createTestPost";
import { createTestReport } from "../../../dev/fixtures/reportFixtures";
import { listFeedPostIds, readAuditEntries } from "../../test/moderationRecords";
import { createSignedInClient, type TestClient } from "../../test/testClients";
import { auth } from "../database/firebaseAdmin";
import { findUser } from "../users/userDocuments";
import { resetEndedSuspensions } from "./reinstateUser";

const ACTIVE: Partial<User> = { status: "active", statusReason: null, suspendedUntil: null };

describe("reinstateUser", () => {
  let moderator: TestClient;

  beforeAll(async () => {
    moderator = await createSignedInClient({ role: "moderator" });
  });

  it("lifts a suspension", async () => {
    const { id: userId } = await createTestAccount(SUSPENSION);

    await moderator.callApi("reinstateUser", { userId });

    expect(await findUser(userId)).toMatchObject(ACTIVE);
  });

  it("enables the sign-in of a banned user", async () => {
    const { id: userId } = await createTestAccount({ status: "banned" });
    await auth.updateUser(userId, { disabled: true });

    await moderator.callApi("reinstateUser", { userId });

    expect((await auth.getUser(userId)).disabled).toBe(false);
  });

  it("restores the unreported posts of a banned user", async () => {
    const { user } = await createTestAccount();
    const reportedPost = await createTestPost(user);
    const unreportedPost = await createTestPost(user);
    await moderator.callApi("resolveReport", {
      reportId: await createTestReport(moderator.user, {
        target: { type: "post", postId: reportedPost.id },
      }),
      decision: { action: "ban", reason: "spam" },
    });

    await moderator.callApi("reinstateUser", { userId: user.id });

    expect(await listFeedPostIds(user.id)).toEqual([unreportedPost.id]);
  });

  it("logs the action", async () => {
    const { id: userId } = await createTestAccount(SUSPENSION);

    await moderator.callApi("reinstateUser", { userId });

    expect(await readAuditEntries(userId)).toMatchObject([
      { action: "reinstate", moderatorId: moderator.id },
    ]);
  });

  it.each(["active", "deleted"] as const)("refuses a user with status %s", async (status) => {
    const { id: userId } = await createTestAccount({ status });

    await expect(moderator.callApi("reinstateUser", { userId })).rejects.toMatchObject({
      reason: "notRestricted",
    });
  });

  it("refuses a suspended moderator's own reinstatement", async () => {
    const client = await createSignedInClient({ ...SUSPENSION, role: "moderator" });

    await expect(client.callApi("reinstateUser", { userId: client.id })).rejects.toMatchObject({
      reason: "suspended",
    });
  });
});

describe("resetEndedSuspensions", () => {
  it("activates a user whose suspension has ended", async () => {
    const { id } = await createTestAccount({ ...SUSPENSION, suspendedUntil: 1 });

    await resetEndedSuspensions(Date.now());

    expect(await findUser(id)).toMatchObject(ACTIVE);
  });

  it("keeps a running suspension", async () => {
    const { id } = await createTestAccount(SUSPENSION);

    await resetEndedSuspensions(Date.now());

    expect(await findUser(id)).toMatchObject(SUSPENSION);
  });
});
