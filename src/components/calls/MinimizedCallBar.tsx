import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {ActiveCall} from '../../store/calls/types';
import {useAppDispatch} from '../../store/hooks';
import {activeCallChanged} from '../../store/slices/callSlice';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {CallStatusText} from './CallStatusText';

export function MinimizedCallBar({activeCall}: {activeCall: ActiveCall}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {right, bottom, left} = useSafeAreaInsets();
  return (
    <View
      className="bg-success-solid"
      style={{paddingRight: right, paddingBottom: bottom, paddingLeft: left}}>
      <Pressable
        role="button"
        aria-label={t('calls.returnToCall')}
        onPress={() => dispatch(activeCallChanged({isMinimized: false}))}
        className="min-h-12 flex-row items-center gap-3 px-4 active:opacity-70">
        <Icon name={activeCall.isMuted ? 'microphone-off' : 'phone-in-talk'} color="on-primary" />
        <AppText
          variant="strong"
          color="on-primary"
          className="flex-1"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {activeCall.call.intercomName}
        </AppText>
        <CallStatusText activeCall={activeCall} color="on-primary" />
        <Icon name="chevron-up" color="on-primary" />
      </Pressable>
    </View>
  );
}
