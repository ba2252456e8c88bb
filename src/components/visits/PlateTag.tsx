import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../common/AppText';

export function PlateTag({plate}: {plate: string}): ReactElement {
  return (
    <View className="rounded-badge border-[1.5px] border-foreground px-1.5">
      <AppText variant="label" className="tracking-widest" maxFontSizeMultiplier={1.5}>
        {plate}
      </AppText>
    </View>
  );
}
