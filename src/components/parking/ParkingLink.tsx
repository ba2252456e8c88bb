import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useSpaceOccupancies} from '../../hooks/useSpaceOccupancies';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

/** Shows the count of free spaces and opens the Parking screen. A site without spaces has none. */
export function ParkingLink(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {occupancies} = useSpaceOccupancies();

  if (occupancies.length === 0) {
    return null;
  }
  const freeCount = occupancies.filter(({state}) => state === 'free').length;
  const availability = t('spaces.freeCount', {count: freeCount});
  return (
    <Pressable
      role="button"
      aria-label={t('parking.title')}
      aria-valuetext={availability}
      onPress={() => navigation.navigate('Parking')}
      className="mb-2 min-h-12 flex-row items-center gap-2.5 rounded-button bg-tint-10 px-3 py-2 active:opacity-70">
      <Icon name="car-outline" size={20} color="accent" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="label">{t('parking.title')}</AppText>
        <AppText variant="label" color={freeCount > 0 ? 'accent' : 'danger'}>
          {availability}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="muted" />
    </Pressable>
  );
}
