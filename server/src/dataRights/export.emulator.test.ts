import { randomBytes } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { EXPORT_TIMEOUT_MS } from "@quadmate/common/dataRights/exportJob";
import {
  createArchiveDownload,
  RANGE_BYTES,
} from "../../../client/src/services/dataRights/createArchiveDownload";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { SUSPENSION } from "../../../dev/fixtures/buildUser";
import {
  exportData,
  fetchArchive,
  fetchBytes,
  fetchStatus,
  getMediaLink,
} from "../../test/dataRightsClients";
import { createJpegBytes, uploadMedia } from "../../test/mediaClients";
import {
  createSignedInClient,
  createSignedOutClient,
  type TestClient,
} from "../../test/testClients";
import { blobStore } from "../media/blobStore";
import { writeSyncedRecords } from "../records/writeSyncedRecords";
import { enforceRateLimit } from "../security/rateLimits";
import { getUserReference } from "../users/userDocuments";
import {
  createExportJob,
  findExportJob,
  getArchiveBlobId,
  getExportJobs,
  purgeExpiredExports,
  removeExports,
} from "./exportJobs";
import { EXPORT_RATE_LIMIT } from "./requestExport";
import { runExportJob } from "./runExportJob";

let client: TestClient;

beforeEach(async () => {
  client = await createSignedInClient();
});

afterEach(() => jest.restoreAllMocks());

function requestExport(): Promise<void> {
  return client.callApi("requestExport", { functionsUrl: client.functionsUrl });
}

/** Resolves to the job's id. The job is claimed, so the trigger leaves it queued. */
async function createRunningJob(createdAt: number): Promise<string> {
  const job = createExportJob(client.id, client.functionsUrl, createdAt);
  await getExportJobs(client.id)
    .doc(job.id)
    .create({ ...job, isClaimed: true });
  return job.id;
}

/** Resolves to the id of a queued job whose trigger has already run. */
async function createUnclaimedJob(): Promise<string> {
  const { job } = await exportData(client);
  await getExportJobs(client.id).doc(job.id).update({ state: "queued", isClaimed: false });
  return job.id;
}

describe("the archive", () => {
  it("holds a task with readable times and its text unchanged", async () => {
    const task = buildTask({
      title: 'निबंध "1"\n📚',
      dueAt: Date.UTC(2027, 1, 10, 9),
      remindAt: null,
    });
    await writeSyncedRecords(client.id, "tasks", [task], Date.UTC(2027, 0, 5));

    const archive = await fetchArchive((await exportData(client)).url);

    expect(archive.readRecords("tasks.json")).toEqual([
      { ...task, dueAt: "2027-02-10T09:00:00.000Z", updatedAt: "2027-01-05T00:00:00.000Z" },
    ]);
  });

  it("leaves out deleted records", async () => {
    await getUserReference(client.id).collection("tasks").add({ deleted: true, updatedAt: 1 });

    const archive = await fetchArchive((await exportData(client)).url);

    expect(archive.readRecords("tasks.json")).toEqual([]);
  });

  it("holds the bytes of an upload", async () => {
    const bytes = createJpegBytes();
    const mediaUrl = await uploadMedia(client, { kind: "profile" }, { bytes });

    const archive = await fetchArchive((await exportData(client)).url);

    expect(Buffer.from(archive.readBytes(`${mediaUrl}.jpg`))).toEqual(bytes);
  });

  it("links to the bytes of an upload", async () => {
    const bytes = createJpegBytes();
    await uploadMedia(client, { kind: "profile" }, { bytes });

    const archive = await fetchArchive((await exportData(client)).url);

    expect(await fetchBytes(getMediaLink(archive))).toEqual(bytes);
  });
});

describe("createArchiveDownload", () => {
  it("restores an archive that is larger than one range", async () => {
    const { job, url } = await exportData(client);
    const storedBytes = randomBytes(RANGE_BYTES + 1);
    await blobStore.write(getArchiveBlobId(job.id), storedBytes);
    await getExportJobs(client.id).doc(job.id).update({ byteCount: storedBytes.length });
    const download = createArchiveDownload(
      { url, byteCount: storedBytes.length },
      Date.now(),
      jest.fn(),
    );
    const chunks: Uint8Array[] = [];

    await download.readChunks((chunk) => chunks.push(chunk));

    expect(storedBytes.equals(Buffer.concat(chunks))).toBe(true);
  });

  it("rejects the error page of a removed export", async () => {
    const { job, url } = await exportData(client);
    await removeExports(getExportJobs(client.id));
    const download = createArchiveDownload(
      { url, byteCount: job.byteCount },
      Date.now(),
      jest.fn(),
    );

    await expect(download.readChunks(jest.fn())).rejects.toMatchObject({
      reason: "archiveDownloadFailed",
    });
  });
});

