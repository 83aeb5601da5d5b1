import type { Page } from "@playwright/test";
import { readSignInCode } from "../../dev/fixtures/readSignInCode";
import { TEST_PASSWORD } from "../../dev/fixtures/testLogins";
import { auth } from "../../server/src/database/firebaseAdmin";
import { fillField, pickDateOrTime, pressButton } from "./actions";

export async function enterMailedCode(page: Page, email: string): Promise<void> {
  await page.getByRole("heading", { name: "Check your e-mail" }).waitFor();
  await fillField(page, "6-digit code", readSignInCode(email));
}

/** Starts on Welcome and ends on the code step. */
export async function submitNewAccount(page: Page, email: string): Promise<void> {
  await pressButton(page, "Create an account");
  await fillField(page, "E-mail", email);
  await fillField(page, "Password", TEST_PASSWORD);
  await pressButton(page, "Continue");
}

export async function submitBirthDate(page: Page, birthDate: string): Promise<void> {
  await pickDateOrTime(page, "Date of birth", birthDate);
  await pressButton(page, "Continue");
  await pressButton(page, "Yes, that’s right");
}

/** Starts on the sign-in screen. */
export async function submitPassword(page: Page, email: string, password = TEST_PASSWORD) {
  await fillField(page, "E-mail", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Sign in");
}

export async function pressSettingsRow(page: Page, title: string): Promise<void> {
  await pressButton(page, "Profile and settings");
  await pressButton(page, new RegExp(`^${title}`));
}

/** Restarts the app while Firebase Auth rejects its token. */
export async function expireSession(page: Page, userId: string): Promise<void> {
  await auth.updateUser(userId, { disabled: true });
  await page.reload();
  await page.getByText("Signed out").first().waitFor();
  await auth.updateUser(userId, { disabled: false });
}
