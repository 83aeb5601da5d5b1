import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Share } from "react-native";
import { createImportServices } from "./createImportServices";

const { QrScanner, shareText } = createImportServices();

function renderScanner() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<QrScanner {...handlers} />);
  return { ...handlers, camera: screen.UNSAFE_getByType(CameraView) };
}

it("scans only QR codes", () => {
  const { camera } = renderScanner();

  expect(camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ["qr"] });
});

it("reports the text of a scanned code", () => {
  const { camera, onScan } = renderScanner();

  fireEvent(camera, "barcodeScanned", { type: "qr", data: "ABCD2345" });

  expect(onScan).toHaveBeenCalledWith("ABCD2345");
});

it("reports a camera that fails to start", () => {
  const { camera, onError } = renderScanner();

  fireEvent(camera, "mountError", { message: "camera is in use" });

  expect(onError).toHaveBeenCalledTimes(1);
});

it("shares text through the system's share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });

  await shareText("ABCD-2345");

  expect(share).toHaveBeenCalledWith({ message: "ABCD-2345" });
});
