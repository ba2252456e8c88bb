import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AlertList} from '../../components/alerts/AlertList';
import {IncidentList} from '../../components/alerts/IncidentList';
import {CallHistoryList} from '../../components/calls/CallHistoryList';
import {ChipGroup} from '../../components/common/ChipGroup';
import {IconButton} from '../../components/common/IconButton';
import {selectUnresolvedIncidentCount} from '../../store/collections/incidents';
import {useAppSelector} from '../../store/hooks';

type AlertFilter = 'all' | 'incidents' | 'calls';

export function AlertsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const incidentCount = useAppSelector(selectUnresolvedIncidentCount);
  const [filter, setFilter] = useState<AlertFilter>('all');

  function openNewIncident(): void {
    navigation.navigate('NewIncident');
  }

  return (
    <>
      <View className="flex-row items-center gap-2 pb-2 pr-4">
        <View className="flex-1">
          <ChipGroup
            isScrollable
            options={[
              {value: 'all', label: t('alerts.filters.all')},
              {value: 'incidents', label: t('alerts.filters.incidents'), count: incidentCount},
              {value: 'calls', label: t('alerts.filters.calls')},
            ]}
            selectedValue={filter}
            onSelect={setFilter}
          />
        </View>
        <IconButton
          variant="primary"
          icon="plus"
          label={t('incidents.report.action')}
          onPress={openNewIncident}
        />
      </View>
      {filter === 'all' && <AlertList onReportIncident={openNewIncident} />}
      {filter === 'incidents' && <IncidentList onReportIncident={openNewIncident} />}
      {filter === 'calls' && <CallHistoryList />}
    </>
  );
}
