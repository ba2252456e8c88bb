import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import type {Resident} from '../../api/generated';
import {showToast} from '../../utils/toast';
import {IconButton} from '../common/IconButton';

export function CallResidentButton({resident}: {resident: Resident}): ReactElement {
  const {t} = useTranslation();

  function openDialer(): void {
    Linking.openURL(`tel:${resident.phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast('warning', t('common.cannotDial', {phone: resident.phone})),
    );
  }

  return (
    <IconButton
      variant="tinted"
      icon="phone-outline"
      label={t('common.call', {name: resident.name})}
      onPress={openDialer}
    />
  );
}
