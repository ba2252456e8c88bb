import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Package} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {formatInstant} from '../../utils/siteTime';
import {SectionTitle} from '../common/SectionTitle';
import {TintedRow} from '../common/TintedRow';

export function PackageTimeline({parcel}: {parcel: Package}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  return (
    <View className="gap-2">
      <SectionTitle title={t('packages.timeline.title')} />
      {parcel.deliveredAt !== null && (
        <TintedRow
          icon="package-variant-closed-check"
          tone="success"
          title={
            parcel.receivedBy === ''
              ? t('packages.states.delivered')
              : t('packages.timeline.delivered', {name: parcel.receivedBy})
          }
          detail={parcel.deliveredByName}
          time={formatInstant(parcel.deliveredAt, today)}
        />
      )}
      <TintedRow
        icon="package-variant-closed"
        title={t('packages.timeline.received')}
        detail={parcel.handledByName}
        time={formatInstant(parcel.receivedAt, today)}
      />
    </View>
  );
}
