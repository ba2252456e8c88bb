import {useWindowDimensions} from 'react-native';

/** Returns the window's width divided by the font scale, so large text selects a narrow layout. */
export function useScaledWindowWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}