describe("a link", () => {
  it("is valid for 7 days", async () => {
    const { job } = await exportData(client);

    expect(Math.abs(job.expiresAt - (Date.now() + 7 * DAY_MS))).toBeLessThan(MINUTE_MS);
  });

  it("is not found with another signature", async () => {
    const { url } = await exportData(client);

    const alteredUrl = url.replace(/[0-9a-f]{64}/, randomBytes(32).toString("hex"));

    expect(await fetchStatus(alteredUrl)).toBe(404);
  });

  it("to a photo does not open the archive", async () => {
    const mediaUrl = await uploadMedia(client, { kind: "profile" });
    const mediaLink = getMediaLink(await fetchArchive((await exportData(client)).url));

    expect(await fetchStatus(mediaLink.replace(mediaUrl, "archive"))).toBe(404);
  });

  it("is not found after expiry, before the purge has run", async () => {
    const { job, url } = await exportData(client);

    await getExportJobs(client.id).doc(job.id).update({ expiresAt: Date.now() });

    expect(await fetchStatus(url)).toBe(404);
  });

  it("ends with the next export", async () => {
    const { url } = await exportData(client);

    await exportData(client);

    expect(await fetchStatus(url)).toBe(404);
  });

  it("ends as soon as the account is deleted", async () => {
    const { url } = await exportData(client);

    await getUserReference(client.id).update({ status: "deleted" });

    expect(await fetchStatus(url)).toBe(404);
  });
});

describe("requestExport", () => {
  it("serves a suspended user", async () => {
    client = await createSignedInClient(SUSPENSION);

    expect(await fetchStatus((await exportData(client)).url)).toBe(200);
  });

  it("refuses a signed-out caller", async () => {
    const { callApi, functionsUrl } = createSignedOutClient();

    await expect(callApi("requestExport", { functionsUrl })).rejects.toMatchObject({
      reason: "unauthenticated",
    });
  });

  it("queues no second job while one is running", async () => {
    await createRunningJob(Date.now());

    await requestExport();

    expect((await getExportJobs(client.id).get()).size).toBe(1);
  });

  it("replaces a job that has timed out", async () => {
    await createRunningJob(Date.now() - EXPORT_TIMEOUT_MS);

    expect(await fetchStatus((await exportData(client)).url)).toBe(200);
  });

  it("is rate-limited", async () => {
    for (let index = 0; index < EXPORT_RATE_LIMIT.maxCount; index++) {
      await enforceRateLimit(EXPORT_RATE_LIMIT, client.id, Date.now());
    }

    await expect(requestExport()).rejects.toMatchObject({ reason: "rateLimited" });
  });
});

describe("runExportJob", () => {
  it("ignores a second delivery of its trigger", async () => {
    const { job } = await exportData(client);

    await runExportJob(client.id, job.id, Date.now() + DAY_MS);

    expect(await findExportJob(job.id)).toEqual(job);
  });

  it("marks the job as failed if the archive cannot be stored", async () => {
    const jobId = await createUnclaimedJob();
    jest.spyOn(blobStore, "write").mockRejectedValue(new Error("unavailable"));

    await expect(runExportJob(client.id, jobId, Date.now())).rejects.toThrow("unavailable");

    expect(await findExportJob(jobId)).toMatchObject({ state: "failed" });
  });

  it("keeps an earlier export if the archive cannot be stored", async () => {
    const jobId = await createUnclaimedJob();
    const earlierJobId = await createRunningJob(Date.now() - DAY_MS);
    jest.spyOn(blobStore, "write").mockRejectedValue(new Error("unavailable"));

    await expect(runExportJob(client.id, jobId, Date.now())).rejects.toThrow("unavailable");

    expect(await findExportJob(earlierJobId)).not.toBeNull();
  });

  it("keeps no archive if the job is removed during the build", async () => {
    const jobId = await createUnclaimedJob();
    jest.spyOn(blobStore, "write").mockImplementationOnce(async (blobId, bytes) => {
      await removeExports(getExportJobs(client.id));
      await blobStore.write(blobId, bytes);
    });

    await runExportJob(client.id, jobId, Date.now());

    await expect(blobStore.read(getArchiveBlobId(jobId))).rejects.toThrow("not found");
  });
});

describe("purgeExpiredExports", () => {
  it("keeps an archive until it expires", async () => {
    const { job, url } = await exportData(client);

    await purgeExpiredExports(job.expiresAt - 1);

    expect(await fetchStatus(url)).toBe(200);
  });

  it("deletes an expired job with its archive", async () => {
    const { job } = await exportData(client);

    await purgeExpiredExports(job.expiresAt);

    expect(await findExportJob(job.id)).toBeNull();
    await expect(blobStore.read(getArchiveBlobId(job.id))).rejects.toThrow("not found");
  });
});
