import {render, screen} from '@testing-library/react-native';
import {useCameraDevice, useObjectOutput} from 'react-native-vision-camera';

import {BarcodeScanner} from './BarcodeScanner.ios';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: (object: object) => 'value' in object,
  useCameraDevice: jest.fn(() => ({id: 'back'})),
  useObjectOutput: jest.fn(),
}));

it('reports the text of each barcode that has one', () => {
  const onScan = jest.fn();
  render(<BarcodeScanner onScan={onScan} onError={jest.fn()} />);

  jest
    .mocked(useObjectOutput)
    .mock.lastCall?.[0].onObjectsScanned?.([{value: undefined}, {value: 'LINTEL:C4F7HK'}] as never);

  expect(onScan.mock.calls).toEqual([['LINTEL:C4F7HK']]);
});

it('renders nothing until a back camera is available', () => {
  jest.mocked(useCameraDevice).mockReturnValueOnce(undefined);

  render(<BarcodeScanner onScan={jest.fn()} onError={jest.fn()} />);

  expect(screen.toJSON()).toBeNull();
});
