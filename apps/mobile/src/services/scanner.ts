/** A viewfinder for QR codes. It asks for the camera itself, and explains a refusal. */
export interface ScannerProps {
  /** Called once for a code, however long it stays in view. */
  onScan: (code: string) => void;
  /** A new code that is held up meanwhile is read when the pause ends. */
  isPaused: boolean;
}
