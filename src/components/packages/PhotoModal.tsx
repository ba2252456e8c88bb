import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemeScope} from '../../providers/ThemeProvider';
import {useAppSelector} from '../../store/hooks';
import {selectCanShowModal} from '../../store/selectCanShowModal';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

interface PhotoModalProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function PhotoModal({title, onClose, children}: PhotoModalProps): ReactElement {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const canShowModal = useAppSelector(selectCanShowModal);
  return (
    <Modal visible={canShowModal} statusBarTranslucent onRequestClose={onClose}>
      <ThemeScope scheme="dark" className="flex-1 bg-page">
        <View className="flex-1" style={{paddingTop: top, paddingBottom: bottom}}>
          <View className="flex-row items-center py-1 pl-4 pr-1">
            <AppText role="heading" variant="title" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </ThemeScope>
    </Modal>
  );
}
