import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRequestTestRingMutation} from '../../api/generated';
import {useServices} from '../../providers/ServicesProvider';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {preferencesChanged, selectPreferences} from '../../store/slices/preferencesSlice';
import {showErrorToast, showToast} from '../../utils/toast';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {Toggle} from '../common/Toggle';

export function RingingCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {deliversInBackground} = useServices().pushService;
  const {keepsScreenOn} = useAppSelector(selectPreferences);
  const [requestTestRing] = useRequestTestRingMutation();

  async function startTestRing(): Promise<void> {
    const {error} = await requestTestRing();
    if (error) {
      showErrorToast(error);
    } else {
      showToast('warning', t(`settings.ringing.${deliversInBackground ? 'lockNow' : 'keepOpen'}`));
    }
  }

  return (
    <Card className="gap-2">
      {!deliversInBackground && (
        <Notice
          tone="info"

          message={t('settings.ringing.foregroundOnly')}
        />
      )}
      <Button
        variant="tinted"
        icon="phone-ring-outline"
        label={t('calls.testRing')}
        onPress={startTestRing}
      />
      <AppText variant="detail">{t('settings.ringing.testRingHelp')}</AppText>
      <Toggle
        label={t('settings.ringing.keepScreenOn')}
        value={keepsScreenOn}
        onChange={value => dispatch(preferencesChanged({keepsScreenOn: value}))}
      />
      <AppText variant="detail" className="-mt-1">
        {t('settings.ringing.keepScreenOnHelp')}
      </AppText>
    </Card>
  );
}
