import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Package} from '../../api/generated';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconText} from '../common/IconText';
import {NotSentBadge} from '../offline/NotSentBadge';
import {PackageStateBadge} from './PackageStateBadge';

export function PackageSummaryCard({parcel}: {parcel: Package}): ReactElement {
  const {t} = useTranslation();
  const {carrier, description, storageLocation, trackingNumber} = parcel;
  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText variant="title" className="shrink grow">
          {carrier || t('packages.noCarrier')}
        </AppText>
        <NotSentBadge subjectId={parcel.id} />
        <PackageStateBadge state={parcel.state} />
      </View>
      {description !== '' && <AppText color="secondary">{description}</AppText>}
      {storageLocation !== '' && (
        <IconText
          icon="archive-outline"
          text={t('packages.storedAt', {location: storageLocation})}
        />
      )}
      {trackingNumber !== '' && <IconText icon="barcode" text={trackingNumber} />}
    </Card>
  );
}
