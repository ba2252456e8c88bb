import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetProfileQuery} from '../../api/generated';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {Button} from '../../components/common/Button';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signOut} from '../../store/sessionThunks';
import {selectSite} from '../../store/slices/sessionSlice';
import {showErrorToast, showToast} from '../../utils/toast';

export function NotConfiguredScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectSite);
  // A fetched profile updates the session, and the navigator leaves this screen by itself.
  const {refetch} = useGetProfileQuery(undefined, {refetchOnMountOrArgChange: true});

  async function recheckSite(): Promise<void> {
    const {data: profile, error} = await refetch();
    if (error) {
      showErrorToast(error);
    } else if (!profile?.site?.configured) {
      showToast('warning', t('auth.notConfigured.stillWaiting'));
    }
  }

  return (
    <AuthLayout
      title={t('auth.notConfigured.title')}
      subtitle={
        site ? t('auth.notConfigured.site', {site: site.name}) : t('auth.notConfigured.noSite')
      }>
      <Button icon="refresh" label={t('common.retry')} onPress={recheckSite} />
      <Button variant="outline" label={t('auth.signOut')} onPress={() => dispatch(signOut())} />
    </AuthLayout>
  );
}
