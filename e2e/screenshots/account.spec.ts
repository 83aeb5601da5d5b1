import { randomInt } from "node:crypto";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { getIncorrectCode, readSignInCode } from "../../dev/fixtures/readSignInCode";
import { renderCodeMail } from "../../server/src/mail/templates/renderCodeMail";
import { getUserReference } from "../../server/src/users/userDocuments";
import {
  enterMailedCode,
  expireSession,
  pressSettingsRow,
  submitNewAccount,
  submitPassword,
} from "../support/accountActions";
import { fillField, getVisibleText, pickDateOrTime, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

const SEARCH_LABEL = "College, city or country";

test("welcome and sign-in", async ({ openDevice }) => {
  const page = await openDevice();
  await getVisibleText(page, "Create an account").waitFor();
  await captureScreen(page, "account-welcome");

  await pressButton(page, "Create an account");
  await captureScreen(page, "account-create");
  await fillField(page, "E-mail", "asha@college");
  await fillField(page, "Password", "short");
  await pressButton(page, "Continue");
  await captureScreen(page, "account-create-invalid");
  await pressButton(page, "Back");

  await pressButton(page, "Sign in");
  await submitPassword(page, "asha@quadmate.test", "misremembered");
  await getVisibleText(page, "don’t match").waitFor();
  await captureScreen(page, "account-sign-in-refused");
  await setAirplaneMode(page, true);
  await pressButton(page, "Sign in");
  await getVisibleText(page, "We can’t reach Quadmate.").waitFor();
  await captureScreen(page, "account-sign-in-offline");
  await pressButton(page, "Forgot password?");
  await captureScreen(page, "account-reset-password");
});

test("sign-up", async ({ openDevice }) => {
  const email = `priya${randomInt(100_000)}@iitb.ac.in`;
  const page = await openDevice();
  await submitNewAccount(page, email);
  await fillField(page, "6-digit code", "481");
  await captureScreen(page, "account-code");
  await fillField(page, "6-digit code", getIncorrectCode(readSignInCode(email)));
  await getVisibleText(page, "4 tries left").waitFor();
  await captureScreen(page, "account-code-incorrect");
  await enterMailedCode(page, email);

  await pickDateOrTime(page, "Date of birth", "2006-05-17");
  await captureScreen(page, "account-birth-date");
  await pressButton(page, "Back");
  await captureScreen(page, "account-leave-sign-up");
  await pressButton(page, "Keep going");
  await pressButton(page, "Continue");
  await captureScreen(page, "account-birth-date-confirm");
  await pressButton(page, "Yes, that’s right");

  await fillField(page, SEARCH_LABEL, "iit");
  await page.getByRole("radio", { name: "Technology Bombay" }).click();
  await captureScreen(page, "account-college");
  await pressButton(page, "Continue");

  await captureScreen(page, "account-name-empty");
  await fillField(page, "Name", "प्रिया Venkataraghavan-Subramaniam");
  await fillField(page, "Course", "Metallurgical Engineering and Materials Science");
  await captureScreen(page, "account-name-long");
});

test("college change", async ({ openDevice }) => {
  const { id } = await createTestAccount({ createdAt: 0 });
  const page = await openDevice(id);
  await pressSettingsRow(page, "Change college");
  await page.getByRole("radio", { name: "India" }).first().waitFor();
  await captureScreen(page, "account-change-college");
  await page.getByRole("radio", { name: "Pick a country" }).click();
  await captureScreen(page, "account-college-country");
  await page.getByRole("radio", { name: "India", exact: true }).click();
  await fillField(page, SEARCH_LABEL, "Hogwarts");
  await getVisibleText(page, "No college by that name").waitFor();
  await captureScreen(page, "account-college-no-match");

  await pressButton(page, "My college isn’t listed");
  await fillField(page, "College name", "Hindu College");
  await fillField(page, "City", "Delhi");
  await captureScreen(page, "account-college-add");
  await pressButton(page, "Add college");
  await captureScreen(page, "account-change-college-confirm");
  await pressButton(page, "Cancel");

  await setAirplaneMode(page, true);
  await fillField(page, SEARCH_LABEL, "दिल्ली");
  await captureScreen(page, "account-college-offline");
  await setAirplaneMode(page, false);

  await getUserReference(id).update({ collegeChangedAt: Date.now() - DAY_MS });
  await getVisibleText(page, "You can change again on").waitFor();
  await captureScreen(page, "account-change-college-locked");
});

test("session states", async ({ openDevice }) => {
  const { id, email } = await createTestAccount({ id: `priya${randomInt(100_000)}` });
  const page = await openDevice(id);
  await pressSettingsRow(page, "Sign out");
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "account-sign-out");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Change password/);
  await captureScreen(page, "account-change-password");

  await expireSession(page, id);
  await pressButton(page, "Sign in");
  await captureScreen(page, "account-sign-in-expired");
  await submitPassword(page, email);
  await page.getByRole("tab", { name: "Today" }).waitFor();

  await getUserReference(id).update({ status: "banned" });
  await getVisibleText(page, "has been banned").waitFor();
  await captureScreen(page, "account-welcome-banned");
});

test("code e-mail", async ({ page }) => {
  await page.setContent(renderCodeMail("481907", "signUp").html);
  await captureScreen(page, "account-mail");
});
