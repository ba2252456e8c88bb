import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCancelVisitMutation, type Visit} from '../../api/generated';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showErrorToast, showToast} from '../../utils/toast';
import {Button} from '../common/Button';
import {ConfirmSheet} from '../common/ConfirmSheet';

export function DeleteVisitButton({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const [cancelVisit] = useCancelVisitMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteVisit(): Promise<void> {
    const {error} = await cancelVisit({id: visit.id});
    setIsConfirming(false);
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast('success', t('visits.delete.done'));
    closeScreen();
  }

  return (
    <>
      <Button
        variant="dangerLink"
        icon="trash-can-outline"
        label={t('visits.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="trash-can-outline"
          tone="danger"
          title={t('visits.delete.title')}
          message={t('visits.delete.message', {name: visit.visitorName})}
          confirmLabel={t('visits.delete.confirm')}
          onConfirm={deleteVisit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
