import type { ComponentType } from "react";

export interface QrScannerProps {
  /** Called repeatedly while a QR is in view. */
  onScan: (text: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface CalendarFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportServices {
  /** A viewfinder that fills its parent. It needs the camera permission. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Resolves to null if the user cancels. Rejects an oversized file without reading it. */
  pickCalendarFile: () => Promise<CalendarFile | null>;
  /** Opens the system share sheet. */
  shareText: (message: string) => Promise<void>;
}
