import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CallLog} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {useFeed} from '../../hooks/useFeed';
import {callLogs} from '../../store/collections/callLogs';
import {formatInstant} from '../../utils/siteTime';
import {EmptyState} from '../common/EmptyState';
import {RowList} from '../common/RowList';
import {TintedRow} from '../common/TintedRow';
import {getCallAppearance} from './callAppearance';

function CallRow({call}: {call: CallLog}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSiteToday();
  const {icon, tone, label} = getCallAppearance(call);
  const outcome =
    call.outcome === 'answered' && call.answeredByName
      ? t('calls.answeredBy', {name: call.answeredByName})
      : label;
  return (
    <TintedRow
      icon={icon}
      tone={tone}
      title={call.intercomName}
      detail={call.doorOpened ? `${outcome}\n${t('calls.doorOpened')}` : outcome}
      time={formatInstant(call.startedAt, today)}
      onPress={() => navigation.navigate('CallDetail', {callId: call.id})}
    />
  );
}

function renderCallRow(call: CallLog): ReactElement {
  return <CallRow call={call} />;
}

export function CallHistoryList(): ReactElement {
  const {t} = useTranslation();
  const {rows, status} = useFeed<CallLog>(callLogs.query);
  return (
    <RowList
      items={rows}
      renderRow={renderCallRow}
      status={status}
      emptyState={
        <EmptyState
          icon="phone-outline"
          title={t('calls.history.emptyTitle')}
          message={t('calls.history.emptyMessage')}
        />
      }
    />
  );
}
