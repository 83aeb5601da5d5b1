import { ApiError } from "@quadmate/common/api/ApiError";
import { FakeRecordServer } from "../../../../dev/fakes/FakeRecordServer";
import { buildTerm } from "../../../../dev/fixtures/buildRecords";
import { loadRecordStore } from "../../../test/loadRecordStore";
import { SyncEngine } from "./SyncEngine";

jest.useFakeTimers();

async function pushWithOneRefusal() {
  const server = new FakeRecordServer();
  const store = await loadRecordStore();
  const engine = new SyncEngine(store, server);
  server.refusedIds.add("refused");
  store.applyChanges({
    terms: { save: [buildTerm({ id: "refused" }), buildTerm({ id: "valid" })] },
  });
  engine.resume();
  await engine.pushNow();
  return { server, store, engine };
}

/** Edits the record `valid` on another device, and lets open listeners receive it. */
async function pushRemoteEdit(server, name, updatedAt) {
  const version = { id: "valid", updatedAt, record: buildTerm({ id: "valid", name }) };
  await server.pushBatch([{ collectionName: "terms", version }]);
  await jest.advanceTimersByTimeAsync(0);
}

it("marks only the refused record of a batch as failed", async () => {
  const { store } = await pushWithOneRefusal();

  expect(store.listUnsyncedEntries()).toMatchObject([{ id: "refused", status: "failed" }]);
});

it("pushes a failed record on retry", async () => {
  const { server, engine } = await pushWithOneRefusal();
  server.refusedIds.clear();

  await engine.retryFailedEntries();

  expect(server.getVersion("terms", "refused").record).toEqual(buildTerm({ id: "refused" }));
});

it("replaces a default record with the server's edited one", async () => {
  const { server } = await pushWithOneRefusal();
  const store = await loadRecordStore();
  const engine = new SyncEngine(store, server);
  store.saveDefaultRecord("terms", buildTerm({ id: "valid", name: "Default" }));

  engine.resume();
  await engine.pushNow();

  expect(store.getRecord("terms", "valid").name).toBe("Spring term");
});

it("removes a discarded record that the server never accepted", async () => {
  const { store, engine } = await pushWithOneRefusal();

  await engine.discardFailedEntries();

  expect(store.listRecords("terms")).toEqual([buildTerm({ id: "valid" })]);
});

describe("discarding a refused edit", () => {
  async function refuseEdit() {
    const context = await pushWithOneRefusal();
    await context.engine.discardFailedEntries();
    context.server.refusedIds.add("valid");
    context.store.saveRecord("terms", buildTerm({ id: "valid", name: "Refused" }));
    await context.engine.pushNow();
    context.server.refusedIds.clear();
    return context;
  }

  it("restores the server's version", async () => {
    const { store, engine } = await refuseEdit();

    await engine.discardFailedEntries();

    expect(store.getRecord("terms", "valid").name).toBe("Spring term");
  });

  it("restores a version that is pulled while the response is in flight", async () => {
    const { server, store, engine } = await refuseEdit();
    jest.spyOn(server, "fetchVersion").mockImplementationOnce(async () => {
      const fetchedVersion = server.getVersion("terms", "valid");
      await pushRemoteEdit(server, "Pulled", fetchedVersion.updatedAt);
      return fetchedVersion;
    });

    await engine.discardFailedEntries();

    expect(store.getRecord("terms", "valid").name).toBe("Pulled");
  });
});

it("does not replace a pulled version with a late response that has the same updatedAt", async () => {
  const { server, store, engine } = await pushWithOneRefusal();
  engine.resume({ shouldPull: false });
  await pushRemoteEdit(server, "Overwritten", 5000);
  jest.spyOn(server, "fetchVersion").mockImplementationOnce(async () => {
    const fetchedVersion = server.getVersion("terms", "valid");
    engine.resume();
    await pushRemoteEdit(server, "Pulled", 5000);
    return fetchedVersion;
  });

  store.removeRecord("terms", "valid");
  await engine.pushNow();

  expect(store.getRecord("terms", "valid").name).toBe("Pulled");
});

it("keeps a record pending while the server refuses reads too", async () => {
  const { server, store, engine } = await pushWithOneRefusal();
  jest.spyOn(server, "fetchVersion").mockRejectedValue(new ApiError("forbidden", "no token"));

  await engine.retryFailedEntries();

  expect(store.listUnsyncedEntries()).toMatchObject([{ id: "refused", status: "pending" }]);
});

it("fails a record that Firestore cannot encode", async () => {
  const { server, store, engine } = await pushWithOneRefusal();
  jest.spyOn(server, "pushBatch").mockRejectedValue(new ApiError("invalid-argument", "bad field"));

  await engine.retryFailedEntries();

  expect(store.listUnsyncedEntries()).toMatchObject([{ id: "refused", status: "failed" }]);
});

describe("without shouldPull", () => {
  it("pulls nothing", async () => {
    const { server, store, engine } = await pushWithOneRefusal();
    engine.resume({ shouldPull: false });

    await pushRemoteEdit(server, "Remote", 5000);

    expect(store.getRecord("terms", "valid").name).toBe("Spring term");
  });

  it("still pushes", async () => {
    const { server, store, engine } = await pushWithOneRefusal();
    engine.resume({ shouldPull: false });

    store.removeRecord("terms", "valid");
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getVersion("terms", "valid").record).toBeNull();
  });
});
