import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {AccessEventDetailScreen} from '../screens/access/AccessEventDetailScreen';
import {IncidentDetailScreen} from '../screens/alerts/IncidentDetailScreen';
import {NewIncidentScreen} from '../screens/alerts/NewIncidentScreen';
import {NotConfiguredScreen} from '../screens/auth/NotConfiguredScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CallDetailScreen} from '../screens/calls/CallDetailScreen';
import {CameraPlayerScreen} from '../screens/cameras/CameraPlayerScreen';
import {EditPendingWriteScreen} from '../screens/offline/EditPendingWriteScreen';
import {PendingWritesScreen} from '../screens/offline/PendingWritesScreen';
import {NewPackageScreen} from '../screens/packages/NewPackageScreen';
import {PackageDetailScreen} from '../screens/packages/PackageDetailScreen';
import {ParkingScreen} from '../screens/parking/ParkingScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SiteSetupScreen} from '../screens/settings/SiteSetupScreen';
import {HandoverScreen} from '../screens/shifts/HandoverScreen';
import {UnitScreen} from '../screens/units/UnitScreen';
import {EditVisitScreen} from '../screens/visits/EditVisitScreen';
import {NewVisitScreen} from '../screens/visits/NewVisitScreen';
import {ScanPassScreen} from '../screens/visits/ScanPassScreen';
import {VisitDetailScreen} from '../screens/visits/VisitDetailScreen';
import {useAppSelector} from '../store/hooks';
import {selectProfile, selectSiteKey} from '../store/slices/sessionSlice';
import type {StackParams} from '../types/routes';
import {HomeTabs} from './HomeTabs';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack(): ReactElement {
  const isSignedIn = useAppSelector(state => selectProfile(state) !== null);
  const hasConfiguredSite = useAppSelector(selectSiteKey) !== null;
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {isSignedIn && !hasConfiguredSite && (
        <Stack.Screen name="NotConfigured" component={NotConfiguredScreen} />
      )}
      {hasConfiguredSite && (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="NewVisit" component={NewVisitScreen} />
          <Stack.Screen name="EditVisit" component={EditVisitScreen} />
          <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
          <Stack.Screen name="ScanPass" component={ScanPassScreen} />
          <Stack.Screen name="Parking" component={ParkingScreen} />
          <Stack.Screen name="NewPackage" component={NewPackageScreen} />
          <Stack.Screen name="PackageDetail" component={PackageDetailScreen} />
          <Stack.Screen name="PendingWrites" component={PendingWritesScreen} />
          <Stack.Screen name="EditPendingWrite" component={EditPendingWriteScreen} />
          <Stack.Screen name="AccessEventDetail" component={AccessEventDetailScreen} />
          <Stack.Screen name="CameraPlayer" component={CameraPlayerScreen} />
          <Stack.Screen name="CallDetail" component={CallDetailScreen} />
          <Stack.Screen name="NewIncident" component={NewIncidentScreen} />
          <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
          <Stack.Screen name="Unit" component={UnitScreen} />
          <Stack.Screen name="Handover" component={HandoverScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SiteSetup" component={SiteSetupScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
