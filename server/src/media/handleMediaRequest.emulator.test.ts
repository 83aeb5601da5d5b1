import { randomUUID } from "node:crypto";
import { DAY_MS } from "@quadmate/common/dates/durations";
import {
  MAX_DAILY_UPLOAD_BYTES,
  MAX_DAILY_UPLOAD_COUNT,
  MAX_MEDIA_BYTES,
} from "@quadmate/common/media/mediaLimits";
import { getMediaId } from "@quadmate/common/media/mediaUrl";
import {
  createJpegBytes,
  createMediaStore,
  downloadMedia,
  getDownloadStatus,
  uploadMedia,
} from "../../test/mediaClients";
import {
  createSignedInClient,
  createSignedOutClient,
  type TestClient,
} from "../../test/testClients";
import { blobStore, CHUNK_BYTES } from "./blobStore";
import { getBlobId, mediaCollection } from "./mediaFiles";
import { getQuotaReference } from "./uploadQuotas";

const PROFILE = { kind: "profile" } as const;

let owner: TestClient;
let stranger: TestClient;

beforeAll(async () => {
  [owner, stranger] = await Promise.all([createSignedInClient(), createSignedInClient()]);
});

describe("upload", () => {
  it("stores a file of the maximum size byte for byte", async () => {
    const bytes = createJpegBytes(MAX_MEDIA_BYTES);

    const download = await downloadMedia(owner, await uploadMedia(owner, PROFILE, { bytes }));

    expect(download.bytes.equals(bytes)).toBe(true);
  });

  it("refuses one byte more", async () => {
    const upload = uploadMedia(owner, PROFILE, { bytes: createJpegBytes(MAX_MEDIA_BYTES + 1) });

    await expect(upload).rejects.toMatchObject({
      reason: "mediaTooLarge",
      params: { maxMegabytes: 8 },
    });
  });

  it.each([
    ["HTML declared as a JPEG", "<html>Hello</html>"],
    ["an empty file", ""],
    ["audio as a profile photo", "\0\0\0\x1cftypM4A data"],
  ])("refuses %s", async (_name, content) => {
    const upload = uploadMedia(owner, PROFILE, { bytes: Buffer.from(content) });

    await expect(upload).rejects.toMatchObject({ reason: "mediaUnsupported" });
  });

  it("refuses an id that is not a UUID", async () => {
    const upload = uploadMedia(owner, PROFILE, { mediaId: `evidence-${randomUUID()}` });

    await expect(upload).rejects.toMatchObject({ reason: "invalidRequest" });
  });

  it("refuses a suspended user", async () => {
    const suspendedUntil = Date.now() + DAY_MS;
    const client = await createSignedInClient({ status: "suspended", suspendedUntil });

    await expect(uploadMedia(client, PROFILE)).rejects.toMatchObject({ reason: "suspended" });
  });

  it("completes an interrupted upload when it is repeated", async () => {
    const mediaUrl = await uploadMedia(owner, PROFILE);
    const mediaId = getMediaId(mediaUrl);
    await blobStore.remove(getBlobId(mediaId));
    await mediaCollection.doc(mediaId).update({ isStored: false });

    await uploadMedia(owner, PROFILE, { mediaId });

    expect(await getDownloadStatus(owner, mediaUrl)).toBe(200);
  });

  it("refuses other content under a used id", async () => {
    const mediaId = getMediaId(await uploadMedia(owner, PROFILE));

    const upload = uploadMedia(owner, PROFILE, { mediaId, bytes: createJpegBytes() });

    await expect(upload).rejects.toMatchObject({ reason: "forbidden" });
  });

  it("refuses the id of another user's file", async () => {
    const mediaId = getMediaId(await uploadMedia(owner, PROFILE));

    const upload = uploadMedia(stranger, PROFILE, { mediaId });

    await expect(upload).rejects.toMatchObject({ reason: "forbidden" });
  });
});

