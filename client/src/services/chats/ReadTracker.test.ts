import { ReadTracker, RECEIPT_INTERVAL_MS } from "./ReadTracker";

jest.useFakeTimers();

function setUpTracker() {
  const writers = { sendReceipt: jest.fn(), saveReadState: jest.fn() };
  return { tracker: new ReadTracker(100, writers), ...writers };
}

it("sends the first receipt at once", () => {
  const { tracker, sendReceipt } = setUpTracker();

  tracker.markRead(101);

  expect(sendReceipt.mock.calls).toEqual([[101]]);
});

it("combines the receipts of one interval", () => {
  const { tracker, sendReceipt } = setUpTracker();

  for (const createdAt of [101, 102, 103]) tracker.markRead(createdAt);
  jest.advanceTimersByTime(RECEIPT_INTERVAL_MS);

  expect(sendReceipt.mock.calls).toEqual([[101], [103]]);
});

it("sends the pending receipt when the visit ends", () => {
  const { tracker, sendReceipt } = setUpTracker();

  for (const createdAt of [101, 102]) tracker.markRead(createdAt);
  tracker.endVisit();

  expect(sendReceipt).toHaveBeenLastCalledWith(102);
});

it("sends no receipt for messages that were read before", () => {
  const { tracker, sendReceipt } = setUpTracker();

  tracker.markRead(100);
  tracker.endVisit();

  expect(sendReceipt).not.toHaveBeenCalled();
});

it("saves the read state once per visit", () => {
  const { tracker, saveReadState } = setUpTracker();

  for (const createdAt of [101, 102, 103]) tracker.markRead(createdAt);
  tracker.endVisit();

  expect(saveReadState.mock.calls).toEqual([[103]]);
});
