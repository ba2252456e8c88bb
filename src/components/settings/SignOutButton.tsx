import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signOut} from '../../store/sessionThunks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {selectQueueEntries} from '../../store/slices/queueSlice';
import {Button} from '../common/Button';
import {ConfirmSheet} from '../common/ConfirmSheet';
import {Notice} from '../common/Notice';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const queuedCount = useAppSelector(state => selectQueueEntries(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="logout"
        label={t('auth.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="logout"
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.confirm')}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}>
          {isOffline && <Notice tone="warning" message={t('settings.signOut.offline')} />}
          {queuedCount > 0 && (
            <Notice tone="info" message={t('settings.signOut.queued', {count: queuedCount})} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
