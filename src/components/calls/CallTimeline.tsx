import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CallLog} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import {selectTimezone} from '../../store/slices/sessionSlice';
import {formatCallDuration} from '../../utils/callDuration';
import {toSiteTime} from '../../utils/siteTime';
import {Timeline} from '../common/Timeline';
import {TintedRow} from '../common/TintedRow';

export function CallTimeline({call}: {call: CallLog}): ReactElement {
  const {t} = useTranslation();
  const timezone = useAppSelector(selectTimezone);
  const {startedAt, answeredAt, answeredByName, endedAt, endReason} = call;
  const duration =
    answeredAt && endedAt && formatCallDuration(Date.parse(endedAt) - Date.parse(answeredAt));

  function formatExactTime(timestamp: string): string {
    return toSiteTime(timestamp, timezone).format('HH:mm:ss');
  }

  return (
    <Timeline>
      {answeredAt !== null && (
        <TintedRow
          icon="phone-check-outline"
          tone="success"
          title={t('calls.outcome.answered')}
          detail={answeredByName}
          time={formatExactTime(answeredAt)}
        />
      )}
      {endedAt !== null && endReason !== null && (
        <TintedRow
          icon="phone-hangup-outline"
          tone={call.outcome === 'missed' ? 'danger' : 'secondary'}
          title={t(`calls.endReason.${endReason}`)}
          detail={duration && t('calls.detail.duration', {duration})}
          time={formatExactTime(endedAt)}
        />
      )}
      <TintedRow
        icon="phone-ring-outline"
        title={t('calls.detail.rang')}
        time={formatExactTime(startedAt)}
      />
    </Timeline>
  );
}
