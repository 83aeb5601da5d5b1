import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createDeviceState } from "./createDeviceState";

jest.useFakeTimers();

function emitConnection(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });
}

it("turns off the reachability check, which calls a third-party host", () => {
  createDeviceState();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it("goes offline when the connection stays lost", () => {
  const deviceState = createDeviceState();

  emitConnection(false);
  jest.runAllTimers();

  expect(deviceState.getState().isOnline).toBe(false);
});

it("stays online during a handover between networks", () => {
  const deviceState = createDeviceState();
  const onlineStates: boolean[] = [];
  deviceState.subscribe(({ isOnline }) => onlineStates.push(isOnline));

  emitConnection(false);
  jest.advanceTimersByTime(1000);
  emitConnection(true);
  jest.runAllTimers();

  expect(onlineStates).toEqual([true]);
});

it.each([true, null])("is online without a delay when isConnected becomes %s", (isConnected) => {
  const deviceState = createDeviceState();
  deviceState.setState({ isOnline: false });

  emitConnection(isConnected);

  expect(deviceState.getState().isOnline).toBe(true);
});

it.each([
  ["background", false],
  ["inactive", true],
  ["active", true],
])("maps the app state %s to isForeground %s", (status, expected) => {
  const deviceState = createDeviceState();
  deviceState.setState({ isForeground: !expected });

  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);

  expect(deviceState.getState().isForeground).toBe(expected);
});
