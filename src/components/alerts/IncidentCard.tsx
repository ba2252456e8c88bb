import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {Incident} from '../../api/generated';
import type {Tone} from '../../constants/theme';
import {useSiteToday} from '../../hooks/useClock';
import {describeIncidentWithTime} from '../../utils/incidents';
import {joinDetails} from '../../utils/text';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {IconCircle} from '../common/IconCircle';
import {AcknowledgeButton} from './AcknowledgeButton';

const STATE_TONES: Record<Incident['state'], Tone> = {
  open: 'danger',
  acknowledged: 'warning',
  resolved: 'success',
};

export const IncidentCard = memo(({incident}: {incident: Incident}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSiteToday();
  const {id, state} = incident;
  const {icon, tone, title, detail} = describeIncidentWithTime(incident, today);
  const borderClass = state === 'open' ? 'border-danger-solid' : 'border-card-border';
  return (
    <View className={`rounded-card border bg-card ${borderClass}`}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('IncidentDetail', {incidentId: id})}
        className="flex-row items-center gap-3 p-3.5 active:opacity-70">
        <IconCircle icon={icon} tone={tone} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="strong" className="max-w-full grow">
              {title}
            </AppText>
            <Badge tone={STATE_TONES[state]} label={t(`incidents.state.${state}`)} />
          </View>
          <AppText variant="detail">{detail}</AppText>
        </View>
      </Pressable>
      {state === 'open' && (
        <View className="px-3.5 pb-3.5">
          {/* The key keeps a recycled cell from inheriting another incident's spinner. */}
          <AcknowledgeButton
            key={id}
            incidentId={id}
            accessibilityLabel={t('incidents.acknowledge.named', {
              summary: joinDetails(title, detail),
            })}
          />
        </View>
      )}
    </View>
  );
});
