import { buildExportJob } from "../../../dev/fixtures/buildExportJob";
import { EXPORT_TIMEOUT_MS, getExportStatus } from "./exportJob";

it("reports no export without a job", () => {
  expect(getExportStatus(null, 0)).toBe("none");
});

it("reports a ready job until it expires", () => {
  const job = buildExportJob({ state: "ready" });

  expect(getExportStatus(job, job.expiresAt - 1)).toBe("ready");
  expect(getExportStatus(job, job.expiresAt)).toBe("none");
});

it("reports a queued job as failed after the timeout", () => {
  const job = buildExportJob({ state: "queued" });

  expect(getExportStatus(job, job.createdAt + EXPORT_TIMEOUT_MS - 1)).toBe("queued");
  expect(getExportStatus(job, job.createdAt + EXPORT_TIMEOUT_MS)).toBe("failed");
});
