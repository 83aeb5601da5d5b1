import { useEffect } from "react";
import type { QrScannerProps } from "../../client/src/interfaces/ImportServices";

/** Shows no picture. `dispatchEvent(new CustomEvent("previewQrScan", { detail: text }))` scans. */
export function PreviewQrScanner({ onScan }: QrScannerProps) {
  useEffect(() => {
    function handleScan(event: Event) {
      if (event instanceof CustomEvent) onScan(String(event.detail));
    }
    addEventListener("previewQrScan", handleScan);
    return () => removeEventListener("previewQrScan", handleScan);
  }, [onScan]);

  return null;
}
