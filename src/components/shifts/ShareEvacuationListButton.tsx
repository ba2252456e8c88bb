import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Share} from 'react-native';

import type {Site} from '../../api/generated';
import {selectVisitsInside} from '../../store/collections/visits';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {getServerTimeMs} from '../../store/sessionThunks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {formatEvacuationList} from '../../utils/evacuationList';
import {showToast} from '../../utils/toast';
import {Button} from '../common/Button';

export function ShareEvacuationListButton({site}: {site: Site}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const visits = useAppSelector(selectVisitsInside);
  const isOffline = useAppSelector(selectIsOffline);

  function shareList(): void {
    const title = t('shifts.evacuation.title');
    const nowMs = dispatch(getServerTimeMs());
    const message = formatEvacuationList(visits, {site, nowMs, isOffline});
    Share.share({title, message}, {subject: title, dialogTitle: title}).catch(() =>
      showToast('warning', t('shifts.evacuation.shareFailed')),
    );
  }

  return (
    <Button
      variant="outline"
      icon="share-variant-outline"
      label={t('shifts.evacuation.share')}
      onPress={shareList}
    />
  );
}
