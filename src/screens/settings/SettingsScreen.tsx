import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/common/AppText';
import {BrandGradient} from '../../components/common/BrandGradient';
import {Screen} from '../../components/common/Screen';
import {SectionTitle} from '../../components/common/SectionTitle';
import {TintedRow} from '../../components/common/TintedRow';
import {PermissionRows} from '../../components/settings/PermissionRows';
import {PreferenceChips} from '../../components/settings/PreferenceChips';
import {RingingCard} from '../../components/settings/RingingCard';
import {SignOutButton} from '../../components/settings/SignOutButton';
import {useAppSelector} from '../../store/hooks';
import {selectProfile, selectServerUrl} from '../../store/slices/sessionSlice';
import type {ScreenProps} from '../../types/routes';
import {formatServerUrl} from '../../utils/serverUrl';
import {getInitials, joinDetails} from '../../utils/text';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement | null {
  const {t} = useTranslation();
  const profile = useAppSelector(selectProfile);
  const serverUrl = useAppSelector(selectServerUrl);
  if (!profile?.site) {
    return null;
  }
  return (
    <Screen title={t('settings.title')} footer={<SignOutButton />}>
      <View className="items-center py-2">
        <View className="h-20 w-20 items-center justify-center overflow-hidden rounded-full">
          <BrandGradient isUnderText />
          <AppText aria-hidden variant="display" color="on-primary" allowFontScaling={false}>
            {getInitials(profile.name)}
          </AppText>
        </View>
        <AppText variant="title" className="pt-2 text-center">
          {profile.name}
        </AppText>
        <AppText variant="detail" className="w-full text-center">
          {joinDetails(t(`settings.role.${profile.role}`), profile.email)}
        </AppText>
      </View>
      <TintedRow
        icon="office-building-outline"
        title={profile.site.name}
        detail={joinDetails(profile.site.timezone, formatServerUrl(serverUrl))}
      />
      {profile.role === 'admin' && (
        <TintedRow
          icon="tune-variant"
          title={t('settings.setup.title')}
          onPress={() => navigation.navigate('SiteSetup')}
        />
      )}
      <SectionTitle title={t('settings.permissions.title')} />
      <PermissionRows />
      <SectionTitle title={t('settings.thisPhone')} />
      <RingingCard />
      <PreferenceChips />
    </Screen>
  );
}
