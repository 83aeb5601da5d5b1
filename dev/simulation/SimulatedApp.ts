import type { Term } from "@quadmate/common/timetable/timetableRecords";
import { z } from "zod";
import type { RecordVersion, RemoteRecords } from "../../client/src/interfaces/RemoteRecords";
import { Outbox } from "../../client/src/services/outbox/Outbox";
import type { OutboxItem } from "../../client/src/services/outbox/outboxItem";
import { RecordStore } from "../../client/src/services/records/RecordStore";
import { AccountStorage } from "../../client/src/services/storage/AccountStorage";
import { SyncEngine } from "../../client/src/services/sync/SyncEngine";
import type { EventQueue } from "./EventQueue";
import { FaultyConnection } from "./FaultyConnection";
import type { FaultyStorage } from "./FaultyStorage";

const ITEM_KIND = { name: "item", schema: z.null() };

export interface Device {
  events: EventQueue;
  storage: FaultyStorage;
  server: RemoteRecords;
  receiveItem: (item: OutboxItem) => void;
  getNow: () => number;
}

/** An action is confirmed once the app has no write in flight and shows no storage error. */
interface UserAction {
  isConfirmed: boolean;
}

export interface Edit extends RecordVersion, UserAction {
  /** What the device showed when the edit was made. */
  replacedRecord: Term | undefined;
}

export interface SentItem extends UserAction {
  id: string;
  queueId: string;
}

/** The real record store, sync engine and outbox, from a launch until the process is killed. */
export class SimulatedApp {
  readonly edits: Edit[] = [];
  readonly sentItems: SentItem[] = [];
  readonly sync: SyncEngine;

  private constructor(
    private readonly device: Device,
    private readonly connection: FaultyConnection,
    readonly records: RecordStore,
    readonly outbox: Outbox,
  ) {
    this.sync = new SyncEngine(records, connection);
    this.setOnline(true);
  }

  static async launch(device: Device): Promise<SimulatedApp> {
    const storage = new AccountStorage(device.storage, "user-1");
    const connection = new FaultyConnection(device.server, device.events);
    const records = await RecordStore.load(storage, "1.0.0", device.getNow);
    const outbox = await Outbox.load(storage, {
      isValidItem: () => true,
      sendItem: (item) => connection.sendRequest(() => Promise.resolve(device.receiveItem(item))),
      releaseItem: () => Promise.resolve(),
    });
    return new SimulatedApp(device, connection, records, outbox);
  }

  /** Writes that have not completed are lost. */
  restart(): Promise<SimulatedApp> {
    this.sync.stop();
    this.outbox.stop();
    this.records.stop();
    this.connection.close();
    this.device.events.dropEvents(this.device.storage);
    return SimulatedApp.launch(this.device);
  }

  setOnline(isOnline: boolean): void {
    for (const service of [this.sync, this.outbox]) {
      if (isOnline) service.resume();
      else service.pause();
    }
  }

  /** A null `record` is a deletion. */
  editRecord(id: string, record: Term | null): void {
    const replacedRecord = this.records.getRecord("terms", id);
    if (record) this.records.saveRecord("terms", record);
    else this.records.removeRecord("terms", id);

    const entry = this.records.listUnsyncedEntries().find((candidate) => candidate.id === id);
    if (!entry) throw new Error(`the edit of id ${id} is not pending`);
    this.edits.push({ id, record, updatedAt: entry.updatedAt, replacedRecord, isConfirmed: false });
  }

  sendItem(id: string, queueId: string): void {
    this.outbox.enqueueItem(ITEM_KIND, { id, queueId, payload: null });
    this.sentItems.push({ id, queueId, isConfirmed: false });
  }

  confirmStoredActions(): void {
    const isStored =
      !this.device.events.hasEvents(this.device.storage) &&
      !this.records.state.getState().hasStorageError &&
      !this.outbox.state.getState().hasStorageError;
    if (!isStored) return;
    for (const action of [...this.edits, ...this.sentItems]) action.isConfirmed = true;
  }

  /** The deletions whose record is on screen again. */
  listUndoneDeletions(): Edit[] {
    return this.edits.filter(
      ({ id, record, replacedRecord }) =>
        record === null &&
        replacedRecord !== undefined &&
        replacedRecord.name === this.records.getRecord("terms", id)?.name,
    );
  }
}
