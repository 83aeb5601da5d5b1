import { groupBy } from "@quadmate/common/collections/groupBy";
import fc from "fast-check";
import { RECORD_IDS, REFUSABLE_RECORD_ID, scenarioArbitrary } from "./scenarios";
import { Simulation } from "./Simulation";

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

jest.useFakeTimers();
jest.setTimeout(60_000 + RUN_COUNT * 100);

function expectConvergence({ apps, server }: Simulation) {
  const serverRecords = RECORD_IDS.map((id) => server.getVersion("terms", id)?.record ?? undefined);
  for (const { records, outbox } of apps) {
    expect(RECORD_IDS.map((id) => records.getRecord("terms", id))).toEqual(serverRecords);
    expect([...records.listUnsyncedEntries(), ...outbox.state.getState().items]).toEqual([]);
  }
}

/** An edit also beats the version that it replaced, whatever its device's clock says. */
function expectLatestEditsToWin(simulation: Simulation) {
  const lostEdits = simulation
    .listEdits()
    .filter(({ id, isConfirmed }) => isConfirmed && id !== REFUSABLE_RECORD_ID)
    .filter(({ id, updatedAt, replacedRecord }) => {
      const finalVersion = simulation.server.getVersion("terms", id);
      if (!finalVersion || finalVersion.updatedAt < updatedAt) return true;
      return replacedRecord !== undefined && finalVersion.record?.name === replacedRecord.name;
    });
  expect(lostEdits).toEqual([]);
}

function expectNoUndoneDeletion({ undoneDeletions }: Simulation) {
  expect(undoneDeletions.filter(({ id }) => id !== REFUSABLE_RECORD_ID)).toEqual([]);
}

function expectOrderedDelivery(simulation: Simulation) {
  const confirmedItems = simulation.listSentItems().filter(({ isConfirmed }) => isConfirmed);
  for (const items of groupBy(confirmedItems, ({ queueId }) => queueId).values()) {
    const sentIds = items.map(({ id }) => id);
    expect([...simulation.receivedItemIds].filter((id) => sentIds.includes(id))).toEqual(sentIds);
  }
}

/** The server ignores a repeated id, so a duplicate is an item under an id that nobody queued. */
function expectNoDuplicates(simulation: Simulation) {
  const sentIds = simulation.listSentItems().map(({ id }) => id);
  expect([...simulation.receivedItemIds].filter((id) => !sentIds.includes(id))).toEqual([]);
}

it(`loses nothing on three devices in ${RUN_COUNT} scenarios with faults`, async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    jest.clearAllTimers();

    const simulation = await Simulation.runScenario(scenario);

    expectConvergence(simulation);
    expectLatestEditsToWin(simulation);
    expectNoUndoneDeletion(simulation);
    expectOrderedDelivery(simulation);
    expectNoDuplicates(simulation);
  });

  // Removing a step changes which event each later step completes, so shrinking gains little.
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
