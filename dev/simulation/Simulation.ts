import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { FakeRecordServer } from "../fakes/FakeRecordServer";
import { buildTerm } from "../fixtures/buildRecords";
import { EventQueue } from "./EventQueue";
import { FaultyStorage } from "./FaultyStorage";
import { REFUSABLE_RECORD_ID, type Scenario, type Step } from "./scenarios";
import { SimulatedApp, type Edit, type SentItem } from "./SimulatedApp";

const MAX_RECOVERY_EVENT_COUNT = 5000;

/** Several devices of one account and their server. Retries need Jest's fake timers. */
export class Simulation {
  readonly server = new FakeRecordServer();
  /** In order of first arrival. Like the real server, this one ignores a repeated id. */
  readonly receivedItemIds = new Set<string>();
  readonly undoneDeletions: Edit[] = [];
  /** The running app of each device. */
  readonly apps: SimulatedApp[] = [];
  private readonly killedApps: SimulatedApp[] = [];
  private readonly events = new EventQueue();
  private now = Date.UTC(2027, 0, 4);

  /** Applies the steps, then lets every operation succeed until nothing is left to do. */
  static async runScenario({ clockOffsets, steps }: Scenario): Promise<Simulation> {
    const simulation = new Simulation();
    for (const clockOffset of clockOffsets) await simulation.addDevice(clockOffset);
    for (const [index, step] of steps.entries()) {
      await simulation.applyStep(step, `step-${index}`);
      await simulation.observeApps();
    }
    await simulation.recoverFromFaults(steps.map(({ eventIndex }) => eventIndex));
    return simulation;
  }

  listEdits(): Edit[] {
    return [...this.killedApps, ...this.apps].flatMap((app) => app.edits);
  }

  listSentItems(): SentItem[] {
    return [...this.killedApps, ...this.apps].flatMap((app) => app.sentItems);
  }

  private async addDevice(clockOffset: number): Promise<void> {
    const app = await SimulatedApp.launch({
      events: this.events,
      storage: new FaultyStorage(this.events),
      server: this.server,
      receiveItem: ({ id }) => this.receivedItemIds.add(id),
      getNow: () => this.now + clockOffset,
    });
    this.apps.push(app);
  }

  private async applyStep(step: Step, uniqueName: string): Promise<void> {
    const { action, deviceIndex, recordId } = step;
    const app = this.apps[deviceIndex];
    if (!app) throw new RangeError(`deviceIndex ${deviceIndex} has no app`);

    switch (action) {
      case "completeEvent":
        return this.events.completeEvent(step.eventIndex, step.fault);
      case "editRecord":
        return app.editRecord(recordId, buildTerm({ id: recordId, name: uniqueName }));
      case "deleteRecord":
        return app.editRecord(recordId, null);
      case "sendItem":
        return app.sendItem(uniqueName, `${step.queueName}-${deviceIndex}`);
      case "setOnline":
        return app.setOnline(step.isEnabled);
      case "restart":
        this.killedApps.push(app);
        this.apps[deviceIndex] = await app.restart();
        return;
      case "advanceTime":
        this.now += 1;
        return jest.runOnlyPendingTimers();
      case "setRefusal":
        this.server.refusedIds.clear();
        if (step.isEnabled) this.server.refusedIds.add(REFUSABLE_RECORD_ID);
        return;
      case "discardFailedEntries":
        return void Promise.allSettled([app.sync.discardFailedEntries()]);
      default:
        throw new Error(`action ${action} is not implemented`);
    }
  }

  private async observeApps(): Promise<void> {
    await flushMicrotasks();
    for (const app of this.apps) {
      app.confirmStoredActions();
      this.undoneDeletions.push(...app.listUndoneDeletions());
    }
  }

  /** `eventIndexes` keeps the order of completion random. */
  private async recoverFromFaults(eventIndexes: number[]): Promise<void> {
    for (const app of this.apps) app.setOnline(true);
    await this.runUntilIdle(eventIndexes);
    for (const app of this.apps) void app.sync.discardFailedEntries();
    await this.runUntilIdle(eventIndexes);
  }

  private async runUntilIdle(eventIndexes: number[]): Promise<void> {
    for (let eventCount = 0; eventCount < MAX_RECOVERY_EVENT_COUNT; eventCount++) {
      await this.observeApps();
      if (jest.getTimerCount() > 0) jest.runOnlyPendingTimers();
      else if (this.events.isEmpty()) return;
      else this.events.completeEvent(eventIndexes[eventCount] ?? 0, null);
    }
    throw new Error(`the devices are still busy after ${MAX_RECOVERY_EVENT_COUNT} events`);
  }
}
