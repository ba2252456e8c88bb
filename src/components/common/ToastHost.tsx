import type {ReactElement} from 'react';
import {View} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTENT_WIDTH_CLASSES} from '../../constants/theme';
import type {ToastTone} from '../../utils/toast';
import {Notice} from './Notice';

function Toast({title, tone}: {title?: string; tone?: ToastTone}): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View className={`p-2 ${CONTENT_WIDTH_CLASSES}`} style={{marginTop: top}}>
      {title && tone ? (
        <Notice
          tone={tone}
          message={title}
          icon={tone === 'success' ? 'check-circle' : 'alert-circle'}
        />
      ) : null}
    </View>
  );
}

/** Renders the toasts of showToast(). */
export function ToastHost(): ReactElement {
  return <NotifierRoot Component={Toast} />;
}
