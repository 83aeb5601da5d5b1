import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { COMPANION_URL } from "../../dev/fixtures/pairingFixtures";
import { fillField, getVisibleText, pressButton, selectTab } from "../support/actions";
import { expect } from "../support/fixtures";
import {
  enterPairingCode,
  pairComputer,
  showPairingCode,
  showQrToWebcam,
  test,
} from "../support/pairing";

test("a paired computer adds and completes a task, until the phone revokes it", async ({
  openDevice,
  computer,
}) => {
  const phone = await openDevice((await createTestAccount()).id);
  const title = "Essay on <b> & “quotes”";
  await pairComputer(phone, computer);
  await pressButton(phone, "Back");
  await pressButton(phone, "Back");
  await selectTab(phone, "Academics");
  await selectTab(phone, "Tasks");

  await fillField(computer, "New task", title);
  await pressButton(computer, "Add task");
  await expect(phone.getByRole("checkbox", { name: title })).not.toBeChecked();

  await computer.getByRole("checkbox", { name: title }).click();
  await expect(computer.getByRole("checkbox", { name: title })).toBeChecked();
  await phone.getByRole("radio", { name: "Done" }).click();
  await expect(phone.getByRole("checkbox", { name: title })).toBeChecked();

  await showPairingCode(phone);
  await expect(getVisibleText(phone, "Active now")).toBeVisible();
  await pressButton(phone, /^Unpair Chrome/);
  await pressButton(phone, "Unpair");
  await expect(getVisibleText(phone, "None yet")).toBeVisible();

  await computer.evaluate(() => window.dispatchEvent(new Event("focus")));
  await expect(computer.getByText("This computer is no longer paired.")).toBeVisible();
});

test("a scanned code that the phone declines cannot be used again", async ({
  openDevice,
  computer,
}) => {
  const phone = await openDevice((await createTestAccount()).id);
  const code = await showPairingCode(phone);
  await expect(phone.getByTestId("page-address")).toHaveText(COMPANION_URL);

  await showQrToWebcam(computer, code);
  await computer.getByRole("link", { name: "Scan the QR code" }).click();
  await pressButton(phone.getByRole("dialog", { name: /^Pair Chrome on/ }), "Decline");
  await expect(computer.getByText("The request was declined")).toBeVisible();

  await enterPairingCode(computer, code);
  await expect(computer.getByRole("alert")).toContainText("That code is wrong, used");
});

test("a task that fails to save stays in the form", async ({ openDevice, computer }) => {
  await computer.goto(`${COMPANION_URL}/`);
  await pairComputer(await openDevice((await createTestAccount()).id), computer);
  await fillField(computer, "New task", "Lab report");

  await computer.context().setOffline(true);
  await pressButton(computer, "Add task");
  await expect(computer.getByRole("alert")).toContainText("That didn’t save");

  await computer.context().setOffline(false);
  await pressButton(computer, "Add task");
  await expect(computer.getByRole("checkbox", { name: "Lab report" })).toBeVisible();
});
