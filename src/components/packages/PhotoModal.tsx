import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCanShowModal} from '../../hooks/useCanShowModal';
import {ThemeScope} from '../../providers/ThemeProvider';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

interface PhotoModalProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function PhotoModal({title, onClose, children}: PhotoModalProps): ReactElement {
  const {t} = useTranslation();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const canShowModal = useCanShowModal();
  return (
    <Modal
      visible={canShowModal}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <ThemeScope scheme="dark" className="flex-1 bg-page">
        <StatusBar barStyle="light-content" />
        <View
          className="flex-1"
          style={{paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left}}>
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
