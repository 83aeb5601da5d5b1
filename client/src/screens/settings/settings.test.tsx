import { fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { openBrowserAsync } from "expo-web-browser";
import { MemoryStorage } from "../../../../dev/fakes/MemoryStorage";
import { buildCrashRecord } from "../../../../dev/fixtures/buildBugReport";
import { SUSPENSION } from "../../../../dev/fixtures/buildUser";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import { renderScreenLayout, Stack } from "../../routes/stack";
import type { Session } from "../../services/session/Session";
import { CRASH_LOG_KEY, listCrashRecords } from "../../services/support/crashLog";
import { getTabCaptureStore } from "../../services/support/tabCapture";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const CAPTURE_URI = "data:image/jpeg;base64,AAAA";
const CRASH_RECORD = buildCrashRecord();

function createStorageWithCrash(): MemoryStorage {
  return new MemoryStorage(new Map([[CRASH_LOG_KEY, JSON.stringify([CRASH_RECORD])]]));
}

function listQueuedPayloads(session: Session): unknown[] {
  return session.outbox.state.getState().items.map(({ payload }) => payload);
}

async function submitReport(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("What went wrong?"), text);
  await pressControl("button", "Send report");
}

describe("Settings", () => {
  it("opens while the capture of the tab is still running", async () => {
    await renderApp({
      services: { captureView: () => new Promise(() => undefined), appVersion: "2.3.4" },
    });

    await pressControl("button", "Profile and settings");

    expect(screen.getByText("Quadmate 2.3.4")).toBeOnTheScreen();
  });

  it("discards the capture when it closes", async () => {
    const session = await renderApp({
      services: { captureView: () => Promise.resolve(CAPTURE_URI) },
    });
    await pressControl("button", "Profile and settings");
    expect(getTabCaptureStore(session).getState().dataUri).toBe(CAPTURE_URI);

    screen.unmount();

    expect(getTabCaptureStore(session).getState().dataUri).toBeNull();
  });

  it("ignores a second press on Sign out while changes are syncing", async () => {
    const { sync } = await renderApp({ route: { name: "Settings" } });
    const pushNow = jest.spyOn(sync, "pushNow").mockReturnValue(new Promise(() => undefined));

    fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
    fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

    expect(pushNow).toHaveBeenCalledTimes(1);
  });
});

describe("ReportBug", () => {
  it("attaches neither the capture nor crash records by default", async () => {
    const session = await renderApp({
      services: {
        captureView: () => Promise.resolve(CAPTURE_URI),
        keyValueStorage: createStorageWithCrash(),
      },
    });
    await pressControl("button", "Profile and settings");
    await pressControl("button", "Report a bug");
    expect(screen.getByText("The tab you were on")).toBeOnTheScreen();

    await submitReport(" It froze ");

    expect(listQueuedPayloads(session)).toMatchObject([
      { text: "It froze", attachment: null, crashRecords: [] },
    ]);
  });

  it("attaches a screenshot from the photo library", async () => {
    const file = new File(Paths.cache, "screenshot.jpg");
    file.write("JPEG");
    const photo = { uri: file.uri, mimeType: "image/jpeg", width: 390, height: 844 };
    const session = await renderApp({
      route: { name: "ReportBug" },
      services: { pickPhoto: () => Promise.resolve(photo) },
    });

    await pressControl("button", /^Choose from library/);
    await submitReport("It froze");

    expect(listQueuedPayloads(session)).toMatchObject([
      { attachment: { width: 390, height: 844 } },
    ]);
  });

  it("cannot be sent while the screenshot is being resized", async () => {
    await renderApp({
      route: { name: "ReportBug" },
      services: { pickPhoto: () => new Promise(() => undefined) },
    });

    fireEvent.press(screen.getByRole("button", { name: /^Choose from library/ }));

    expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
  });

  it("includes crash records on request", async () => {
    const session = await renderApp({
      route: { name: "ReportBug" },
      services: { keyValueStorage: createStorageWithCrash() },
    });

    await pressControl("switch", /Include 1 crash record/);
    await submitReport("It froze");

    expect(listQueuedPayloads(session)).toMatchObject([{ crashRecords: [CRASH_RECORD] }]);
  });

  it("rejects a blank description", async () => {
    const session = await renderApp({ route: { name: "ReportBug" } });

    await submitReport("  ");

    expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
    expect(listQueuedPayloads(session)).toEqual([]);
  });

  it("offers no screenshot to a suspended user, who cannot upload", async () => {
    await renderApp({
      route: { name: "ReportBug" },
      user: SUSPENSION,
    });

    expect(screen.getByRole("button", { name: "Send report" })).toBeEnabled();
    expect(screen.queryByText("Choose from library")).toBeNull();
  });
});

describe("crash records", () => {
  function CrashingScreen(): never {
    throw new RangeError("see you at 6");
  }

  it("records the screen whose error boundary caught an error", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const { services } = await renderApp({
      element: (
        <Stack.Navigator screenLayout={renderScreenLayout}>
          <Stack.Screen name="Tabs" component={CrashingScreen} />
        </Stack.Navigator>
      ),
    });
    consoleError.mockRestore();

    expect(screen.getByText("This screen hit a problem")).toBeOnTheScreen();
    expect(await listCrashRecords(services.keyValueStorage)).toMatchObject([
      { screenName: "Tabs", errorName: "RangeError" },
    ]);
  });

  it("deletes the records after confirmation", async () => {
    const keyValueStorage = createStorageWithCrash();
    await renderApp({ route: { name: "CrashRecords" }, services: { keyValueStorage } });

    await pressControl("button", "Delete all records");
    await pressControl("button", "Delete");

    expect(await screen.findByText("No crash records")).toBeOnTheScreen();
    expect(await listCrashRecords(keyValueStorage)).toEqual([]);
  });
});

describe("Policies", () => {
  it("opens a policy in the in-app browser", async () => {
    const { backend } = await renderApp({ route: { name: "Policies" } });

    await pressControl("link", /Community rules/);

    expect(openBrowserAsync).toHaveBeenCalledWith(
      `${backend.functionsUrl}/handlePolicyRequest/community`,
      expect.anything(),
    );
  });
});

describe("LicenseList", () => {
  it("opens the notices of the college data", async () => {
    await renderApp({ route: { name: "LicenseList" } });

    await pressControl("button", /College directory/);

    expect(await screen.findByText(/Copyright \(c\) 2014-2025 Hipo/)).toBeOnTheScreen();
  });
});
