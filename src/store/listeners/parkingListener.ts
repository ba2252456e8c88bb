import {parkingSpaces} from '../collections/parkingSpaces';
import {persistCollection} from '../collections/persistence';
import type {SiteContext} from '../types';

export function startParkingListener(context: SiteContext): void {
  persistCollection(parkingSpaces, context);
}
