import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { buildMark, buildSubject, buildTerm } from "../../../../dev/fixtures/buildRecords";
import { loadRecordStore } from "../../../test/loadRecordStore";
import { READ_BATCH_SIZE } from "../storage/AccountStorage";

const term = buildTerm();
const TERM_KEY = `v1/accounts/user-1/records/terms/${term.id}`;
const buildPage = (updatedAt) => ({
  versions: [{ id: term.id, updatedAt, record: term }],
  cursor: "1",
  isFull: false,
  hasSkippedData: false,
});

it("restores an edit as pending after a restart", async () => {
  const storage = new MemoryStorage();
  const store = await loadRecordStore(storage);
  store.saveRecord("terms", term);
  await store.flushWrites();

  const restarted = await loadRecordStore(storage);

  expect(restarted.listUnsyncedEntries()).toMatchObject([{ record: term, status: "pending" }]);
});

it("exceeds the edited version's updatedAt when the clock is behind", async () => {
  const store = await loadRecordStore();
  store.mergePage("terms", buildPage(5000));

  store.removeRecord("terms", term.id);

  expect(store.listUnsyncedEntries()).toMatchObject([{ updatedAt: 5001 }]);
});

it("applies no change when one record is invalid", async () => {
  const store = await loadRecordStore();
  const changes = { terms: { save: [term] }, subjects: { save: [buildSubject({ targetPct: 0 })] } };

  expect(() => store.applyChanges(changes)).toThrow(/targetPct/);
  expect(store.listRecords("terms")).toEqual([]);
});

it("undoes a removal", async () => {
  const store = await loadRecordStore();
  store.saveRecord("terms", term);
  const undo = store.removeRecord("terms", term.id);

  undo();

  expect(store.listRecords("terms")).toEqual([term]);
});

it("keeps a newer edit pending when an older one is acknowledged", async () => {
  const store = await loadRecordStore();
  store.saveRecord("terms", term);
  const sentEntries = store.listUnsyncedEntries();
  store.saveRecord("terms", { ...term, name: "Edited" });

  store.setSyncStatus(sentEntries, "synced");

  expect(store.listUnsyncedEntries()).toMatchObject([{ record: { name: "Edited" } }]);
});

it("keeps an edit pending when a version with its updatedAt precedes the acknowledgement", async () => {
  const store = await loadRecordStore();
  store.saveRecord("terms", { ...term, name: "Edited" });
  const sentEntries = store.listUnsyncedEntries();
  store.mergePage("terms", buildPage(sentEntries[0].updatedAt));

  store.setSyncStatus(sentEntries, "synced");

  expect(store.listUnsyncedEntries()).toMatchObject([{ record: { name: "Edited" } }]);
});

it("does not recreate a deleted record by default", async () => {
  const store = await loadRecordStore();
  store.removeRecord("terms", term.id);

  store.saveDefaultRecord("terms", term);

  expect(store.listRecords("terms")).toEqual([]);
});

it("has no pending first pull after markAllPulled", async () => {
  const store = await loadRecordStore();

  store.markAllPulled();

  expect(store.hasPulled("terms")).toBe(true);
});

it("keeps the identity of a group that an edit does not touch", async () => {
  const store = await loadRecordStore();
  store.saveRecord("attendanceMarks", buildMark({ seriesId: "a", subjectId: "algebra" }));
  const group = store.listGroup("attendanceMarks", "algebra");

  store.saveRecord("attendanceMarks", buildMark({ seriesId: "b", subjectId: "biology" }));

  expect(store.listGroup("attendanceMarks", "algebra")).toBe(group);
});

it("moves an edited record between groups", async () => {
  const store = await loadRecordStore();
  const countSubjects = () =>
    ["a", "b"].map((termId) => store.listGroup("subjects", termId).length);
  store.saveRecord("subjects", buildSubject({ termId: "a" }));
  expect(countSubjects()).toEqual([1, 0]);

  store.saveRecord("subjects", buildSubject({ termId: "b" }));

  expect(countSubjects()).toEqual([0, 1]);
});

