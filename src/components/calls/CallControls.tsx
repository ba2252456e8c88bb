import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ActiveCall} from '../../store/calls/types';
import {useAppDispatch} from '../../store/hooks';
import {
  activeCallChanged,
  callAnswered,
  callDeclined,
  callHungUp,
} from '../../store/slices/callSlice';
import {CallButton} from './CallButton';

export function RingingCallControls({callId}: {callId: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View className="flex-row justify-between">
      <CallButton
        icon="phone-hangup"
        label={t('calls.decline')}
        variant="reject"
        onPress={() => dispatch(callDeclined(callId))}
      />
      <CallButton
        icon="phone"
        label={t('calls.answer')}
        variant="accept"
        onPress={() => dispatch(callAnswered(callId))}
      />
    </View>
  );
}

/** Hang up is in the middle, so that a double tap on Answer cannot end the call. */
export function ActiveCallControls({activeCall}: {activeCall: ActiveCall}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isMuted, isSpeakerOn} = activeCall;
  return (
    <View className="flex-row">
      <CallButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t('calls.mute')}
        variant={isMuted ? 'switchOn' : 'switchOff'}
        onPress={() => dispatch(activeCallChanged({isMuted: !isMuted}))}
      />
      <CallButton
        icon="phone-hangup"
        label={t('calls.hangUp')}
        variant="reject"
        onPress={() => dispatch(callHungUp())}
      />
      <CallButton
        icon={isSpeakerOn ? 'volume-high' : 'volume-low'}
        label={t('calls.speaker')}
        variant={isSpeakerOn ? 'switchOn' : 'switchOff'}
        onPress={() => dispatch(activeCallChanged({isSpeakerOn: !isSpeakerOn}))}
      />
    </View>
  );
}
