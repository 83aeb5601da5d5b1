import { uploadMedia } from "../../test/mediaClients";
import { createSignedInClient } from "../../test/testClients";
import { blobStore } from "../media/blobStore";
import { listOwnerMedia, type MediaFile } from "../media/mediaFiles";
import { readMediaEntries } from "./archiveMedia";

let olderFile: MediaFile;
let newerFile: MediaFile;

beforeEach(async () => {
  const client = await createSignedInClient();
  await uploadMedia(client, { kind: "profile" });
  await uploadMedia(client, { kind: "profile" });
  const files = await listOwnerMedia(client.id, Date.now());
  [olderFile, newerFile] = files.toSorted((left, right) => left.createdAt - right.createdAt);
});

async function listEntryNames(maxByteCount: number): Promise<string[]> {
  const fileNames = [];
  for await (const { fileName } of readMediaEntries([olderFile, newerFile], maxByteCount)) {
    fileNames.push(fileName);
  }
  return fileNames;
}

it("omits the oldest files beyond maxByteCount", async () => {
  expect(await listEntryNames(newerFile.byteCount)).toEqual([`media/${newerFile.id}.jpg`]);
});

it("skips a file that was removed after it was listed", async () => {
  await blobStore.remove(newerFile.blobId);

  expect(await listEntryNames(Infinity)).toEqual([`media/${olderFile.id}.jpg`]);
});