describe("daily quota", () => {
  async function createClientWithUsage(usage: object): Promise<TestClient> {
    const client = await createSignedInClient();
    const emptyUsage = { fileCount: 0, byteCount: 0, expiresAt: Date.now() + DAY_MS };
    await getQuotaReference(client.id).set({ ...emptyUsage, ...usage });
    return client;
  }

  it.each([{ fileCount: MAX_DAILY_UPLOAD_COUNT }, { byteCount: MAX_DAILY_UPLOAD_BYTES - 1 }])(
    "refuses an upload at usage %j",
    async (usage) => {
      const upload = uploadMedia(await createClientWithUsage(usage), PROFILE);

      await expect(upload).rejects.toMatchObject({ reason: "uploadQuotaExceeded" });
    },
  );

  it("starts again after its window", async () => {
    const client = await createClientWithUsage({ fileCount: MAX_DAILY_UPLOAD_COUNT, expiresAt: 1 });

    await uploadMedia(client, PROFILE);

    expect((await getQuotaReference(client.id).get()).get("fileCount")).toBe(1);
  });

  it("counts a repeated upload once", async () => {
    const client = await createClientWithUsage({});
    const mediaId = getMediaId(await uploadMedia(client, PROFILE));

    await uploadMedia(client, PROFILE, { mediaId });

    expect((await getQuotaReference(client.id).get()).get("fileCount")).toBe(1);
  });
});

describe("download", () => {
  const bytes = createJpegBytes(CHUNK_BYTES + 100);
  let mediaUrl: string;

  beforeAll(async () => {
    mediaUrl = await uploadMedia(owner, PROFILE, { bytes });
  });

  it("serves the type of the content, not the declared one", async () => {
    const gifUrl = await uploadMedia(owner, PROFILE, { bytes: Buffer.from("GIF89a") });

    const { headers } = await downloadMedia(owner, gifUrl);

    expect(headers.get("Content-Type")).toBe("image/gif");
  });

  it("keeps files out of HTTP caches", async () => {
    const { headers } = await downloadMedia(owner, mediaUrl);

    expect(headers.get("Cache-Control")).toBe("private, no-store");
  });

  it.each([
    ["bytes=0-1", 0, 1],
    [`bytes=${CHUNK_BYTES - 5}-${CHUNK_BYTES + 5}`, CHUNK_BYTES - 5, CHUNK_BYTES + 5],
    [`bytes=${CHUNK_BYTES}-`, CHUNK_BYTES, bytes.length - 1],
    ["bytes=-10", bytes.length - 10, bytes.length - 1],
  ])("serves the range %s", async (range, start, end) => {
    const download = await downloadMedia(owner, mediaUrl, range);

    expect(download.status).toBe(206);
    expect(download.headers.get("Content-Range")).toBe(`bytes ${start}-${end}/${bytes.length}`);
    expect(download.bytes).toEqual(bytes.subarray(start, end + 1));
  });

  it("refuses a range beyond the end", async () => {
    expect((await downloadMedia(owner, mediaUrl, `bytes=${bytes.length}-`)).status).toBe(416);
  });

  it("refuses a signed-out caller", async () => {
    expect(await getDownloadStatus(createSignedOutClient(), mediaUrl)).toBe(401);
  });

  it("refuses a banned caller", async () => {
    const client = await createSignedInClient({ status: "banned" });

    expect(await getDownloadStatus(client, mediaUrl)).toBe(403);
  });
});

describe("removal", () => {
  it('makes the file "not found"', async () => {
    const mediaUrl = await uploadMedia(owner, PROFILE);
    const mediaStore = createMediaStore(owner);

    await mediaStore.remove(mediaUrl);

    await expect(mediaStore.downloadBytes(mediaUrl)).rejects.toThrow("not found");
  });

  it("ignores a caller who is not the owner", async () => {
    const mediaUrl = await uploadMedia(owner, PROFILE);

    await createMediaStore(stranger).remove(mediaUrl);

    expect(await getDownloadStatus(owner, mediaUrl)).toBe(200);
  });

  it("is not undone by a repeated upload", async () => {
    const mediaUrl = await uploadMedia(owner, PROFILE);
    await createMediaStore(owner).remove(mediaUrl);

    await uploadMedia(owner, PROFILE, { mediaId: getMediaId(mediaUrl) });

    expect(await getDownloadStatus(owner, mediaUrl)).toBe(404);
  });
});
