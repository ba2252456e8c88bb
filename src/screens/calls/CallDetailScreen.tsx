import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetCallLogQuery, type CallLog} from '../../api/generated';
import {getCallAppearance} from '../../components/calls/callAppearance';
import {CallTimeline} from '../../components/calls/CallTimeline';
import {Badge} from '../../components/common/Badge';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {QueryFallback} from '../../components/common/QueryFallback';
import {Screen} from '../../components/common/Screen';
import {SummaryRow} from '../../components/common/SummaryRow';
import {useSiteToday} from '../../hooks/useClock';
import type {ScreenProps} from '../../types/routes';
import {formatDayAndTime} from '../../utils/siteTime';

function CallSummaryCard({call}: {call: CallLog}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const {icon, tone, label} = getCallAppearance(call);
  return (
    <Card className="gap-3">
      <SummaryRow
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

export function CallDetailScreen({navigation, route}: ScreenProps<'CallDetail'>): ReactElement {
  const {t} = useTranslation();
  const {
    currentData: call,
    error,
    refetch,
  } = useGetCallLogQuery({id: route.params.callId}, {refetchOnMountOrArgChange: true});
  const cameraId = call?.cameraId;
  return (
    <Screen
      title={t('calls.detail.title')}
      footer={
        cameraId && (
          <Button
            icon="cctv"
            label={t('calls.detail.viewCamera')}
            onPress={() => navigation.navigate('CameraPlayer', {cameraId})}
          />
        )
      }>
      {call ? (
        <>
          <CallSummaryCard call={call} />
          <CallTimeline call={call} />
        </>
      ) : (
        <QueryFallback error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
