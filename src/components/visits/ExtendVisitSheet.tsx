import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateVisitMutation, type Visit} from '../../api/generated';
import {useClock, useSiteToday} from '../../hooks/useClock';
import {getErrorMessage} from '../../utils/errorMessages';
import {floorToMinute, formatInstant} from '../../utils/siteTime';
import {showToast} from '../../utils/toast';
import {listExtendedEndTimes} from '../../utils/visitState';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';
import {ConflictSheet, type ConflictOverride} from './ConflictSheet';

export function ExtendVisitSheet({visit, onClose}: {visit: Visit; onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const endTimes = listExtendedEndTimes(visit, useClock(floorToMinute));
  const [updateVisit, {error}] = useUpdateVisitMutation();
  const [requestedEndAt, setRequestedEndAt] = useState(visit.endAt);

  async function extendVisit(endAt: string, override?: ConflictOverride): Promise<void> {
    setRequestedEndAt(endAt);
    const result = await updateVisit({
      id: visit.id,
      patchedVisitFieldsRequest: {endAt, ...override},
    });
    if (result.error) {
      return;
    }
    const time = formatInstant(endAt, today);
    const {parkingSpaceId, parkingSpaceLabel: label} = result.data;
    if (parkingSpaceId !== null && parkingSpaceId !== visit.parkingSpaceId) {
      showToast('warning', t('visits.extend.doneWithNewSpace', {time, label}));
    } else {
      showToast('success', t('visits.extend.done', {time}));
    }
    onClose();
  }

  const choices = (
    <>
      <AppText color="secondary">
        {t(endTimes.length > 0 ? 'visits.extend.question' : 'visits.extend.limitReached')}
      </AppText>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {endTimes.map(endAt => (
        <Button
          key={endAt}
          variant="tinted"
          label={t('visits.extend.until', {time: formatInstant(endAt, today)})}
          onPress={() => extendVisit(endAt)}
        />
      ))}
    </>
  );
  return (
    <ConflictSheet
      initialSheet={{
        icon: 'clock-plus-outline',
        title: t('visits.extend.title'),
        children: choices,
      }}
      conflict={error}
      times={{startAt: visit.startAt, endAt: requestedEndAt}}
      onOverride={override => extendVisit(requestedEndAt, override)}
      onClose={onClose}
    />
  );
}
