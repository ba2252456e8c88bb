/** The scanner fills its parent and runs while it is mounted. */
export interface BarcodeScannerProps {
  /** Called for each barcode of each frame, so it repeats while a barcode stays in view. */
  onScan(text: string): void;
  /** Called if the phone has no usable camera. */
  onError(): void;
}
