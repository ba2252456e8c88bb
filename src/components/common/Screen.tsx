import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTENT_WIDTH_CLASSES} from '../../constants/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scrolls by itself, as a RowList does. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of a stack screen. */
export function Screen({
  title,
  headerAction,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-form-page"
      style={{paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left}}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={`flex-row items-center p-1 ${CONTENT_WIDTH_CLASSES}`}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          <AppText role="heading" variant="title" className="flex-1 text-center" numberOfLines={1}>
            {title}
          </AppText>
          <View className="min-w-12">{headerAction}</View>
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`grow gap-3 px-4 pb-4 ${CONTENT_WIDTH_CLASSES}`}>
            {children}
          </ScrollView>
        ) : (
          <View className={`flex-1 ${CONTENT_WIDTH_CLASSES}`}>{children}</View>
        )}
        {footer ? (
          <View className="border-t border-card-border">
            <View className={`gap-2 px-4 py-3 ${CONTENT_WIDTH_CLASSES}`}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
