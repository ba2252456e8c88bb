import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MAX_FONT_SCALES} from '../../constants/theme';
import {AppText} from '../common/AppText';

export function PlateTag({plate}: {plate: string}): ReactElement {
  return (
    <View className="rounded-badge border-[1.5px] border-foreground px-1.5">
      <AppText
        variant="label"
        className="tracking-widest"
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {plate}
      </AppText>
    </View>
  );
}
