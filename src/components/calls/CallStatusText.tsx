import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ColorName} from '../../constants/theme';
import {useClock} from '../../hooks/useClock';
import type {ActiveCall} from '../../store/calls/types';
import {formatCallDuration} from '../../utils/callDuration';
import {AppText} from '../common/AppText';

interface CallStatusTextProps {
  activeCall: ActiveCall;
  color: ColorName;
}

/** The call's duration, or the state of its media while that is not connected. */
export function CallStatusText({activeCall, color}: CallStatusTextProps): ReactElement {
  const {t} = useTranslation();
  const {connectedAtMs, isMediaConnected} = activeCall;
  const text = useClock(nowMs => {
    if (connectedAtMs === null) {
      return t('calls.connecting');
    }
    return isMediaConnected ? formatCallDuration(nowMs - connectedAtMs) : t('calls.reconnecting');
  });
  return (
    <AppText color={color} maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}
