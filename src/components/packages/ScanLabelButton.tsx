import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {parseTrackingBarcode, type TrackingBarcode} from '../../utils/trackingNumber';
import type {ButtonVariant} from '../common/Button';
import {ScanButton} from '../scanning/ScanButton';

interface ScanLabelButtonProps {
  label: string;
  variant?: ButtonVariant;
  onScan(barcode: TrackingBarcode): void;
}

export function ScanLabelButton({
  label,
  variant = 'tinted',
  onScan,
}: ScanLabelButtonProps): ReactElement {
  const {t} = useTranslation();

  function handleScan(text: string): boolean {
    const barcode = parseTrackingBarcode(text);
    if (barcode) {
      onScan(barcode);
    }
    return barcode !== null;
  }

  return (
    <ScanButton
      icon="barcode-scan"
      label={label}
      hint={t('packages.scanHint')}
      variant={variant}
      onScan={handleScan}
    />
  );
}
