import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from './AppText';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {Button} from './Button';

interface ConfirmSheetProps extends BottomSheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <AppText color="secondary">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
