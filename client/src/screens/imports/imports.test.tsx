import { createSharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { getStringAsync } from "expo-clipboard";
import { Linking, Share } from "react-native";
import {
  buildAllDayLines,
  buildCalendar,
  buildMeetingLines,
} from "../../../../dev/fixtures/buildCalendar";
import { buildSlot, buildSubject, buildTerm } from "../../../../dev/fixtures/buildRecords";
import { createTestServices } from "../../../test/createTestServices";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import type { PermissionState } from "../../interfaces/MediaServices";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const SHARED = createSharedTimetable(buildTerm(), [buildSubject()], [buildSlot()]);

function createBackend(response: unknown) {
  return { ...createTestServices().backend, callApi: jest.fn().mockResolvedValue(response) };
}

function renderScanner(state: PermissionState, answer = state, response: unknown = SHARED) {
  const cameraPermission = { getState: async () => state, request: async () => answer };
  return renderApp({
    route: { name: "ScanTimetable" },
    services: { cameraPermission, backend: createBackend(response) },
  });
}

async function scanQr(data: string) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  await act(async () => camera.props.onBarcodeScanned({ data }));
}

async function chooseCalendarFile(text: string) {
  const pickCalendarFile = async () => ({ name: "term.ics", bytes: Buffer.from(text) });
  const session = await renderApp({
    route: { name: "CalendarImport" },
    services: { pickCalendarFile },
  });
  await pressControl("button", "Choose a file");
  return session;
}

describe("sharing", () => {
  it("sends the code through the share sheet", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await renderApp({
      route: { name: "ShareTimetable" },
      records: {
        terms: { save: [buildTerm()] },
        subjects: { save: [buildSubject()] },
        classSlots: { save: [buildSlot()] },
      },
      services: { backend: createBackend({ code: "K7QM4XWD", expiresAt: Date.now() }) },
    });

    await pressControl("button", "Send the code");

    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/K7QM-4XWD$/) });
  });
});

describe("scanning", () => {
  it("imports a scanned timetable after asking for the camera", async () => {
    const { records } = await renderScanner("undetermined", "granted");

    await scanQr("K7QM-4XWD");
    await pressControl("button", "Add to my timetable");

    expect(records.listRecords("subjects")).toMatchObject([{ name: "Algorithms" }]);
  });

  it("asks again for a denied camera", async () => {
    await renderScanner("denied", "granted");

    await pressControl("button", "Allow the camera");

    expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();
  });

  it("opens the phone's settings for a permanently denied camera", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderScanner("blocked");

    await pressControl("button", "Open phone settings");

    expect(openSettings).toHaveBeenCalled();
  });

  it("pastes the code out of a whole message", async () => {
    jest.mocked(getStringAsync).mockResolvedValue("Get my timetable on Quadmate. Code: K7QM-4XWD");
    await renderScanner("blocked");

    await pressControl("button", "Paste");

    expect(screen.getByLabelText("Timetable code")).toHaveDisplayValue("K7QM-4XWD");
  });

  it("asks for an update when the copy has a newer version", async () => {
    await renderScanner("granted", "granted", { version: 2 });

    await scanQr("K7QM-4XWD");

    expect(await screen.findByText("Update Quadmate to open this timetable.")).toBeOnTheScreen();
  });
});

describe("calendar import", () => {
  it("imports an entry as the kind that the student picks", async () => {
    const { records } = await chooseCalendarFile(
      buildCalendar([
        buildMeetingLines({ title: "Algebra", date: "2027-01-04" }),
        buildAllDayLines("Pongal", "2027-01-15"),
      ]),
    );

    fireEvent.press(await screen.findByRole("tab", { name: "Tasks and days off" }));
    await pressControl("button", "Change the type of Pongal");
    fireEvent.press(await screen.findByRole("radio", { name: /Day off/ }));
    await pressControl("button", "Import");

    expect(records.listRecords("holidays")).toMatchObject([{ date: "2027-01-15", name: "Pongal" }]);
  });

  it("names an unreadable event in the preview", async () => {
    await chooseCalendarFile(
      buildCalendar([
        buildMeetingLines({ title: "Algebra", date: "2027-01-04" }),
        buildMeetingLines({ title: "Optics", date: "2027-02-30" }),
      ]),
    );

    expect(await screen.findByText("1 unreadable event left out")).toBeOnTheScreen();
    expect(screen.getByText("Optics")).toBeOnTheScreen();
  });

  it("names the cause for a file that is not a calendar", async () => {
    await chooseCalendarFile("%PDF-1.7");

    expect(await screen.findByText(/That file isn’t a calendar/)).toBeOnTheScreen();
  });
});
