import { CameraView, type BarcodeSettings } from "expo-camera";
import { StyleSheet } from "react-native";
import type { QrScannerProps } from "../interfaces/ImportServices";

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function QrScanner({ onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
