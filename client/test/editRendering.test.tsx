import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { toInstant } from "@quadmate/common/dates/localDate";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildConversation, buildMessage } from "../../dev/fixtures/buildChats";
import { buildBudget, buildExpense } from "../../dev/fixtures/buildMoney";
import { buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { Text } from "../src/components/text/Text";
import { createWindow } from "../src/services/chats/messageWindow";
import type { Session } from "../src/services/session/Session";
import { pressControl } from "./pressControl";
import { renderApp } from "./renderApp";

// Text is not memoized, so it renders whenever the row that contains it does.
jest.mock("../src/components/text/Text", () => {
  const textModule = jest.requireActual("../src/components/text/Text");
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

const MONDAY = "2027-02-08";

jest.useFakeTimers({ now: toInstant(MONDAY, "12:00") });

/** Returns the texts that `edit` renders. The app is offline, and no storage write completes. */
async function listRenderedTexts({ services }: Session, edit: () => unknown) {
  jest.spyOn(services.keyValueStorage, "multiSet").mockReturnValue(new Promise(() => undefined));
  jest.mocked(Text).mockClear();
  await edit();
  return jest.mocked(Text).mock.calls.flatMap(([{ children }]) => [children].flat(2));
}

describe("marking a class", () => {
  async function markAlgorithms() {
    const session = await renderApp({
      records: {
        terms: { save: [buildTerm()] },
        subjects: { save: [buildSubject(), buildSubject({ id: "optics", name: "Optics" })] },
        classSlots: { save: [buildSlot(), buildSlot({ id: "slot-2", subjectId: "optics" })] },
      },
    });
    return listRenderedTexts(session, () => pressControl("button", "Went, Algorithms"));
  }

  it("shows the new percentage without waiting for I/O", async () => {
    expect(await markAlgorithms()).toContain("100%");
  });

  it("does not render another subject's card", async () => {
    const texts = await markAlgorithms();

    expect(texts).toContain("Algorithms");
    expect(texts).not.toContain("Optics");
  });
});

describe("adding an expense", () => {
  async function addLunch() {
    const session = await renderApp({
      route: { name: "Tabs", params: { screen: "Money" } },
      records: {
        budgets: { save: [buildBudget()] },
        expenses: { save: [buildExpense({ date: MONDAY, note: "Breakfast" })] },
      },
    });
    await pressControl("button", "By date");
    const lunch = buildExpense({ id: "lunch", date: MONDAY, amount: 20_000, note: "Lunch" });
    return listRenderedTexts(session, () =>
      act(() => void session.records.saveRecord("expenses", lunch)),
    );
  }

  it("shows the expense without waiting for I/O", async () => {
    expect(await addLunch()).toContain("Lunch");
  });

  it("does not render another expense's row", async () => {
    expect(await addLunch()).not.toContain("Breakfast");
    expect(screen.getByText("Breakfast")).toBeOnTheScreen();
  });
});

describe("sending a message", () => {
  async function sendReply() {
    const messages = ["Where are you?", "We are starting"].map((body, index) =>
      buildMessage({ id: `message-${index}`, body, createdAt: Date.now() - MINUTE_MS + index }),
    );
    const conversation = buildConversation({ lastMessage: messages.at(-1) });
    const session = await renderApp({
      route: { name: "Conversation", params: { conversationId: conversation.id } },
      cachedQueries: {
        conversations: [conversation],
        [`messages/${conversation.id}`]: createWindow(messages),
      },
    });
    await screen.findAllByTestId("message-bubble");
    fireEvent.changeText(screen.getByLabelText("Message"), "On my way");
    return listRenderedTexts(session, () => pressControl("button", "Send"));
  }

  it("shows the message without waiting for I/O", async () => {
    expect(await sendReply()).toContain("On my way");
  });

  it("does not render an earlier message's row", async () => {
    expect(await sendReply()).not.toContain("Where are you?");
    expect(screen.getByText(/Where are you\?/)).toBeOnTheScreen();
  });
});
