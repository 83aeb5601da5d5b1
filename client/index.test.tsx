import { fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { pressControl } from "./test/pressControl";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

const FUNCTIONS_URL = "https://functions.quadmate.test";
const fetchMock = jest.fn().mockRejectedValue(new TypeError("Network request failed"));

beforeAll(async () => {
  globalThis.fetch = fetchMock;
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-entry-point",
    EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
    EXPO_PUBLIC_FUNCTIONS_URL: FUNCTIONS_URL,
  });
  await import("./index");
});

afterEach(() => fetchMock.mockClear());

async function launchApp() {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<RootComponent />);
  return screen.findByRole("button", { name: "Create an account" });
}

it("mounts on Welcome", async () => {
  expect(await launchApp()).toBeOnTheScreen();
});

it("sends no request at launch", async () => {
  await launchApp();

  expect(fetchMock).not.toHaveBeenCalled();
});

it("sends a sign-up to the configured backend and nowhere else", async () => {
  await launchApp();
  await pressControl("button", "Create an account");
  fireEvent.changeText(await screen.findByLabelText("E-mail"), "asha@iitb.ac.in");
  fireEvent.changeText(screen.getByLabelText("Password"), "a long password");

  await pressControl("button", "Continue");
  await screen.findByRole("alert");

  expect(fetchMock.mock.calls.map(([url]) => url)).toEqual([`${FUNCTIONS_URL}/handleApiRequest`]);
});
