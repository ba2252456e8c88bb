import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Tone} from '../../constants/theme';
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
  const profile = useAppSelector(selectProfile);
  const connectionStatus = useAppSelector(selectConnectionStatus);
  return (
    <View className="flex-row items-center py-2 pl-4 pr-1">
      <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-full">
        <BrandGradient />
        <Icon name="office-building-outline" color="on-primary" />
      </View>
      <View className="flex-1 px-2.5">
        <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {profile?.site?.name}
        </AppText>
        <AppText variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {profile?.name}
        </AppText>
      </View>
      <View aria-live="polite">
        <Badge
          hasDot
          label={t(`home.connection.${connectionStatus}`)}
          tone={CONNECTION_TONES[connectionStatus]}
        />
      </View>
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
