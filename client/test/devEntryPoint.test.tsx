import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "../../dev/index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "127.0.0.1:8081" } }));

it("mounts on a phone, although it imports the browser's stand-ins", async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;

  render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Create an account" })).toBeOnTheScreen();
});
