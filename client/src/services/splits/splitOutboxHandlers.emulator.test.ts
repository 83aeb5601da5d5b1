import { disableNetwork, enableNetwork } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { createStore } from "zustand/vanilla";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { setUpSplitGroup } from "../../../../server/test/setUpSplitGroup";
import { waitUntil } from "../../../../server/test/waitUntil";
import type { AppServices } from "../../interfaces/AppServices";
import { openSession } from "../session/openSession";
import type { Session } from "../session/Session";
import {
  countsInBudgetHandler,
  enqueueGroupItem,
  entryChangeHandler,
  type EntryChange,
} from "./splitOutboxHandlers";

let session: Session;

afterEach(() => session.stop());

/** Opens Asha's session, whose outbox is paused until `sendItems` is called. */
async function setUpDevice() {
  const setup = await setUpSplitGroup();
  const services: Partial<AppServices> = {
    backend: setup.asha,
    keyValueStorage: new MemoryStorage(),
    deviceState: createStore(() => ({ isOnline: true, isForeground: false })),
    generateId: randomUUID,
  };
  // The outbox uses no other service.
  session = await openSession(services as AppServices, setup.asha.user);

  function enqueueChange(change: EntryChange): void {
    enqueueGroupItem(session, entryChangeHandler, setup.groupId, change);
  }

  function removePerson(userIdOrGuestName: string): Promise<void> {
    const participantId = setup.getParticipantId(userIdOrGuestName);
    return setup.mira.callApi("removeSplitParticipant", { groupId: setup.groupId, participantId });
  }

  return { ...setup, bill: setup.createBillInput(setup.asha.user), enqueueChange, removePerson };
}

async function sendItems(): Promise<void> {
  session.outbox.resume();
  await session.outbox.sendNow();
}

function listItems() {
  return session.outbox.state.getState().items;
}

describe("a bill that is sent before Firestore reconnects", () => {
  async function sendBillWithoutFirestore() {
    const { asha, bill, enqueueChange } = await setUpDevice();
    await disableNetwork(asha.firestore);
    enqueueChange({ action: "saveBill", entry: bill });
    await sendItems();
  }

  it("stays pending", async () => {
    await sendBillWithoutFirestore();

    expect(listItems()).toMatchObject([{ failure: null }]);
  });

  it("leaves the outbox after the reconnection", async () => {
    await sendBillWithoutFirestore();

    await enableNetwork(session.backend.firestore);

    await waitUntil(() => expect(listItems()).toEqual([]));
  });
});

it("keeps the budget switch pending until Firestore reconnects", async () => {
  const { asha, groupId } = await setUpDevice();
  await disableNetwork(asha.firestore);
  enqueueGroupItem(session, countsInBudgetHandler, groupId, true);

  await sendItems();

  expect(listItems()).toMatchObject([{ failure: null }]);
});

describe("a refused item", () => {
  it("is discarded by the queued deletion of its bill", async () => {
    const { bill, enqueueChange, removePerson } = await setUpDevice();
    enqueueChange({ action: "saveBill", entry: bill });
    enqueueChange({ action: "deleteEntry", entry: bill });
    await removePerson("Zoe");

    await sendItems();

    expect(listItems()).toEqual([]);
  });

  it("is kept by a change to another entry", async () => {
    const { bill, enqueueChange, removePerson } = await setUpDevice();
    enqueueChange({ action: "saveBill", entry: bill });
    enqueueChange({ action: "deleteEntry", entry: { id: "other" } });
    await removePerson("Zoe");

    await sendItems();

    expect(listItems()).toMatchObject([{ failure: { reason: "participantLeft" } }]);
  });

  it("is discarded by a later value of the budget switch", async () => {
    const { asha, groupId, removePerson } = await setUpDevice();
    enqueueGroupItem(session, countsInBudgetHandler, groupId, true);
    enqueueGroupItem(session, countsInBudgetHandler, groupId, false);
    await removePerson(asha.id);

    await sendItems();

    expect(listItems()).toMatchObject([{ payload: false }]);
  });
});
