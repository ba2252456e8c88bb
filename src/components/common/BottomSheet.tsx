import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTENT_WIDTH_CLASSES, type Tone} from '../../constants/theme';
import {useCanShowModal} from '../../hooks/useCanShowModal';
import {ThemeScope, useTheme} from '../../providers/ThemeProvider';
import {TouchBlocker} from '../../providers/TouchBlockerProvider';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {IconCircle} from './IconCircle';

export interface BottomSheetProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  tone?: Tone;
  /** A backdrop tap then dismisses only the keyboard. */
  hasUnsavedInput?: boolean;
  onClose(): void;
}

/**
 * Visible while it is mounted and useCanShowModal() is true. `children` unmount while it is hidden,
 * as during a call, so the caller must hold their input state.
 */
export function BottomSheet({
  title,
  icon,
  tone,
  hasUnsavedInput = false,
  onClose,
  children,
}: BottomSheetProps): ReactElement | null {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const canShowModal = useCanShowModal();
  if (!canShowModal) {
    return null;
  }
  return (
    <Modal
      isVisible
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationInTiming={200}
      backdropOpacity={0.5}
      onBackdropPress={hasUnsavedInput ? Keyboard.dismiss : onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, {paddingTop: top, paddingRight: right, paddingLeft: left}]}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        className={`shrink ${CONTENT_WIDTH_CLASSES}`}>
        <ThemeScope scheme={scheme} className="shrink rounded-t-sheet bg-card">
          <View className="flex-row items-center gap-3 pb-2 pl-4 pr-1 pt-3">
            <IconCircle icon={icon} tone={tone} />
            <AppText role="heading" variant="title" className="flex-1" numberOfLines={4}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{marginBottom: bottom}}
            contentContainerClassName="gap-3 px-4 pb-4">
            {children}
          </ScrollView>
        </ThemeScope>
      </KeyboardAvoidingView>
      <TouchBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({modal: {margin: 0, justifyContent: 'flex-end'}});
