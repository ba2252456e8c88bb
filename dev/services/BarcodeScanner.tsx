export function BarcodeScanner(): null {
  return null;
}
