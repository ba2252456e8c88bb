import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {LINING_NUMERALS} from '../components/common/AppText';
import {Icon, type IconName} from '../components/common/Icon';
import {HomeHeader} from '../components/home/HomeHeader';
import {OfflineBanner} from '../components/offline/OfflineBanner';
import {UnreadShiftNotes} from '../components/shifts/UnreadShiftNotes';
import {CONTENT_WIDTH_CLASSES, FONT_FAMILIES} from '../constants/theme';
import {useTheme} from '../providers/ThemeProvider';
import {AccessScreen} from '../screens/access/AccessScreen';
import {AlertsScreen} from '../screens/alerts/AlertsScreen';
import {CamerasScreen} from '../screens/cameras/CamerasScreen';
import {PackagesScreen} from '../screens/packages/PackagesScreen';
import {VisitsScreen} from '../screens/visits/VisitsScreen';
import {selectUnresolvedIncidentCount} from '../store/collections/incidents';
import {useAppSelector} from '../store/hooks';
import type {TabParams} from '../types/routes';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Visits: 'account-multiple-outline',
  Packages: 'package-variant-closed',
  Access: 'door',
  Cameras: 'cctv',
  Alerts: 'bell-outline',
};

function renderTabLayout({children}: PropsWithChildren): ReactElement {
  return <View className={`flex-1 ${CONTENT_WIDTH_CLASSES}`}>{children}</View>;
}

function buildIconOption(name: keyof TabParams): BottomTabNavigationOptions['tabBarIcon'] {
  return ({focused}) => <Icon name={TAB_ICONS[name]} color={focused ? 'accent' : 'secondary'} />;
}

export function HomeTabs(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const incidentCount = useAppSelector(selectUnresolvedIncidentCount);
  const badgeOptions: BottomTabNavigationOptions = {
    tabBarBadge: incidentCount,
    tabBarBadgeStyle: [
      styles.label,
      {backgroundColor: colors['danger-solid'], color: colors['on-primary']},
    ],
    tabBarAccessibilityLabel: t('alerts.tabLabel', {count: incidentCount}),
  };
  return (
    <View
      className="flex-1 bg-page"
      style={{paddingTop: top, paddingRight: right, paddingLeft: left}}>
      <View className={CONTENT_WIDTH_CLASSES}>
        <HomeHeader />
        <OfflineBanner />
        <UnreadShiftNotes />
      </View>
      <Tabs.Navigator
        screenLayout={renderTabLayout}
        screenOptions={({route}) => ({
          headerShown: false,
          title: t(`home.tabs.${route.name}`),
          tabBarIcon: buildIconOption(route.name),
          tabBarHideOnKeyboard: true,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
        })}>
        <Tabs.Screen name="Visits" component={VisitsScreen} />
        <Tabs.Screen name="Packages" component={PackagesScreen} />
        <Tabs.Screen name="Access" component={AccessScreen} />
        <Tabs.Screen name="Cameras" component={CamerasScreen} />
        <Tabs.Screen
          name="Alerts"
          component={AlertsScreen}
          options={incidentCount > 0 ? badgeOptions : undefined}
        />
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {...LINING_NUMERALS, fontFamily: FONT_FAMILIES.semibold, fontSize: 12},
});
