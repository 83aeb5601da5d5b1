import { Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { createSupportServices } from "./createSupportServices";
import { resizePhoto } from "./media/resizePhoto";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("./media/resizePhoto");

const VIEW = {} as View;
const services = createSupportServices();

it("reads the app version from the app config", () => {
  expect(services.appVersion).toBe("1.2.3");
});

it("names the operating system", () => {
  expect(services.systemVersion).toMatch(Platform.OS === "ios" ? /^iOS / : /^Android /);
});

it("captures a view to memory, not to a file", async () => {
  await services.captureView(VIEW);

  expect(captureRef).toHaveBeenCalledWith(VIEW, expect.objectContaining({ result: "data-uri" }));
});

it("saves a capture as a resized photo", async () => {
  await services.saveCapture("data:image/jpeg;base64,AAAA");

  expect(resizePhoto).toHaveBeenCalledWith("data:image/jpeg;base64,AAAA", {});
});
