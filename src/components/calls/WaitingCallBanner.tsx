import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {callAnswered, callDeclined, selectWaitingCall} from '../../store/slices/callSlice';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

export function WaitingCallBanner(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const call = useAppSelector(selectWaitingCall);
  if (!call) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-card bg-tint-20 py-2 pl-3.5 pr-2">
      <View className="flex-1">
        <AppText variant="caption" color="accent" maxFontSizeMultiplier={1.3}>
          {t('calls.waiting')}
        </AppText>
        <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {call.intercomName}
        </AppText>
      </View>
      <IconButton
        icon="phone-hangup"
        variant="danger"
        label={t('calls.declineWaiting', {intercom: call.intercomName})}
        onPress={() => dispatch(callDeclined(call.id))}
      />
      <IconButton
        icon="phone"
        variant="primary"
        label={t('calls.answerWaiting', {intercom: call.intercomName})}
        onPress={() => dispatch(callAnswered(call.id))}
      />
    </View>
  );
}
