import type { Expense } from "@quadmate/common/budget/budgetRecords";
import { shiftMonth, toMonth } from "@quadmate/common/budget/months";
import { toLocalDate } from "@quadmate/common/dates/localDate";
import { toProfile } from "@quadmate/common/people/profile";
import { applyEntryChange } from "@quadmate/common/splits/applyEntryChange";
import { anonymizeParticipant, removeParticipant } from "@quadmate/common/splits/editParticipants";
import { act, fireEvent, screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { createStore } from "zustand/vanilla";
import {
  buildBill,
  buildBudget,
  buildExpense,
  buildSplitGroup,
} from "../../../../dev/fixtures/buildMoney";
import { buildUser } from "../../../../dev/fixtures/buildUser";
import { createTestServices } from "../../../test/createTestServices";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import type { DateTimeDialogProps } from "../../interfaces/CoreServices";
import type { RouteParams } from "../../routes/routeParams";

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const TODAY = toLocalDate(Date.now());
const MONEY_TAB = { name: "Tabs", params: { screen: "Money" } } as const;
const EXPENSE_EDIT_ROUTE = { name: "ExpenseForm", params: { expenseId: "expense-1" } } as const;
const GROUP = applyEntryChange(buildSplitGroup(), null, buildBill());
const FRIENDS = [
  buildUser({ id: "user-2", displayName: "Mira Kapoor" }),
  buildUser({ id: "user-3", displayName: "Jon Okafor" }),
];

/** The limit of 1,000.00 is carried over from last month. */
function renderBudget(route: RenderOptions["route"], expense: Partial<Expense> = {}) {
  const budget = buildBudget({ month: shiftMonth(toMonth(TODAY), -1), limit: 100_000 });
  const expenses = { save: [buildExpense({ date: TODAY, ...expense })] };
  return renderApp({ route, records: { budgets: { save: [budget] }, expenses } });
}

function renderGroupScreen(name: keyof RouteParams, params = {}, options: RenderOptions = {}) {
  return renderApp({
    ...options,
    route: { name, params: { groupId: GROUP.id, ...params } },
    cachedQueries: {
      splitGroups: [GROUP],
      [`splitEntries/${GROUP.id}`]: [buildBill(), buildBill({ id: "bill-2", payerId: "b" })],
      profiles: FRIENDS.map((user) => ({ profile: toProfile(user), fetchedAt: Date.now() })),
      ...options.cachedQueries,
    },
  });
}

function createBackend(response?: unknown) {
  return { ...createTestServices().backend, callApi: jest.fn().mockResolvedValue(response) };
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe("budget", () => {
  it.each([
    [79_999, /Budget left.*₹200\.01/],
    [80_000, /Running low.*₹200/],
    [100_001, /Over budget.*₹0\.01/],
  ])("shows spending of %d on Today as %s", async (amount, expectedName) => {
    await renderBudget({ name: "Tabs" }, { amount });

    expect(await screen.findByRole("button", { name: /budget|Running/i })).toHaveTextContent(
      expectedName,
    );
  });

  it("lists an expense in another currency apart from the budget", async () => {
    await renderBudget(MONEY_TAB, { currency: "EUR" });

    expect(await screen.findByText("In EUR, not counted above")).toBeOnTheScreen();
  });

  it("shows a skeleton while the limit has been downloaded but the expenses have not", async () => {
    const deviceState = createStore(() => ({ isOnline: true, isForeground: true }));
    const budgets = { save: [buildBudget({ month: toMonth(TODAY) })] };

    await renderApp({ route: MONEY_TAB, records: { budgets }, services: { deviceState } });

    expect(await screen.findAllByLabelText("Loading")).not.toHaveLength(0);
  });

  it("states why an amount is refused", async () => {
    await renderBudget({ name: "ExpenseForm" });

    await fillField("Amount", "12.345");
    await pressControl("button", "Save expense");

    expect(await screen.findByText("INR has only 2 decimals.")).toBeOnTheScreen();
  });

  it("hides the previous expense's Undo toast when the form opens again", async () => {
    await renderBudget({ name: "ExpenseForm" });
    await fillField("Amount", "12");
    await pressControl("button", "Save expense");
    const hideToast = jest.spyOn(Toast, "hide");

    await pressControl("button", "Add expense");

    expect(hideToast).toHaveBeenCalled();
  });

  it("compares an expense's currency with the budget of the month that is picked", async () => {
    const pastMonth = "2020-01";
    const budgets = {
      save: [
        buildBudget({ month: pastMonth, currency: "EUR" }),
        buildBudget({ month: toMonth(TODAY) }),
      ],
    };
    const DateTimeDialog = jest.fn<null, [DateTimeDialogProps]>(() => null);
    await renderApp({
      route: { name: "ExpenseForm" },
      records: { budgets },
      services: { DateTimeDialog },
    });

    await pressControl("button", /^Date/);
    act(() => DateTimeDialog.mock.lastCall?.[0].onConfirm(new Date(`${pastMonth}-15`)));

    expect(screen.getByText(/^Your budget is in EUR/)).toBeOnTheScreen();
  });

  it("deletes an expense", async () => {
    const { records } = await renderBudget(EXPENSE_EDIT_ROUTE);

    await pressControl("button", "Delete expense");

    expect(records.listRecords("expenses")).toEqual([]);
  });

  it("restores a deleted expense with Undo", async () => {
    const { records } = await renderBudget(EXPENSE_EDIT_ROUTE);
    await pressControl("button", "Delete expense");

    await pressControl("button", "Undo");

    expect(records.listRecords("expenses")).toEqual([buildExpense({ date: TODAY })]);
  });

  it("saves a month's limit", async () => {
    const month = toMonth(TODAY);
    const { records } = await renderBudget({ name: "BudgetLimitForm", params: { month } });

    await fillField("Monthly limit", "₹1,00,000");
    await pressControl("button", "Save limit");

    expect(records.getRecord("budgets", month)).toEqual(buildBudget({ month, limit: 10_000_000 }));
  });
});

describe("splits", () => {
  it("totals the user's balances for each currency", async () => {
    const splitGroups = [
      GROUP,
      { ...GROUP, id: "group-2" },
      { ...GROUP, id: "group-3", currency: "JPY" },
    ];
    await renderGroupScreen(
      "Tabs",
      { screen: "Money", params: { pane: "splits" } },
      { cachedQueries: { splitGroups } },
    );

    expect(await screen.findByText("₹133.32")).toBeOnTheScreen();
    expect(screen.getAllByText("¥6,666")).toHaveLength(2);
  });

  it("shows a new bill as pending while offline", async () => {
    await renderGroupScreen("SplitGroup");

    await pressControl("button", "Add bill");
    await fillField("Amount", "86,40");
    await fillField("Title", "Taxi");
    await pressControl("button", "Save bill");

    expect(await screen.findByRole("button", { name: /Taxi/ })).toHaveTextContent(
      /You paid ₹86\.40.*Pending/,
    );
  });

  it.each(["Amount", "Amount for You"])(
    "gives %j a Next key that keeps the keyboard open",
    async (label) => {
      await renderGroupScreen("BillForm");

      await pressControl("tab", "Amounts");

      expect(screen.getByLabelText(label).props).toMatchObject({
        returnKeyType: "next",
        submitBehavior: "submit",
      });
    },
  );

  it("states what a split by amounts leaves to assign", async () => {
    await renderGroupScreen("BillForm", { billId: "bill-1" });

    await pressControl("tab", "Amounts");
    await fillField("Amount for You", "99.99");
    await pressControl("button", "Save bill");

    expect(screen.getByText("₹0.01 left to assign")).toBeOnTheScreen();
  });

  it("marks a person in a bill who has left the group", async () => {
    const cachedQueries = { splitGroups: [removeParticipant(buildSplitGroup(), "c")] };

    await renderGroupScreen("SplitEntry", { entryId: "bill-1" }, { cachedQueries });

    expect(await screen.findByText("Left the group")).toBeOnTheScreen();
  });

  it("offers no edit of someone else's bill", async () => {
    await renderGroupScreen("SplitEntry", { entryId: "bill-2" });

    expect(await screen.findByText(/^Added by Mira Kapoor/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /(Edit|Delete) bill/ })).toBeNull();
  });

  it("states what remains after a partial payment", async () => {
    await renderGroupScreen("SettlementForm", { fromId: "b", toId: "a" });

    await fillField("Amount", "30");

    expect(screen.getByText("₹3.33 is still to pay after this.")).toBeOnTheScreen();
  });

  it("swaps a payment's parties when the recipient is picked as the payer", async () => {
    await renderGroupScreen("SettlementForm", { fromId: "b", toId: "a" });

    await pressControl("button", "From, Mira");
    await pressControl("radio", "You");

    expect(screen.getByRole("button", { name: "To, Mira" })).toBeOnTheScreen();
  });

  it("shares balances as text without the names of blocked and deleted users", async () => {
    const shareText = jest.fn();
    await renderGroupScreen(
      "SplitBalances",
      {},
      {
        user: { hiddenUserIds: ["user-2"] },
        cachedQueries: { splitGroups: [anonymizeParticipant(GROUP, "user-3")] },
        services: { shareText },
      },
    );

    await pressControl("button", "Share as text");

    expect(shareText.mock.lastCall[0].split("\n")).toEqual([
      "Balances in Flat 4B",
      "Asha Rao gets back ₹66.66",
      "Blocked user owes ₹33.33",
      "Deleted user owes ₹33.33",
      "",
      "Settle up in 2 payments",
      "Blocked user pays Asha Rao ₹33.33",
      "Deleted user pays Asha Rao ₹33.33",
    ]);
  });

  it("refuses leaving with a balance, and names the amount", async () => {
    await renderGroupScreen("SplitGroupSettings");

    fireEvent.press(await screen.findByRole("button", { name: "Leave group" }));

    expect(await screen.findByText(/^You are still owed ₹66\.66/)).toBeOnTheScreen();
  });

  it("creates a group in the chosen currency", async () => {
    const backend = createBackend();
    await renderApp({ route: { name: "SplitGroupForm" }, services: { backend } });

    await fillField("Group name", "Amman");
    await pressControl("button", /^Currency/);
    await fillField("Search all currencies", "jordan");
    fireEvent.press(screen.getByRole("radio", { name: /Jordanian Dinar/ }));
    await pressControl("button", "Create group");

    expect(backend.callApi).toHaveBeenCalledWith(
      "createSplitGroup",
      expect.objectContaining({ name: "Amman", currency: "JOD" }),
    );
  });

  it("refuses a guest with a member's name", async () => {
    await renderGroupScreen("AddSplitPeople");

    await pressControl("button", /Add by name/);
    await fillField("Their name", "jon okafor ");
    await pressControl("button", "Add to group");

    expect(await screen.findByText(/^Someone here has that name/)).toBeOnTheScreen();
  });

  it("shows the invite code", async () => {
    const backend = createBackend({ code: "K7QM4XWD", expiresAt: Date.now() });
    await renderGroupScreen("SplitInvite", {}, { services: { backend } });

    expect(await screen.findByText("K7QM-4XWD")).toBeOnTheScreen();
  });

  it("offers an invite's guests to claim", async () => {
    const guests = [{ id: "d", guestName: "Ravi" }];
    const backend = createBackend({ ...GROUP, participantCount: 4, isMember: false, guests });
    await renderApp({ route: { name: "JoinSplitGroup" }, services: { backend } });

    await fillField("Invite code", "k7qm 4xwd");
    await pressControl("button", "Find group");

    expect(await screen.findByRole("radio", { name: "I’m Ravi" })).toBeOnTheScreen();
  });
});
