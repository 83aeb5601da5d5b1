import { getFunctionsUrl } from "../../dev/backend/ports";
import { TEST_PROFILE } from "../../dev/backend/profiles";
import { buildExportJob } from "../../dev/fixtures/buildExportJob";
import { SUSPENSION } from "../../dev/fixtures/buildUser";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { createTestSplitGroup } from "../../dev/fixtures/createTestSplitGroup";
import { getExportJobs } from "../../server/src/dataRights/exportJobs";
import { getUserReference } from "../../server/src/users/userDocuments";
import { pressSettingsRow } from "../support/accountActions";
import { fillField, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";

test("download my data", async ({ openDevice }) => {
  const { id: userId } = await createTestAccount();
  const job = buildExportJob({ userId, state: "queued" });
  const jobReference = getExportJobs(userId).doc(job.id);
  const page = await openDevice(userId);
  await pressSettingsRow(page, "Download my data");
  await getVisibleText(page, "Your data, in one file").waitFor();
  await captureScreen(page, "export-start");

  // A claimed job is ignored by the trigger, so it stays in each state.
  await jobReference.set({ ...job, functionsUrl: "", isClaimed: true });
  await getVisibleText(page, "Preparing your copy").waitFor();
  await captureScreen(page, "export-queued");

  await jobReference.update({ state: "failed" });
  await getVisibleText(page, "That didn’t work").waitFor();
  await captureScreen(page, "export-failed");

  await jobReference.update({ state: "ready" });
  await getVisibleText(page, "Your copy is ready").waitFor();
  await captureScreen(page, "export-ready");

  // The job has no archive.
  await pressButton(page, "Save");
  await getVisibleText(page, "We couldn’t download your copy.").waitFor();
  await captureScreen(page, "export-download-failed");

  await setAirplaneMode(page, true);
  await getVisibleText(page, "Connect to download your data.").waitFor();
  await captureScreen(page, "export-offline");
});

test("download my data while loading, and after a load error", async ({ openDevice }) => {
  const { id: userId } = await createTestAccount();
  const page = await openDevice(userId);
  await getVisibleText(page, "No deadlines this week").waitFor();
  const releaseQueries = await holdQueries(page);
  await pressSettingsRow(page, "Download my data");
  await captureScreen(page, "export-loading");

  // The rules deny every query to a status that they do not know, and the app stays signed in.
  await getUserReference(userId).update({ status: "unknown" });
  releaseQueries();
  await getVisibleText(page, "That didn’t load").waitFor();
  await getUserReference(userId).update({ status: "active" });
  await captureScreen(page, "export-load-error");
});

test("an expired export link", async ({ page }) => {
  await page.goto(
    `${getFunctionsUrl("127.0.0.1", TEST_PROFILE.ports)}/${buildExportJob().fileUrl}`,
  );
  await page.getByRole("heading", { name: "This link no longer works" }).waitFor();
  await captureScreen(page, "export-expired-link");
});

test("delete my data", async ({ openDevice }) => {
  const page = await openDevice("asha");
  await pressSettingsRow(page, "Delete my data");
  await getVisibleText(page, "This can’t be undone").waitFor();
  await captureScreen(page, "deletion-start");

  await setAirplaneMode(page, true);
  await getVisibleText(page, "Connect to delete your data.").waitFor();
  await captureScreen(page, "deletion-offline");
});

test("delete my data while suspended and owed money", async ({ openDevice }) => {
  const { user } = await createTestAccount(SUSPENSION);
  await (await createTestSplitGroup(user, { guestNames: ["Ravi"] })).addBill(user);
  const page = await openDevice(user.id);
  await pressSettingsRow(page, "Delete my data");
  await getVisibleText(page, "open balances").waitFor();
  await captureScreen(page, "deletion-warnings");

  await fillField(page, "Type DELETE to confirm", "DELET");
  await pressButton(page, "Delete my account and data");
  await getVisibleText(page, "Type the word DELETE").scrollIntoViewIfNeeded();
  await captureScreen(page, "deletion-mismatch");
});
