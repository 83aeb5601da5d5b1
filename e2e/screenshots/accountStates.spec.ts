import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { toLocalDate } from "@quadmate/common/dates/localDate";
import { subYears } from "date-fns";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { getTestEmail } from "../../dev/fixtures/testLogins";
import { discardSignUp } from "../../server/src/account/pendingSignUps";
import { auth } from "../../server/src/database/firebaseAdmin";
import { getUserReference } from "../../server/src/users/userDocuments";
import {
  enterMailedCode,
  pressSettingsRow,
  submitBirthDate,
  submitNewAccount,
  submitPassword,
} from "../support/accountActions";
import { fillField, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { createStudentWithMarks } from "../support/attendanceFixtures";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { holdQueries } from "../support/holdQueries";

/** Ends on the date of birth. Resolves to the user id. */
async function startSignUp(page: Page): Promise<string> {
  const email = getTestEmail(randomUUID());
  await submitNewAccount(page, email);
  await enterMailedCode(page, email);
  await getVisibleText(page, "When’s your birthday?").waitFor();
  return (await auth.getUserByEmail(email)).uid;
}

test("sign-ups that create no account", async ({ openDevice }) => {
  const page = await openDevice();
  await startSignUp(page);
  await submitBirthDate(page, toLocalDate(subYears(Date.now(), 17)));
  await getVisibleText(page, "Quadmate is for people 18 and over.").waitFor();
  await captureScreen(page, "account-welcome-underage");

  await discardSignUp(await startSignUp(page));
  await submitBirthDate(page, "2004-05-17");
  await page.getByRole("radio", { name: "India" }).first().click();
  await pressButton(page, "Continue");
  await fillField(page, "Name", "Priya Nair");
  await pressButton(page, "Start using Quadmate");
  await getVisibleText(page, "Your sign-up timed out.").waitFor();
  await captureScreen(page, "account-welcome-timed-out");

  const { email } = await createTestAccount();
  await submitNewAccount(page, email);
  await enterMailedCode(page, email);
  await getVisibleText(page, "You already had an account").waitFor();
  await captureScreen(page, "account-create-existing");
});

test("unsynced changes and a deleted account", async ({ openDevice }) => {
  const userId = await createStudentWithMarks(3, 1);
  const page = await openDevice(userId);
  await getVisibleText(page, "Algorithms").waitFor();
  await setAirplaneMode(page, true);
  await pressButton(page, "Went, Algorithms");
  await pressSettingsRow(page, "Sign out");
  await getVisibleText(page, "1 change hasn’t synced").waitFor();
  await captureScreen(page, "account-sign-out-unsynced");

  await page.reload();
  await setAirplaneMode(page, false);
  await getUserReference(userId).delete();
  await getVisibleText(page, "Your account has been deleted.").waitFor();
  await captureScreen(page, "account-welcome-deleted");
});

test("launch failures", async ({ openDevice }) => {
  const page = await openDevice();
  await holdQueries(page);
  await pressButton(page, "Sign in");
  await submitPassword(page, (await createTestAccount()).email);
  await getVisibleText(page, "The first sign-in on a phone").waitFor();
  await captureScreen(page, "account-launch-network");

  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    localStorage.getItem = (key) => {
      if (key.endsWith("activeUserId")) throw new Error(`key ${key} is unreadable`);
      return getItem(key);
    };
  });
  await page.reload();
  await getVisibleText(page, "We couldn’t open your data").waitFor();
  await captureScreen(page, "account-launch-storage");
});
