import {TextInput} from 'react-native';

import type {BarcodeScannerProps} from '../../src/services/BarcodeScanner';

export function FakeBarcodeScanner({onScan}: BarcodeScannerProps) {
  return <TextInput aria-label="Barcode text" onChangeText={onScan} />;
}
