import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Package} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {useAppSelector} from '../../store/hooks';
import {selectHasQueuedWrite} from '../../store/queue/selectors';
import {getStateChangeTime} from '../../utils/packageList';
import {formatInstant} from '../../utils/siteTime';
import {joinDetails} from '../../utils/text';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {NotSentBadge} from '../offline/NotSentBadge';
import {PackageStateBadge} from './PackageStateBadge';
import {PackageThumbnail} from './PackageThumbnail';

export const PackageCard = memo(({parcel}: {parcel: Package}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSiteToday();
  const hasQueuedWrite = useAppSelector(state => selectHasQueuedWrite(state, parcel.id));
  const isDelivered = parcel.state === 'delivered';
  const summary = joinDetails(parcel.carrier, parcel.description);

  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('PackageDetail', {packageId: parcel.id})}>
      <PackageThumbnail parcel={parcel} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="heading" className="shrink" numberOfLines={2}>
            {t('common.unit', {label: parcel.unitLabel})}
          </AppText>
          {hasQueuedWrite ? (
            <NotSentBadge subjectId={parcel.id} />
          ) : (
            <PackageStateBadge state={parcel.state} />
          )}
        </View>
        {summary !== '' && (
          <AppText variant="detail" numberOfLines={2}>
            {summary}
          </AppText>
        )}
        <AppText variant="detail">
          {joinDetails(
            isDelivered ? parcel.receivedBy : parcel.storageLocation,
            formatInstant(getStateChangeTime(parcel), today),
          )}
        </AppText>
      </View>
    </Card>
  );
});