it("rejects instead of loading an empty store when storage cannot be read", async () => {
  const storage = new MemoryStorage(new Map([[TERM_KEY, "{}"]]));
  jest.spyOn(storage, "multiGet").mockRejectedValue(new Error("I/O error"));

  await expect(loadRecordStore(storage)).rejects.toThrow("I/O error");
});

it("resets the cursor when it discards a corrupt value", async () => {
  const storage = new MemoryStorage();
  const store = await loadRecordStore(storage);
  store.mergePage("terms", buildPage(1));
  await store.flushWrites();
  storage.values.set(TERM_KEY, "{truncated");

  const restarted = await loadRecordStore(storage);

  expect(restarted.getCursor("terms")).toBeNull();
});

it("loads its records in batches of READ_BATCH_SIZE", async () => {
  const storage = new MemoryStorage();
  const store = await loadRecordStore(storage);
  const terms = Array.from({ length: READ_BATCH_SIZE + 1 }, (_, index) =>
    buildTerm({ id: `term-${index}` }),
  );
  store.applyChanges({ terms: { save: terms } });
  await store.flushWrites();
  const multiGet = jest.spyOn(storage, "multiGet");

  const restarted = await loadRecordStore(storage);

  expect(restarted.listRecords("terms")).toEqual(terms);
  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([READ_BATCH_SIZE, 1]);
});

describe("a cursor that release 1.0.0 stored", () => {
  /** The second page shows that a later, complete page does not hide the skip. */
  async function pullTwoPages({ hasSkippedData }) {
    const storage = new MemoryStorage();
    const store = await loadRecordStore(storage, { appVersion: "1.0.0" });
    store.mergePage("terms", { ...buildPage(1), hasSkippedData });
    store.mergePage("terms", { ...buildPage(2), cursor: "2" });
    await store.flushWrites();
    return storage;
  }

  it("is kept after an upgrade if nothing was skipped", async () => {
    const storage = await pullTwoPages({ hasSkippedData: false });

    const upgraded = await loadRecordStore(storage, { appVersion: "1.1.0" });

    expect(upgraded.getCursor("terms")).toBe("2");
  });

  it("is kept by the release that skipped data", async () => {
    const storage = await pullTwoPages({ hasSkippedData: true });

    const restarted = await loadRecordStore(storage, { appVersion: "1.0.0" });

    expect(restarted.getCursor("terms")).toBe("2");
  });

  it("is reset after an upgrade if data was skipped", async () => {
    const storage = await pullTwoPages({ hasSkippedData: true });

    const upgraded = await loadRecordStore(storage, { appVersion: "1.1.0" });

    expect(upgraded.getCursor("terms")).toBeNull();
  });

  it("is reset only once", async () => {
    const storage = await pullTwoPages({ hasSkippedData: true });
    const upgraded = await loadRecordStore(storage, { appVersion: "1.1.0" });

    upgraded.mergePage("terms", buildPage(1));

    expect(upgraded.getCursor("terms")).toBe("1");
  });
});

describe("after a failed write", () => {
  async function loadStoreWithFailedWrite() {
    const storage = new MemoryStorage();
    const store = await loadRecordStore(storage);
    jest.spyOn(storage, "multiSet").mockRejectedValueOnce(new Error("storage is full"));
    store.mergePage("terms", buildPage(1));
    await store.flushWrites();
    return { storage, store };
  }

  it("reports hasStorageError", async () => {
    const { store } = await loadStoreWithFailedWrite();

    expect(store.state.getState().hasStorageError).toBe(true);
  });

  it("has not stored the cursor", async () => {
    const { storage } = await loadStoreWithFailedWrite();

    expect((await loadRecordStore(storage)).getCursor("terms")).toBeNull();
  });

  it("stores the record on the next attempt", async () => {
    const { storage, store } = await loadStoreWithFailedWrite();

    await store.flushWrites();

    expect((await loadRecordStore(storage)).listRecords("terms")).toEqual([term]);
  });
});
