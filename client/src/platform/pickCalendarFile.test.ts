import { MAX_CALENDAR_BYTES } from "@quadmate/common/calendar/calendarLimits";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { pickCalendarFile } from "./pickCalendarFile";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

function mockPickedFile(size = BYTES.length) {
  const file = {
    size,
    bytes: jest.fn(async () => BYTES),
    delete: jest.fn(),
  };
  jest.mocked(File).mockReturnValue(file);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "term.ics", uri: "file:///cache/term.ics", lastModified: 0 }],
  });
  return file;
}

it("reads the file's name and bytes", async () => {
  mockPickedFile();

  expect(await pickCalendarFile()).toEqual({ name: "term.ics", bytes: BYTES });
});

it("deletes the picker's copy", async () => {
  const file = mockPickedFile();

  await pickCalendarFile();

  expect(file.delete).toHaveBeenCalled();
});

it("rejects an oversized file without reading it", async () => {
  const file = mockPickedFile(MAX_CALENDAR_BYTES + 1);

  await expect(pickCalendarFile()).rejects.toMatchObject({ reason: "calendarTooLarge" });
  expect(file.bytes).not.toHaveBeenCalled();
});

it("resolves to null when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickCalendarFile()).toBeNull();
});
