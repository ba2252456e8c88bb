import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Visit} from '../../api/generated';
import type {Tone} from '../../constants/theme';
import {useSiteToday} from '../../hooks/useClock';
import {formatInstant, formatTimeRange} from '../../utils/siteTime';
import type {SpaceOccupancy, SpaceState} from '../../utils/spaceOccupancy';
import {Badge} from '../common/Badge';
import {Card} from '../common/Card';
import type {IconName} from '../common/Icon';
import {IconText} from '../common/IconText';
import {SummaryRow} from '../common/SummaryRow';
import {PlateTag} from '../visits/PlateTag';

export const SPACE_STATE_APPEARANCES: Record<SpaceState, {icon: IconName; tone: Tone}> = {
  free: {icon: 'parking', tone: 'success'},
  reserved: {icon: 'calendar-clock-outline', tone: 'info'},
  occupied: {icon: 'car-outline', tone: 'accent'},
  overstayed: {icon: 'car-clock', tone: 'danger'},
};

function CurrentVisitDetails({visit}: {visit: Visit}): ReactElement {
  const today = useSiteToday();
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1.5">
      {visit.plateNorm !== '' && <PlateTag plate={visit.plateNorm} />}
      <IconText icon="home-outline" text={visit.unitLabel} />
      <IconText icon="clock-outline" text={formatTimeRange(visit.startAt, visit.endAt, today)} />
    </View>
  );
}

function NextVisitDetails({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const plate = visit.plateNorm;
  if (visit.state === 'inside') {
    return <IconText icon="alert-outline" color="danger" text={t('spaces.alsoInside', {plate})} />;
  }
  const time = formatInstant(visit.startAt, today);
  return <IconText icon="calendar-arrow-right" text={t('spaces.next', {plate, time})} />;
}

export function SpaceCard({space}: {space: SpaceOccupancy}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const appearance = SPACE_STATE_APPEARANCES[space.state];
  const [firstVisit, secondVisit] = space.visits;
  const currentVisit = space.state === 'free' ? undefined : firstVisit;
  const nextVisit = currentVisit ? secondVisit : firstVisit;
  return (
    <Card
      className="gap-2.5"
      onPress={firstVisit && (() => navigation.navigate('VisitDetail', {visitId: firstVisit.id}))}>
      <SummaryRow
        {...appearance}
        title={t('parking.space', {label: space.label})}
        detail={currentVisit?.visitorName}>
        <Badge tone={appearance.tone} label={t(`spaces.state.${space.state}`)} />
      </SummaryRow>
      {currentVisit && <CurrentVisitDetails visit={currentVisit} />}
      {nextVisit && <NextVisitDetails visit={nextVisit} />}
    </Card>
  );
}
