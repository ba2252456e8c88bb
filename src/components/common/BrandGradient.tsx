import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {GRADIENT_COLORS} from '../../constants/theme';

/** Fills its parent, which must hide overflow to clip it. */
export function BrandGradient({isUnderText}: {isUnderText?: boolean}): ReactElement {
  const gradientId = useId();
  const startColor = isUnderText ? GRADIENT_COLORS.startUnderText : GRADIENT_COLORS.start;
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={GRADIENT_COLORS.end} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
