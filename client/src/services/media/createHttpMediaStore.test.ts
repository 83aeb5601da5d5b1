import { randomUUID } from "node:crypto";
import { inMemoryPersistence } from "firebase/auth";
import { createBackend } from "../backend/createBackend";
import { createHttpMediaStore, type PutFile } from "./createHttpMediaStore";

const FILE = { uri: "file:///photo.jpg", mimeType: "image/jpeg", width: 4, height: 3 } as const;
const METADATA = { mediaId: "photo-1", audience: { kind: "profile" } } as const;

function createStore(putFile: PutFile, getIdToken = async () => "token") {
  const backend = createBackend({
    firebaseOptions: { apiKey: "demo-key", projectId: "demo-quadmate" },
    functionsUrl: "http://127.0.0.1",
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const auth = Object.create(backend.auth, { currentUser: { value: { getIdToken } } });
  return createHttpMediaStore({ ...backend, auth }, putFile);
}

it("resolves an upload to the relative URL and the dimensions", async () => {
  const store = createStore(async () => ({ status: 204, body: "" }));

  expect(await store.upload(FILE, METADATA)).toEqual({ url: "media/photo-1", w: 4, h: 3 });
});

it.each<[string, PutFile]>([
  ["a dropped connection", () => Promise.reject(new Error("connection lost"))],
  ["an outage", async () => ({ status: 503, body: "Service Unavailable" })],
  ["a Wi-Fi sign-in page", async () => ({ status: 200, body: "<html></html>" })],
])("reports %s as unreachable, so that the outbox retries", async (_name, putFile) => {
  const upload = createStore(putFile).upload(FILE, METADATA);

  await expect(upload).rejects.toMatchObject({ reason: "unreachable" });
});

it("gives each source the current token", async () => {
  const getIdToken = jest.fn().mockResolvedValueOnce("old").mockResolvedValueOnce("new");
  const store = createStore(jest.fn(), getIdToken);
  await store.getSource("media/photo-1");

  expect((await store.getSource("media/photo-1")).headers).toEqual({ Authorization: "Bearer new" });
});

it("gives a source its cache key when the token cannot be refreshed", async () => {
  const store = createStore(jest.fn(), () => Promise.reject(new Error("offline")));

  expect((await store.getSource("media/photo-1")).cacheKey).toBe("media/photo-1");
});
