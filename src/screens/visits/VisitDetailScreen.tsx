import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {OpenLinkedDoorButton} from '../../components/access/OpenLinkedDoorButton';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {QueryFallback} from '../../components/common/QueryFallback';
import {Screen} from '../../components/common/Screen';
import {UnitCard} from '../../components/units/UnitCard';
import {DeleteVisitButton} from '../../components/visits/DeleteVisitButton';
import {MovementButton} from '../../components/visits/MovementButton';
import {VisitorCard} from '../../components/visits/VisitorCard';
import {VisitParkingCard} from '../../components/visits/VisitParkingCard';
import {VisitTimeline} from '../../components/visits/VisitTimeline';
import {useVisit} from '../../hooks/useVisit';
import type {ScreenProps} from '../../types/routes';
import {getNextMovement} from '../../utils/visitState';

export function VisitDetailScreen({navigation, route}: ScreenProps<'VisitDetail'>): ReactElement {
  const {t} = useTranslation();
  const {visit, error, refetch} = useVisit(route.params.visitId);
  if (!visit) {
    return (
      <Screen title={t('visits.detailTitle')}>
        <QueryFallback error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const movement = getNextMovement(visit);
  const editButton = visit.state !== 'cancelled' && (
    <IconButton
      icon="pencil-outline"
      label={t('visits.edit')}
      onPress={() => navigation.navigate('EditVisit', {visit})}
    />
  );
  const footer = movement ? (
    <>
      {/* The key discards an entry's conflict sheet if another phone marks the entry. */}
      <MovementButton key={`${visit.id}:${movement}`} visit={visit} movement={movement} />
      <OpenLinkedDoorButton needsParking={visit.needsParking} />
    </>
  ) : (
    <Button
      variant="outline"
      icon="account-plus-outline"
      label={t('visits.registerAgain')}
      onPress={() => navigation.push('NewVisit', {visitor: visit})}
    />
  );

  return (
    <Screen title={t('visits.detailTitle')} headerAction={editButton} footer={footer}>
      <VisitorCard visit={visit} />
      <UnitCard unitId={visit.unitId} unitLabel={visit.unitLabel} />
      {visit.needsParking && <VisitParkingCard visit={visit} />}
      {/* The key refetches the timeline's events whenever the server changes the visit. */}
      <VisitTimeline key={visit.updatedAt} visit={visit} />
      {visit.state === 'expected' && <DeleteVisitButton visit={visit} />}
    </Screen>
  );
}
