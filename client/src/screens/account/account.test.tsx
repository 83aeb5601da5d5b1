import { ApiError } from "@quadmate/common/api/ApiError";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Button } from "react-native";
import { TEST_COLLEGE } from "../../../../dev/fixtures/buildUser";
import { createTestServices } from "../../../test/createTestServices";
import { fillField } from "../../../test/fillField";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import type { DateTimeDialogProps } from "../../interfaces/CoreServices";
import { AccountProvider } from "../../providers/AccountProvider";
import { AppProviders } from "../../providers/AppProviders";
import { RootNavigator } from "../../routes/RootNavigator";
import { AccountController, type AccountState } from "../../services/session/AccountController";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const EMAIL = "asha@iitb.ac.in";

function DateTimeDialog({ onConfirm }: DateTimeDialogProps) {
  return <Button title="Pick 17 May 2004" onPress={() => onConfirm(new Date(2004, 4, 17))} />;
}

/** Returns the mock of `callApi`. */
function renderAccount(state: AccountState = { status: "signedOut", notice: null }) {
  const services = createTestServices({ DateTimeDialog });
  const accountController = new AccountController(services);
  accountController.state.setState(state, true);
  render(
    <AppProviders services={services}>
      <AccountProvider value={accountController}>
        <RootNavigator />
      </AccountProvider>
    </AppProviders>,
  );
  return jest.spyOn(services.backend, "callApi").mockResolvedValue(undefined);
}

async function submitNewAccount(email = EMAIL) {
  await pressControl("button", "Create an account");
  await fillField("E-mail", email);
  await fillField("Password", "a long password");
  await pressControl("button", "Continue");
}

it("explains a ban on Welcome", async () => {
  renderAccount({ status: "signedOut", notice: "banned" });

  expect(await screen.findByText("This account has been banned.")).toBeOnTheScreen();
});

it("opens a policy in the in-app browser", async () => {
  renderAccount();

  await act(async () => fireEvent.press(screen.getByRole("link", { name: "Privacy" })));

  expect(openBrowserAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/handlePolicyRequest\/privacy$/),
    expect.anything(),
  );
});

it("rejects an incomplete address before any request", async () => {
  const callApi = renderAccount();

  await submitNewAccount("asha@iitb");

  expect(screen.getByText("Enter an e-mail address, like you@college.edu.")).toBeOnTheScreen();
  expect(callApi).not.toHaveBeenCalled();
});

it("says that the e-mail could not be sent", async () => {
  renderAccount().mockRejectedValue(new ApiError("mailFailed", "SMTP is down"));

  await submitNewAccount();

  expect(screen.getByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
});

it("submits a pasted code with the chosen password", async () => {
  const callApi = renderAccount();
  await submitNewAccount();
  callApi.mockRejectedValue(new ApiError("codeExpired", "the code has expired"));

  await fillField("6-digit code", "481 907 is your Quadmate code");

  expect(callApi).toHaveBeenLastCalledWith("verifySignInCode", {
    email: EMAIL,
    code: "481907",
    newPassword: "a long password",
  });
});

it("keeps the form's values on going back from the code", async () => {
  renderAccount();
  await submitNewAccount();

  await pressControl("button", "Back");

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
});

it("carries the typed address to the password reset", async () => {
  renderAccount();
  await pressControl("button", "Sign in");
  await fillField("E-mail", EMAIL);

  await pressControl("button", "Forgot password?");

  expect(screen.getByText("Reset your password")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
});

it("completes sign-up with the answers of all three steps", async () => {
  const callApi = renderAccount({ status: "onboarding", email: EMAIL });

  await pressControl("button", /^Date of birth/);
  await pressControl("button", /Pick 17 May 2004/i);
  await pressControl("button", "Continue");
  await pressControl("button", "Yes, that’s right");
  fireEvent.press(await screen.findByRole("radio", { name: /Matches your e-mail/ }));
  await pressControl("button", "Continue");
  await fillField("Name", "Asha Rao");
  await pressControl("button", "Start using Quadmate");

  await waitFor(() =>
    expect(callApi).toHaveBeenLastCalledWith("completeSignUp", {
      birthDate: "2004-05-17",
      utcOffsetMinutes: expect.any(Number),
      college: { id: TEST_COLLEGE.collegeId },
      displayName: "Asha Rao",
      course: null,
    }),
  );
});

it("offers sign-out when a first sign-in cannot reach the server", async () => {
  renderAccount({ status: "failed", cause: "network" });

  await pressControl("button", "Sign out");

  expect(await screen.findByText("Create an account")).toBeOnTheScreen();
});

it("rejects a short new password", async () => {
  await renderApp({ route: { name: "ChangePassword" } });

  await fillField("New password", "short");
  await pressControl("button", "Send code");

  expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
});

it("says when the college can change again", async () => {
  const user = { createdAt: 0, collegeChangedAt: Date.now() };

  await renderApp({ route: { name: "ChangeCollege" }, user });

  expect(screen.getByText(/You can change again on/)).toBeOnTheScreen();
});
