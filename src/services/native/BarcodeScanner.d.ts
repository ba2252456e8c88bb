import type {ReactElement} from 'react';

import type {BarcodeScannerProps} from '../BarcodeScanner';

/** Metro resolves this module to BarcodeScanner.android.tsx or BarcodeScanner.ios.tsx. */
export function BarcodeScanner(props: BarcodeScannerProps): ReactElement | null;
