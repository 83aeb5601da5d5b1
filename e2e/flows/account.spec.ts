import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { getWeekday, toLocalDate } from "@quadmate/common/dates/localDate";
import { subYears } from "date-fns";
import { buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { TEST_COLLEGE } from "../../dev/fixtures/buildUser";
import { createTestAccount } from "../../dev/fixtures/createTestAccount";
import { getIncorrectCode, readSignInCode } from "../../dev/fixtures/readSignInCode";
import { getTestEmail } from "../../dev/fixtures/testLogins";
import { findAuthUserByEmail } from "../../server/src/account/authUsers";
import { auth } from "../../server/src/database/firebaseAdmin";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { findUser, getUserReference } from "../../server/src/users/userDocuments";
import {
  enterMailedCode,
  expireSession,
  pressSettingsRow,
  submitBirthDate,
  submitNewAccount,
  submitPassword,
} from "../support/accountActions";
import { fillField, getVisibleText, pressButton } from "../support/actions";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";

const FIRESTORE_WRITE_URL = /Firestore\/Write\//;

async function createAccountWithClassToday() {
  const account = await createTestAccount();
  const now = Date.now();
  const today = toLocalDate(now);
  const slot = buildSlot({ weekday: getWeekday(today), termStart: today, termEnd: today });
  await writeSyncedRecords(
    account.id,
    "terms",
    [buildTerm({ startDate: today, endDate: today })],
    now,
  );
  await writeSyncedRecords(account.id, "subjects", [buildSubject()], now);
  await writeSyncedRecords(account.id, "classSlots", [slot], now);
  return account;
}

function getTodayTab(page: Page) {
  return page.getByRole("tab", { name: "Today" });
}

test("acceptance check 1: a 17-year-old is blocked and leaves no record", async ({
  openDevice,
}) => {
  const email = getTestEmail(randomUUID());
  const page = await openDevice();
  await submitNewAccount(page, email);
  await enterMailedCode(page, email);
  await getVisibleText(page, "When’s your birthday?").waitFor();
  const { uid } = await auth.getUserByEmail(email);

  await submitBirthDate(page, toLocalDate(subYears(Date.now(), 17)));

  await expect(getVisibleText(page, "Quadmate is for people 18 and over.")).toBeVisible();
  expect(await findUser(uid)).toBeNull();
  expect(await findAuthUserByEmail(email)).toBeNull();
});

test("a student signs up and reaches Today", async ({ openDevice }) => {
  const email = getTestEmail(randomUUID());
  const page = await openDevice();

  await submitNewAccount(page, email);
  await enterMailedCode(page, email);
  await submitBirthDate(page, "2004-02-29");
  await fillField(page, "College, city or country", "bombay iit");
  await page.getByRole("radio", { name: TEST_COLLEGE.collegeName }).click();
  await pressButton(page, "Continue");
  await fillField(page, "Name", " Priya Nair ");
  await fillField(page, "Course", "Physics");
  await pressButton(page, "Start using Quadmate");

  await expect(getVisibleText(page, "Add your timetable")).toBeVisible();
  expect(await findUser((await auth.getUserByEmail(email)).uid)).toMatchObject({
    ...TEST_COLLEGE,
    displayName: "Priya Nair",
    course: "Physics",
    birthDate: "2004-02-29",
  });
});

test("a classmate finds and moves to a college that a student added", async ({ openDevice }) => {
  const [student, classmate] = [await createTestAccount(), await createTestAccount()];
  const studentPage = await openDevice(student.id);
  await pressSettingsRow(studentPage, "Change college");
  await fillField(studentPage, "College, city or country", "Miranda House");
  await pressButton(studentPage, "My college isn’t listed");
  await fillField(studentPage, "City", "Delhi");
  await pressButton(studentPage, "Add college");
  await pressButton(studentPage, "Move");
  await getVisibleText(studentPage, "You’re now at Miranda House").waitFor();

  const page = await openDevice(classmate.id);
  await pressSettingsRow(page, "Change college");
  await fillField(page, "College, city or country", "miranda hou");
  await page.getByRole("radio", { name: "Miranda House" }).click();
  await pressButton(page, "Change college");
  await pressButton(page, "Move");

  await expect(getVisibleText(page, "You’re now at Miranda House")).toBeVisible();
  expect((await findUser(classmate.id))?.collegeId).toBe((await findUser(student.id))?.collegeId);
});

test("a student signs in by code after mistyping it once", async ({ openDevice }) => {
  const { email } = await createTestAccount();
  const page = await openDevice();
  await pressButton(page, "Sign in");
  await fillField(page, "E-mail", `${email.toUpperCase()} `);
  await pressButton(page, "E-mail me a code instead");
  await getVisibleText(page, "Check your e-mail").waitFor();

  await page.keyboard.type(getIncorrectCode(readSignInCode(email)));
  await expect(getVisibleText(page, "That code isn’t right. 4 tries left.")).toBeVisible();
  await page.keyboard.type(readSignInCode(email));

  await expect(getTodayTab(page)).toBeVisible();
});

test("creating an account with a registered address signs in and says so", async ({
  openDevice,
}) => {
  const { email } = await createTestAccount();
  const page = await openDevice();

  await submitNewAccount(page, email);
  await enterMailedCode(page, email);

  await expect(getVisibleText(page, "You already had an account")).toBeVisible();
});

test("a student replaces a forgotten password", async ({ openDevice }) => {
  const { email } = await createTestAccount();
  const page = await openDevice();
  await pressButton(page, "Sign in");
  await submitPassword(page, email, "misremembered");
  await expect(getVisibleText(page, "That e-mail and password don’t match.")).toBeVisible();

  await pressButton(page, "Forgot password?");
  await fillField(page, "New password", "a new password");
  await pressButton(page, "Send code");
  await enterMailedCode(page, email);
  await pressSettingsRow(page, "Sign out");
  await pressButton(page.getByRole("dialog"), "Sign out");
  await pressButton(page, "Sign in");
  await submitPassword(page, email, "a new password");

  await expect(getTodayTab(page)).toBeVisible();
});

test("a student changes their password and stays signed in", async ({ openDevice }) => {
  const { id, email } = await createTestAccount();
  const page = await openDevice(id);

  await pressSettingsRow(page, "Change password");
  await fillField(page, "New password", "a new password");
  await pressButton(page, "Send code");
  await enterMailedCode(page, email);

  await expect(getVisibleText(page, "Password saved")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
});

test("sign-out warns of an unsynced mark, and the next account sees nothing", async ({
  openDevice,
}) => {
  const page = await openDevice((await createAccountWithClassToday()).id);
  await getVisibleText(page, "Algorithms").waitFor();
  await setAirplaneMode(page, true);
  await pressButton(page, "Went, Algorithms");

  await pressSettingsRow(page, "Sign out");
  await expect(getVisibleText(page, "1 change hasn’t synced")).toBeVisible();
  await pressButton(page, "Sign out anyway");
  await pressButton(page, "Sign in");
  await setAirplaneMode(page, false);
  await submitPassword(page, (await createTestAccount()).email);

  await expect(getVisibleText(page, "Add your timetable")).toBeVisible();
  await expect(page.getByText("Algorithms")).toHaveCount(0);
});

test("an expired session guards its unsynced mark until its account signs in", async ({
  openDevice,
}) => {
  const account = await createAccountWithClassToday();
  const page = await openDevice(account.id);
  await page.route(FIRESTORE_WRITE_URL, (route) => route.abort());
  await pressButton(page, "Went, Algorithms");
  await expireSession(page, account.id);
  await page.unroute(FIRESTORE_WRITE_URL);

  await pressButton(page, "Sign in");
  await submitPassword(page, (await createTestAccount()).email);
  await expect(getVisibleText(page, "1 change hasn’t synced")).toBeVisible();
  await pressButton(page, "Cancel");
  await submitPassword(page, account.email);

  await expect(getTodayTab(page)).toBeVisible();
  const marks = getUserReference(account.id).collection("attendanceMarks");
  await expect.poll(async () => (await marks.get()).size).toBe(1);
});
