import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BREAKPOINTS, type Tone} from '../../constants/theme';
import {useScaledWindowWidth} from '../../hooks/useScaledWindowWidth';
import {useAppSelector} from '../../store/hooks';
import {selectConnectionStatus, type ConnectionStatus} from '../../store/slices/connectionSlice';
import {selectProfile} from '../../store/slices/sessionSlice';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {BrandGradient} from '../common/BrandGradient';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';

const CONNECTION_TONES: Record<ConnectionStatus, Tone> = {
  live: 'success',
  connecting: 'secondary',
  offline: 'warning',
};

export function HomeHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasSiteIcon = useScaledWindowWidth() >= BREAKPOINTS.compact;
  const profile = useAppSelector(selectProfile);
  const connectionStatus = useAppSelector(selectConnectionStatus);
  return (
    <View className="flex-row items-center py-2 pl-4 pr-1">
      {hasSiteIcon && (
        <View className="mr-2.5 h-11 w-11 items-center justify-center overflow-hidden rounded-full">
          <BrandGradient />
          <Icon name="office-building-outline" color="on-primary" />
        </View>
      )}
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {profile?.site?.name}
        </AppText>
        <View className="flex-row items-center gap-2">
          <AppText
            variant="detail"
            className="shrink"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {profile?.name}
          </AppText>
          <View aria-live="polite">
            <Badge
              hasDot
              label={t(`home.connection.${connectionStatus}`)}
              tone={CONNECTION_TONES[connectionStatus]}
            />
          </View>
        </View>
      </View>
      <IconButton
        icon="clipboard-text-outline"
        label={t('shifts.title')}
        onPress={() => navigation.navigate('Handover')}
      />
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
