import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Visit} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {formatTimeRange} from '../../utils/siteTime';
import {getNextMovement, MOVEMENT_ICONS} from '../../utils/visitState';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {IconText} from '../common/IconText';
import {NotSentBadge} from '../offline/NotSentBadge';
import type {MovementPrompt} from './MovementSheet';
import {ParkingSummary} from './ParkingSummary';
import {VisitStateBadge} from './VisitStateBadge';

interface VisitCardProps {
  visit: Visit;
  onQuickAction?(prompt: MovementPrompt): void;
}

export const VisitCard = memo(({visit, onQuickAction}: VisitCardProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSiteToday();
  const movement = onQuickAction && getNextMovement(visit);
  return (
    <View>
      <Card
        className="gap-1"
        onPress={() => navigation.navigate('VisitDetail', {visitId: visit.id})}>
        <View className="flex-row items-start gap-2">
          <AppText variant="heading" className="flex-1" numberOfLines={2}>
            {visit.visitorName || t('visits.erasedName')}
          </AppText>
          <VisitStateBadge visit={visit} />
        </View>
        <View className={`justify-center gap-1.5 ${movement ? 'min-h-12 pr-14' : ''}`}>
          <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
            <IconText icon="home-outline" text={visit.unitLabel} />
            <IconText
              icon="clock-outline"
              text={formatTimeRange(visit.startAt, visit.endAt, today)}
            />
            <NotSentBadge subjectId={visit.id} />
          </View>
          {visit.needsParking && <ParkingSummary visit={visit} />}
        </View>
      </Card>
      {movement && (
        <View className="absolute bottom-3 right-3.5">
          <IconButton
            variant="tinted"
            icon={MOVEMENT_ICONS[movement]}
            label={t(`visits.${movement}.actionFor`, {name: visit.visitorName})}
            onPress={() => onQuickAction({visit, movement})}
          />
        </View>
      )}
    </View>
  );
});
