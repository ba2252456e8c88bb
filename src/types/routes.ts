import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Visit} from '../api/generated';

export type TabParams = {
  Visits: undefined;
  Packages: undefined;
  Access: undefined;
  Cameras: undefined;
  Alerts: undefined;
};

export type StackParams = {
  SignIn: undefined;
  NotConfigured: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  NewVisit: {visitor: Visit} | undefined;
  /** `visit` is the snapshot against which the form computes its changes. */
  EditVisit: {visit: Visit};
  VisitDetail: {visitId: string};
  ScanPass: undefined;
  Parking: undefined;
  NewPackage: undefined;
  PackageDetail: {packageId: string};
  PendingWrites: undefined;
  EditPendingWrite: {sequence: number};
  AccessEventDetail: {eventId: string};
  CameraPlayer: {cameraId: string};
  CallDetail: {callId: string};
  NewIncident: undefined;
  IncidentDetail: {incidentId: string};
  Unit: {unitId: string};
  Handover: undefined;
  Settings: undefined;
  SiteSetup: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
