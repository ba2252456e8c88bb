import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type {BarcodeScannerProps} from '../BarcodeScanner';

// Passes, ID cards and shipping labels. Retail formats would read the product inside a package.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'qr-code',
  'pdf-417',
  'code-128',
  'code-39',
  'data-matrix',
  'itf',
];

export function BarcodeScanner({onScan, onError}: BarcodeScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The PDF417 of an ID card is too dense for a preview-sized frame.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => barcodes.forEach(({rawValue}) => rawValue && onScan(rawValue)),
    onError,
  });

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      isActive
      device={device}
      outputs={[output]}
      onError={onError}
    />
  );
}
