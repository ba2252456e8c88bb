import type {CSSProperties, KeyboardEvent, ReactElement} from 'react';

import type {BarcodeScannerProps} from '../../src/services/BarcodeScanner';

const INPUT_STYLE: CSSProperties = {margin: 'auto', width: '55%', padding: 12, borderRadius: 10};

export function BarcodeScanner({onScan}: BarcodeScannerProps): ReactElement {
  function scanOnEnter(event: KeyboardEvent<HTMLTextAreaElement>): void {
    if (event.key === 'Enter') {
      event.preventDefault();
      onScan(event.currentTarget.value);
    }
  }

  return (
    <textarea
      aria-label="Barcode text"
      placeholder="Paste a barcode’s text and press Enter"
      rows={3}
      style={INPUT_STYLE}
      onKeyDown={scanOnEnter}
    />
  );
}
