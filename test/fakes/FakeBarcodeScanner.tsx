export function FakeBarcodeScanner(): null {
  return null;
}
