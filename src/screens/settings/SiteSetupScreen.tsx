import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetSiteSetupQuery} from '../../api/generated';
import {Notice} from '../../components/common/Notice';
import {QueryFallback} from '../../components/common/QueryFallback';
import {Screen} from '../../components/common/Screen';
import {StatTile} from '../../components/common/StatTile';
import {useAppSelector} from '../../store/hooks';
import {selectServerUrl, selectSite} from '../../store/slices/sessionSlice';
import {formatServerUrl} from '../../utils/serverUrl';

const TILES = [
  {resource: 'doors', icon: 'door'},
  {resource: 'cameras', icon: 'cctv'},
  {resource: 'intercoms', icon: 'doorbell-video'},
  {resource: 'parkingSpaces', icon: 'parking'},
  {resource: 'units', icon: 'home-outline'},
] as const;

export function SiteSetupScreen(): ReactElement {
  const {t} = useTranslation();
  const site = useAppSelector(selectSite);
  const address = `${formatServerUrl(useAppSelector(selectServerUrl))}/console`;
  const {
    data: counts,
    error,
    refetch,
  } = useGetSiteSetupQuery(site ? {id: site.id} : skipToken, {refetchOnMountOrArgChange: true});
  return (
    <Screen title={t('settings.setup.title')}>
      {counts ? (
        <View className="flex-row flex-wrap gap-2.5">
          {TILES.map(({resource, icon}) => (
            <StatTile
              key={resource}
              icon={icon}
              label={t(`settings.setup.${resource}`)}
              count={counts[resource]}
            />
          ))}
        </View>
      ) : (
        <QueryFallback error={error} onRetry={refetch} />
      )}
      <Notice tone="accent" icon="monitor" message={t('settings.setup.help', {address})} />
    </Screen>
  );
}
