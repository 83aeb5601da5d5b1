import type { Message } from "@quadmate/common/chats/message";
import { DAY_MS, MINUTE_MS } from "@quadmate/common/dates/durations";
import { buildMessage, buildOutgoingItem } from "../../../../dev/fixtures/buildChats";
import { buildMessageRows, type RowContext } from "./buildMessageRows";

const NOON = new Date(2027, 1, 10, 12).getTime();

function buildRows(contents: Partial<Message>[], overrides: Partial<RowContext> = {}) {
  const messages = contents.map((content, index) =>
    buildMessage({ id: `message-${index}`, createdAt: NOON, ...content }),
  );
  return buildMessageRows(messages, {
    userId: "user-1",
    outboxItems: [],
    othersLastReadAt: 0,
    firstUnreadId: undefined,
    hasOlder: false,
    ...overrides,
  });
}

it("starts a day at its first message", () => {
  const rows = buildRows([{}, { createdAt: NOON + MINUTE_MS }, { createdAt: NOON + DAY_MS }]);

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

it("starts a cluster when the sender changes", () => {
  const rows = buildRows([{}, {}, { senderId: "jon" }]);

  expect(rows.map((row) => row.startsCluster)).toEqual([true, false, true]);
});

it("marks own messages as read up to the newest receipt", () => {
  const rows = buildRows(
    [{}, { senderId: "user-1" }, { senderId: "user-1", createdAt: NOON + 1 }],
    { othersLastReadAt: NOON },
  );

  expect(rows.map((row) => row.status)).toEqual([null, "read", "sent"]);
});

it("appends failed and queued messages", () => {
  const failure = { reason: "forbidden", params: {} };
  const outboxItems = [buildOutgoingItem({ id: "refused", failure }), buildOutgoingItem()];

  expect(buildRows([{}], { outboxItems }).map((row) => row.status)).toEqual([
    null,
    "failed",
    "queued",
  ]);
});

it("shows a message once while its acknowledgement is outstanding", () => {
  const rows = buildRows([{ senderId: "user-1" }], {
    outboxItems: [buildOutgoingItem({ id: "message-0" })],
  });

  expect(rows.map((row) => row.status)).toEqual(["sent"]);
});

it("omits the oldest message while an older page remains", () => {
  expect(buildRows([{}, {}], { hasOlder: true })).toMatchObject([{ message: { id: "message-1" } }]);
});
