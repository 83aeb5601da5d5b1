import { buildMessage } from "../../../../dev/fixtures/buildChats";
import { findFirstUnreadId } from "./findFirstUnreadId";

const MESSAGES = ["mira", "user-1", "mira", "mira"].map((senderId, index) =>
  buildMessage({ id: `message-${index + 1}`, senderId, createdAt: index + 1 }),
);

it("finds the message after the last one read", () => {
  expect(findFirstUnreadId(MESSAGES, "user-1", { start: 3, end: 4 })).toBe("message-4");
});

it("skips the messages before the user's own message", () => {
  expect(findFirstUnreadId(MESSAGES, "user-1", { start: 0, end: 4 })).toBe("message-3");
});

it("ignores messages that arrive during the visit", () => {
  expect(findFirstUnreadId(MESSAGES, "user-1", { start: 3, end: 3 })).toBeUndefined();
});
