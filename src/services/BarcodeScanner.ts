export interface BarcodeScannerProps {}
