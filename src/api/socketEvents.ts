import type {AccessEvent, AccessPoint, Alert, Camera, Incident, Package, Visit} from './generated';

export interface ServerEvents {
  access_event(event: AccessEvent): void;
  access_point_updated(accessPoint: AccessPoint): void;
  alert(alert: Alert): void;
  camera_updated(camera: Camera): void;
  incident(incident: Incident): void;
  incident_updated(incident: Incident): void;
  package_updated(updatedPackage: Package): void;
  visit_updated(visit: Visit): void;
}

export interface ClientEvents {}
