import { MAX_CALENDAR_BYTES } from "@quadmate/common/calendar/calendarLimits";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { pickCalendarFile } from "./pickCalendarFile";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

function mockPickedFile(text: string, size: number) {
  const file = {
    size,
    bytes: jest.fn(async () => Uint8Array.from(Buffer.from(text))),
    delete: jest.fn(),
  };
  jest.mocked(File).mockReturnValue(file);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "term.ics", uri: "file:///cache/term.ics", lastModified: 0 }],
  });
  return file;
}

it("reads the file as UTF-8", async () => {
  mockPickedFile("Mécanique", 10);

  expect(await pickCalendarFile()).toEqual({ name: "term.ics", text: "Mécanique" });
});

it("deletes the picker's copy", async () => {
  const file = mockPickedFile("", 0);

  await pickCalendarFile();

  expect(file.delete).toHaveBeenCalled();
});

it("rejects an oversized file without reading it", async () => {
  const file = mockPickedFile("", MAX_CALENDAR_BYTES + 1);

  await expect(pickCalendarFile()).rejects.toMatchObject({ reason: "calendarTooLarge" });
  expect(file.bytes).not.toHaveBeenCalled();
});

it("resolves to null when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickCalendarFile()).toBeNull();
});
