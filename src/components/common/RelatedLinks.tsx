import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectActiveCameras} from '../../store/collections/cameras';
import {useAppSelector} from '../../store/hooks';
import {TintedRow} from './TintedRow';

interface RelatedLinksProps {
  cameraId?: string | null;
  incidentId?: string | null;
  visitId?: string | null;
}

/** Renders a row that opens each given item. */
export function RelatedLinks({cameraId, incidentId, visitId}: RelatedLinksProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const camera = useAppSelector(selectActiveCameras).find(({id}) => id === cameraId);
  return (
    <>
      {incidentId && (
        <TintedRow
          icon="alert-outline"
          title={t('access.detail.viewIncident')}
          onPress={() => navigation.navigate('IncidentDetail', {incidentId})}
        />
      )}
      {visitId && (
        <TintedRow
          icon="account-outline"
          title={t('access.detail.viewVisit')}
          onPress={() => navigation.navigate('VisitDetail', {visitId})}
        />
      )}
      {camera && (
        <TintedRow
          icon="cctv"
          title={t('access.watchLive')}
          detail={camera.name}
          onPress={() => navigation.navigate('CameraPlayer', {cameraId: camera.id})}
        />
      )}
    </>
  );
}
