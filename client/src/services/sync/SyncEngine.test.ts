import { FakeRecordServer } from "../../../../dev/fakes/FakeRecordServer";
import { buildTerm } from "../../../../dev/fixtures/buildRecords";
import { loadRecordStore } from "../../../test/loadRecordStore";
import { SyncEngine } from "./SyncEngine";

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
