import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { reloadOnTimeZoneChange } from "./reloadOnTimeZoneChange";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

function setTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

function emitAppState(status: string) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(status);
}

beforeEach(() => {
  jest.mocked(reloadAppAsync).mockClear();
  setTimeZone("Asia/Kolkata");
  reloadOnTimeZoneChange();
});

it("reloads when the app becomes active in another time zone", () => {
  setTimeZone("Europe/Berlin");

  emitAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("does not reload when the app becomes active in the same time zone", () => {
  emitAppState("active");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
