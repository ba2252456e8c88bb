import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Tone} from '../../constants/theme';
import type {CallResult, EndedCall} from '../../store/calls/types';
import {AppText} from '../common/AppText';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';

const APPEARANCES: Record<CallResult, {icon: IconName; tone: Tone}> = {
  answeredElsewhere: {icon: 'phone-check', tone: 'success'},
  connectionLost: {icon: 'phone-alert', tone: 'warning'},
  ended: {icon: 'phone-hangup', tone: 'accent'},
  mediaFailed: {icon: 'phone-alert', tone: 'warning'},
  missed: {icon: 'phone-missed', tone: 'danger'},
  testPassed: {icon: 'phone-check', tone: 'success'},
};

export function CallResultPanel({endedCall}: {endedCall: EndedCall}): ReactElement {
  const {t} = useTranslation();
  const {call, result} = endedCall;
  return (
    <View
      aria-live="polite"
      className="flex-1 items-center justify-center gap-4 rounded-sheet bg-card p-6">
      <IconCircle isLarge {...APPEARANCES[result]} />
      <AppText variant="title" className="text-center">
        {result === 'answeredElsewhere' && call.answeredByName
          ? t('calls.answeredBy', {name: call.answeredByName})
          : t(`calls.result.${result}`)}
      </AppText>
    </View>
  );
}
