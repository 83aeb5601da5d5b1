import { screen } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { buildOutgoingItem } from "../../../../dev/fixtures/buildChats";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import { AccountStorage } from "../../services/storage/AccountStorage";
import { StatusBanner } from "./StatusBanner";

const failure = { reason: "forbidden", params: {} };
const FAILED_MESSAGE = buildOutgoingItem({ id: "message-1", failure });
const FAILED_BILL_DELETION = {
  ...FAILED_MESSAGE,
  id: "deletion-1",
  kindName: "splitEntryChange",
  payload: { action: "deleteEntry", entry: { id: "bill-1" } },
};

async function reviewFailedItems(items) {
  const keyValueStorage = new MemoryStorage();
  const storage = new AccountStorage(keyValueStorage, "user-1");
  await storage.writeValues(items.map((item) => [`outbox/${item.id}`, item]));
  const deviceState = createStore(() => ({ isOnline: true, isForeground: true }));
  const { outbox } = await renderApp({
    element: <StatusBanner />,
    services: { keyValueStorage, deviceState },
  });
  await pressControl("button", "Review");
  return outbox;
}

it("retries a failed outbox item", async () => {
  const outbox = await reviewFailedItems([FAILED_MESSAGE]);
  expect(screen.getByText("You don’t have access to that.")).toBeOnTheScreen();

  await pressControl("button", "Try again");

  expect(outbox.state.getState().items).toMatchObject([{ failure: null }]);
});

it("discards only the chosen kind of failed item", async () => {
  const outbox = await reviewFailedItems([FAILED_MESSAGE, FAILED_BILL_DELETION]);

  await pressControl("button", /^1 bill or payment/);
  await pressControl("button", "Discard");

  expect(outbox.state.getState().items).toEqual([FAILED_MESSAGE]);
});

it("reports a corrupt outbox item until the notice is dismissed", async () => {
  const keyValueStorage = new MemoryStorage(new Map([["v1/accounts/user-1/outbox/item-1", "{"]]));
  await renderApp({ element: <StatusBanner />, services: { keyValueStorage } });
  expect(screen.getByText("Some saved data was damaged")).toBeOnTheScreen();

  await pressControl("button", "OK");

  expect(screen.queryByText("Some saved data was damaged")).toBeNull();
});
