import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTENT_WIDTH_CLASSES} from '../../constants/theme';
import {ThemeScope} from '../../providers/ThemeProvider';

interface CallLayoutProps {
  header: ReactNode;
  picture: ReactNode;
  banners: ReactNode;
  /** Always on screen. The other parts scroll when they do not fit. */
  controls: ReactNode;
}

/** The dark frame of the call screen. In landscape, `picture` and `banners` form a second column. */
export function CallLayout({header, picture, banners, controls}: CallLayoutProps): ReactElement {
  const {top, right, bottom, left} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-page">
      <StatusBar barStyle="light-content" />
      <View
        className="flex-1 flex-row gap-4 p-4"
        style={{marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left}}>
        {isLandscape && (
          <View className="flex-1 gap-2">
            {picture}
            {banners}
          </View>
        )}
        <View className={isLandscape ? 'w-2/5 min-w-64 gap-2' : 'flex-1 gap-4 pb-2'}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName={`grow gap-3 ${CONTENT_WIDTH_CLASSES}`}>
            {header}
            {!isLandscape && picture}
            {!isLandscape && banners}
          </ScrollView>
          <View className={`gap-4 ${CONTENT_WIDTH_CLASSES}`}>{controls}</View>
        </View>
      </View>
    </ThemeScope>
  );
}
