import { toProfile } from "@quadmate/common/people/profile";
import { applyEntryChange } from "@quadmate/common/splits/applyEntryChange";
import { anonymizeParticipant, removeParticipant } from "@quadmate/common/splits/editParticipants";
import { fireEvent, screen } from "@testing-library/react-native";
import { buildBill, buildSplitGroup } from "../../../../dev/fixtures/buildMoney";
import { buildUser } from "../../../../dev/fixtures/buildUser";
import { createTestServices } from "../../../test/createTestServices";
import { fillField } from "../../../test/fillField";
import { pressControl } from "../../../test/pressControl";
import { renderApp, type RenderOptions } from "../../../test/renderApp";
import type { RouteParams } from "../../routes/routeParams";

const GROUP = applyEntryChange(buildSplitGroup(), null, buildBill());
const FRIENDS = [
  buildUser({ id: "user-2", displayName: "Mira Kapoor" }),
  buildUser({ id: "user-3", displayName: "Jon Okafor" }),
];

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
