import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  isScannedCode,
  useCameraDevice,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type {BarcodeScannerProps} from '../BarcodeScanner';

// The equivalents of BARCODE_FORMATS in BarcodeScanner.android.tsx.
const BARCODE_TYPES: ScannedObjectType[] = [
  'qr',
  'pdf-417',
  'code-128',
  'code-39',
  'data-matrix',
  'interleaved-2-of-5',
];

/** Decodes with AVFoundation. react-native.config.js excludes ML Kit from the iOS build. */
export function BarcodeScanner({onScan, onError}: BarcodeScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(({value}) => value && onScan(value)),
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
