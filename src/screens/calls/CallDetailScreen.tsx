import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetCallLogQuery, type CallLog} from '../../api/generated';
import {getCallAppearance} from '../../components/calls/callAppearance';
import {CallTimeline} from '../../components/calls/CallTimeline';
import {Badge} from '../../components/common/Badge';
import {Card} from '../../components/common/Card';
import {QueryFallback} from '../../components/common/QueryFallback';
import {RelatedLinks} from '../../components/common/RelatedLinks';
import {Screen} from '../../components/common/Screen';
import {SummaryHeading} from '../../components/common/SummaryHeading';
import {useSiteToday} from '../../hooks/useClock';
import type {ScreenProps} from '../../types/routes';
import {formatDayAndTime} from '../../utils/siteTime';

function CallSummaryCard({call}: {call: CallLog}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const {icon, tone, label} = getCallAppearance(call);
  return (
    <Card className="gap-3">
      <SummaryHeading
        icon={icon}
        tone={tone}
        title={call.intercomName}
        detail={formatDayAndTime(call.startedAt, today)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Badge tone={tone} label={label} />
        <Badge
          tone={call.doorOpened ? 'accent' : 'secondary'}
          label={t(call.doorOpened ? 'calls.doorOpened' : 'calls.doorNotOpened')}
        />
      </View>
    </Card>
  );
}

export function CallDetailScreen({route}: ScreenProps<'CallDetail'>): ReactElement {
  const {t} = useTranslation();
  const {
    currentData: call,
    error,
    refetch,
  } = useGetCallLogQuery({id: route.params.callId}, {refetchOnMountOrArgChange: true});

  return (
    <Screen title={t('calls.detail.title')}>
      {call ? (
        <>
          <CallSummaryCard call={call} />
          <RelatedLinks cameraId={call.cameraId} />
          <CallTimeline call={call} />
        </>
      ) : (
        <QueryFallback error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
