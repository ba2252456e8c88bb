import {render, screen} from '@testing-library/react-native';
import {useCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {BarcodeScanner} from './BarcodeScanner.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(() => ({id: 'back'})),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

it('reports the text of each barcode that has one', () => {
  const onScan = jest.fn();
  render(<BarcodeScanner onScan={onScan} onError={jest.fn()} />);

  jest
    .mocked(useBarcodeScannerOutput)
    .mock.lastCall?.[0].onBarcodeScanned([
      {rawValue: undefined},
      {rawValue: 'LINTEL:C4F7HK'},
    ] as never);

  expect(onScan.mock.calls).toEqual([['LINTEL:C4F7HK']]);
});

it('renders nothing until a back camera is available', () => {
  jest.mocked(useCameraDevice).mockReturnValueOnce(undefined);

  render(<BarcodeScanner onScan={jest.fn()} onError={jest.fn()} />);

  expect(screen.toJSON()).toBeNull();
});
