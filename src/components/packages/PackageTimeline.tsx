import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Package} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {formatInstant} from '../../utils/siteTime';
import {Timeline} from '../common/Timeline';
import {TintedRow} from '../common/TintedRow';

export function PackageTimeline({parcel}: {parcel: Package}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  return (
    <Timeline>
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
    </Timeline>
  );
}
