import { ApiError } from "@quadmate/common/api/ApiError";
import { DAY_MS } from "@quadmate/common/dates/durations";
import { PAIRING_CODE_LIFETIME_MS, type PairedDevice } from "@quadmate/common/pairing/pairedDevice";
import { act, screen } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";
import { createTestServices } from "../../../test/createTestServices";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import type { DeviceState } from "../../interfaces/CoreServices";

const DEVICE: PairedDevice = {
  id: "device-1",
  userId: "asha",
  label: "Safari on macOS",
  state: "approved",
  createdAt: Date.now() - 5 * DAY_MS,
  lastSeen: Date.now() - 3 * DAY_MS,
  expiresAt: Date.now() + DAY_MS,
};

const callApi = jest.fn();

beforeEach(() => {
  callApi.mockReset().mockResolvedValue({ code: "K7QM2XRD", deviceId: "device-2" });
});

async function renderScreen(devices: PairedDevice[] = [], isOnline = true) {
  const deviceState = createStore<DeviceState>(() => ({ isOnline, isForeground: true }));
  await renderApp({
    route: { name: "PairComputer" },
    cachedQueries: { pairedDevices: devices },
    services: { deviceState, backend: { ...createTestServices().backend, callApi } },
  });
  return deviceState;
}

describe("PairComputerScreen", () => {
  it("shows the code with its countdown", async () => {
    await renderScreen();

    expect(await screen.findByText("K7QM-2XRD")).toBeOnTheScreen();
    expect(screen.getByText(/expires in (5:00|4:\d\d)/)).toBeOnTheScreen();
  });

  it("offers a new code once the first has expired", async () => {
    const deviceState = await renderScreen();
    await screen.findByText("K7QM-2XRD");
    callApi.mockResolvedValue({ code: "AAAA1111", deviceId: "device-3" });

    act(() => deviceState.setState({ isForeground: false }));
    const nowSpy = jest
      .spyOn(Date, "now")
      .mockReturnValue(new Date().getTime() + PAIRING_CODE_LIFETIME_MS);
    act(() => deviceState.setState({ isForeground: true }));
    await pressControl("button", "Get a new code");
    nowSpy.mockRestore();

    expect(await screen.findByText("AAAA-1111")).toBeOnTheScreen();
  });

  it("retries a failed request for a code", async () => {
    callApi.mockRejectedValue(new ApiError("timeout", "no response"));
    await renderScreen();
    await screen.findByText(/took too long/);
    callApi.mockResolvedValue({ code: "AAAA1111", deviceId: "device-3" });

    await pressControl("button", "Try again");

    expect(await screen.findByText("AAAA-1111")).toBeOnTheScreen();
  });

  it("lists the stored computers while offline", async () => {
    await renderScreen([DEVICE], false);

    expect(await screen.findByText(/^Last seen/)).toBeOnTheScreen();
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  it.each([
    ["Approve", "approvePairing"],
    ["Decline", "revokePairing"],
  ])("answers a pending request with %s", async (label, operation) => {
    await renderScreen([{ ...DEVICE, state: "pending" }]);
    await screen.findByText("Pair Safari on macOS?");

    await pressControl("button", label);

    expect(callApi).toHaveBeenCalledWith(operation, { deviceId: DEVICE.id });
  });

  it("revokes a computer after confirmation", async () => {
    await renderScreen([DEVICE]);

    await pressControl("button", "Unpair Safari on macOS");
    await pressControl("button", "Unpair");

    expect(callApi).toHaveBeenCalledWith("revokePairing", { deviceId: DEVICE.id });
  });
});
