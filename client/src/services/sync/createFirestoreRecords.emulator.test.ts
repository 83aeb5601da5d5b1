import { setLogLevel } from "firebase/firestore";
import { buildMark, buildTerm } from "../../../../dev/fixtures/buildRecords";
import { writeSyncedRecords } from "../../../../server/src/records/writeSyncedRecords";
import { createSignedInClient, signInClient } from "../../../../server/test/testClients";
import { waitUntil } from "../../../../server/test/waitUntil";
import { loadRecordStore } from "../../../test/loadRecordStore";
import { createFirestoreRecords } from "./createFirestoreRecords";
import { SyncEngine } from "./SyncEngine";

const engines = [];
const buildMarks = (length) =>
  Array.from({ length }, (_, index) => buildMark({ seriesId: `series-${index}` }));

beforeAll(() => setLogLevel("silent"));

afterEach(() => {
  for (const engine of engines.splice(0)) engine.stop();
});

/**
 * Pulls only `pulledName`. With several listeners on one gRPC stream, which only Node uses, the
 * emulator sometimes corrupts the stream.
 */
async function createDevice(client, pulledName = "attendanceMarks", now = 1000) {
  const store = await loadRecordStore(undefined, { now });
  const remote = createFirestoreRecords(client.firestore, client.id);
  const engine = new SyncEngine(store, {
    ...remote,
    watchPage: (name, cursor, observer) =>
      name === pulledName ? remote.watchPage(name, cursor, observer) : () => undefined,
  });
  engines.push(engine);
  return { store, engine };
}

it("pulls more than a page of records that share one syncedAt", async () => {
  const client = await createSignedInClient();
  await writeSyncedRecords(client.id, "attendanceMarks", buildMarks(620), 1);
  const { store, engine } = await createDevice(client);

  engine.resume();

  await waitUntil(() => expect(store.listRecords("attendanceMarks")).toHaveLength(620));
});

it("follows later edits after it has fetched several pages", async () => {
  const client = await createSignedInClient();
  await writeSyncedRecords(client.id, "attendanceMarks", buildMarks(1100), 1);
  const { store, engine } = await createDevice(client);
  engine.resume();
  await waitUntil(() => expect(store.listRecords("attendanceMarks")).toHaveLength(1100));

  await writeSyncedRecords(client.id, "attendanceMarks", [buildMark({ seriesId: "later" })], 2);

  await waitUntil(() => expect(store.listRecords("attendanceMarks")).toHaveLength(1101));
});

it("delivers more than a batch of edits to a device that is already open", async () => {
  const client = await createSignedInClient();
  const writer = await createDevice(client);
  const reader = await createDevice(await signInClient(client));
  writer.engine.resume();
  reader.engine.resume();

  writer.store.applyChanges({ attendanceMarks: { save: buildMarks(130) } });

  await waitUntil(() => expect(reader.store.listRecords("attendanceMarks")).toHaveLength(130));
});

it("does not let a stale device's older edit undo a deletion", async () => {
  const client = await createSignedInClient();
  const stale = await createDevice(client, "terms", 1000);
  const current = await createDevice(await signInClient(client), "terms", 2000);
  stale.store.saveRecord("terms", buildTerm());
  current.store.removeRecord("terms", "term-1");
  current.engine.resume();
  await current.engine.pushNow();

  stale.engine.resume();
  await stale.engine.pushNow();

  expect(stale.store.isDeleted("terms", "term-1")).toBe(true);
});

it.each([
  ["a valid record", {}, false],
  ["a value that the schema rejects", { value: "excused" }, true],
  ["a field that the schema lacks", { note: "Late" }, true],
])("reports whether it skipped data for %s", async (_description, fields, expected) => {
  const { id, firestore } = await createSignedInClient();
  await writeSyncedRecords(id, "attendanceMarks", [{ ...buildMark(), ...fields }], 1);
  const onPage = jest.fn();

  const unsubscribe = createFirestoreRecords(firestore, id).watchPage("attendanceMarks", null, {
    onPage,
  });
  await waitUntil(() => expect(onPage).toHaveBeenCalled()).finally(unsubscribe);

  expect(onPage.mock.lastCall).toMatchObject([{ hasSkippedData: expected }]);
});
