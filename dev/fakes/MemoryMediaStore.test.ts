import { MemoryMediaStore } from "./MemoryMediaStore";

const FILE = { uri: "bytes", mimeType: "image/jpeg", width: 4, height: 3 } as const;
const METADATA = { mediaId: "photo-1", audience: { kind: "profile" } } as const;

it("serves an uploaded file", async () => {
  const store = new MemoryMediaStore();

  const { url } = await store.upload(FILE, METADATA);

  expect(await store.getSource(url)).toEqual({ uri: `data:image/jpeg;base64,${btoa("bytes")}` });
});

it('answers "not found" for a removed file', async () => {
  const store = new MemoryMediaStore();
  const { url } = await store.upload(FILE, METADATA);

  await store.remove(url);

  await expect(store.getSource(url)).rejects.toThrow("not found");
});
