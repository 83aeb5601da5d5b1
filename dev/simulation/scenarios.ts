import { DAY_MS } from "@quadmate/common/dates/durations";
import fc from "fast-check";
import type { Fault } from "./EventQueue";

const DEVICE_COUNT = 3;

/** The server refuses this record at times, and the user discards the refused edits. */
export const REFUSABLE_RECORD_ID = "refusable";
/** Few records, so that edits conflict, but more than fit on a page of `FakeRecordServer`. */
export const RECORD_IDS = ["a", "b", "c", REFUSABLE_RECORD_ID];

const ACTION_WEIGHTS = {
  completeEvent: 80,
  editRecord: 8,
  deleteRecord: 2,
  sendItem: 3,
  restart: 2,
  advanceTime: 3,
  setOnline: 1,
  setRefusal: 1,
  discardFailedEntries: 5,
};

/** Each action uses only the fields that apply to it. */
export interface Step {
  action: string;
  deviceIndex: number;
  eventIndex: number;
  fault: Fault;
  recordId: string;
  queueName: string;
  isEnabled: boolean;
}

export interface Scenario {
  /** One for each device. */
  clockOffsets: number[];
  steps: Step[];
}

const stepArbitrary = fc.record<Step>({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  eventIndex: fc.nat(99),
  fault: fc.oneof(
    { arbitrary: fc.constant(null), weight: 9 },
    { arbitrary: fc.constantFrom("loss", "delay"), weight: 1 },
  ),
  recordId: fc.constantFrom(...RECORD_IDS),
  queueName: fc.constantFrom("messages", "bills"),
  isEnabled: fc.boolean(),
});

export const scenarioArbitrary = fc.noBias(
  fc.record<Scenario>({
    // Equal and near offsets make two devices use the same updatedAt.
    clockOffsets: fc.array(fc.constantFrom(0, 1, -DAY_MS, DAY_MS), {
      minLength: DEVICE_COUNT,
      maxLength: DEVICE_COUNT,
    }),
    steps: fc.array(stepArbitrary, { maxLength: 300, size: "max" }),
  }),
);
