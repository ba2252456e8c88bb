import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Rect} from 'react-native-svg';

import {useTheme} from '../../providers/ThemeProvider';
import {AppText} from '../common/AppText';
import {BrandGradient} from '../common/BrandGradient';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  footer?: ReactNode;
}

export function AuthLayout({title, subtitle, footer, children}: AuthLayoutProps): ReactElement {
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    <View
      className="flex-1 overflow-hidden bg-page"
      style={{paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left}}>
      <View className="absolute -left-28 -top-32 h-72 w-72 rounded-full bg-tint-30" />
      <View className="absolute -top-16 left-32 h-32 w-32 rounded-full bg-tint-10" />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-md grow self-center px-6 py-3">
          <View className="grow justify-center gap-4 py-6">
            <View className="items-center gap-1 pb-3">
              <BrandMark />
              <AppText role="heading" variant="display" color="accent" className="pt-2 text-center">
                {title}
              </AppText>
              <AppText color="secondary" className="text-center">
                {subtitle}
              </AppText>
            </View>
            {children}
          </View>
          {footer}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

function BrandMark(): ReactElement {
  const {colors} = useTheme();
  return (
    <View className="h-20 w-20 overflow-hidden rounded-sheet">
      <BrandGradient />
      <View>
        <Svg width={80} height={80} viewBox="0 0 80 80" fill={colors['on-primary']}>
          <Rect x={19} y={21} width={42} height={9} rx={3} />
          <Rect x={26} y={34} width={8} height={26} rx={3} />
          <Rect x={46} y={34} width={8} height={26} rx={3} />
        </Svg>
      </View>
    </View>
  );
}
