import { reminderLogSchema } from "@quadmate/common/notifications/reminderLog";
import { COLLECTION_NAMES } from "@quadmate/common/records/syncedCollections";
import { initializeApp } from "firebase/app";
import { getFirestore } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
// What phones with the first release hold. Entries can be added, but never changed.
import DEVICE_VALUES from "../../../../dev/fixtures/formatV1/device.json";
import { createFreeStatusesQuery, createOwnFreeStatusQuery } from "../campus/freeStatuses";
import { createFeedQuery } from "../campus/postQueries";
import { getStoryStore } from "../campus/storyStore";
import { createConversationListQuery } from "../chats/chatQueries";
import { getDraftStore } from "../chats/drafts";
import { getMessageFeed } from "../chats/getMessageFeed";
import { createReceiptQuery } from "../chats/readReceipts";
import { createExportJobsQuery } from "../dataRights/exports";
import { listRecentGifs } from "../media/recentGifs";
import { getPushTokenRegistration } from "../notifications/PushTokenRegistration";
import { OUTBOX_HANDLERS } from "../outbox/outboxHandlers";
import { createPairedDevicesQuery } from "../pairing/pairedDevices";
import { createBlocksQuery } from "../people/blocks";
import { getProfileCache } from "../people/ProfileCache";
import { watchCachedQuery } from "../queries/watchCachedQuery";
import { readActiveAccount } from "../session/activeAccount";
import { openSession } from "../session/openSession";
import {
  createSplitEntriesQuery,
  createSplitGroupsQuery,
  ENTRY_PAGE_SIZE,
} from "../splits/splitQueries";
import { listCrashRecords } from "../support/crashLog";

const ACCOUNT_PREFIX = "v1/accounts/user-1/";
const firestore = getFirestore(initializeApp({ projectId: "demo-never-connected" }));

const QUERY_FACTORIES = {
  conversations: (session) => createConversationListQuery(session, 30),
  "readReceipts/conversation-1": (session) => createReceiptQuery(session, "conversation-1"),
  "feed/college-1": () => createFeedQuery(firestore, { scope: "campus", collegeId: "college-1" }),
  "freeStatuses/college-1/30": () => createFreeStatusesQuery(firestore, "college-1", 30),
  ownFreeStatus: ({ state }) => createOwnFreeStatusQuery(firestore, state.getState().user),
  blocks: createBlocksQuery,
  splitGroups: createSplitGroupsQuery,
  "splitEntries/group-1": (session) => createSplitEntriesQuery(session, "group-1", ENTRY_PAGE_SIZE),
  exportJobs: createExportJobsQuery,
  pairedDevices: createPairedDevicesQuery,
};

/** The first call starts the restoration, and a later one returns the restored value. */
const STATE_SELECTORS = {
  "chatDrafts/conversation-1": (session) => getDraftStore(session).getState()["conversation-1"],
  seenStoryIds: (session) => getStoryStore(session).getState().seenIds,
  "cache/profiles": (session) => [...getProfileCache(session).state.getState().values()],
  "cache/messages/conversation-1": (session) =>
    getMessageFeed(session, "conversation-1").state.getState().messageWindow,
};

function getStoredValue(key: string) {
  return DEVICE_VALUES[ACCOUNT_PREFIX + key];
}

function listStoredValues(keyPrefix: string) {
  return Object.entries(DEVICE_VALUES)
    .filter(([key]) => key.startsWith(ACCOUNT_PREFIX + keyPrefix))
    .map(([, value]) => value);
}

let session;

jest.useFakeTimers();

beforeEach(async () => {
  const keyValueStorage = new MemoryStorage();
  for (const [key, value] of Object.entries(DEVICE_VALUES)) {
    await keyValueStorage.setItem(key, typeof value === "string" ? value : JSON.stringify(value));
  }
  const services = {
    keyValueStorage,
    backend: { firestore },
    deviceState: createStore(() => ({ isOnline: false, isForeground: true })),
    mediaFileSystem: { listFiles: async () => [{ name: "gif-1.gif", uri: "file:///gif-1.gif" }] },
    pushService: { register: async () => "device-token" },
  };
  session = await openSession(services, (await readActiveAccount(keyValueStorage)).user);
});

it("opens the account with no value taken for corrupt", () => {
  expect(session.state.getState()).toMatchObject({
    user: getStoredValue("account").user,
    hasCorruptionNotice: false,
  });
});

describe.each(COLLECTION_NAMES)("%s", (name) => {
  const storedRecords = listStoredValues(`records/${name}/`).flatMap(({ record }) => record ?? []);

  it("has its records", () => {
    expect(session.records.listRecords(name)).toEqual(storedRecords);
  });

  it("counts as pulled, so that no screen shows a skeleton", () => {
    expect(session.records.hasPulled(name)).toBe(true);
  });

  it("is pulled again, in case the first release skipped a record", () => {
    expect(session.records.getCursor(name)).toBeNull();
  });

  it("can be saved again with every field", () => {
    session.records.applyChanges({ [name]: { save: storedRecords } });

    expect(session.records.listRecords(name)).toEqual(storedRecords);
  });
});

it("keeps the unsynced edits", () => {
  expect(session.records.listUnsyncedEntries()).toMatchObject([
    { id: "task-3", status: "pending" },
    { id: "task-4", status: "failed" },
  ]);
});

it("keeps a tombstone", () => {
  expect(session.records.isDeleted("tasks", "task-2")).toBe(true);
});

it("keeps every outbox item, in order", () => {
  expect(session.outbox.state.getState().items).toEqual(listStoredValues("outbox/"));
});

it.each(OUTBOX_HANDLERS)("parses each $name payload whole", ({ name, schema }) => {
  const payloads = listStoredValues("outbox/")
    .filter(({ kindName }) => kindName === name)
    .map(({ payload }) => payload);

  expect(schema.array().min(1).parse(payloads)).toEqual(payloads);
});

it.each(Object.entries(QUERY_FACTORIES))("shows the cached query %s", async (key, createQuery) => {
  const onData = jest.fn();

  watchCachedQuery(session.storage, { ...createQuery(session), subscribe: jest.fn() }, onData);
  await jest.advanceTimersByTimeAsync(0);

  expect(onData).toHaveBeenCalledWith(getStoredValue(`cache/${key}`), true);
});

it.each(Object.entries(STATE_SELECTORS))("restores %s", async (key, selectState) => {
  selectState(session);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectState(session)).toEqual(getStoredValue(key));
});

it("restores the recent GIFs", async () => {
  expect(await listRecentGifs(session)).toMatchObject(getStoredValue("media/recentGifs"));
});

it("restores the reminder log", async () => {
  const reminderLog = await session.storage.readValue("reminderLog", reminderLogSchema);

  expect(reminderLog).toEqual(getStoredValue("reminderLog"));
});

it("restores the crash records", async () => {
  const crashRecords = await listCrashRecords(session.services.keyValueStorage);

  expect(crashRecords).toEqual(DEVICE_VALUES["v1/device/crashRecords"]);
});

it("does not register the stored push token again", async () => {
  jest.spyOn(session.storage, "writeValue").mockRejectedValue(new Error("unexpected write"));

  await expect(getPushTokenRegistration(session).registerToken("ios")).resolves.toBeUndefined();
});
