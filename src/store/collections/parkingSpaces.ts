import type {ParkingSpace} from '../../api/generated';
import {createCollection} from './createCollection';

export const parkingSpaces = createCollection<ParkingSpace>({resource: 'parking-spaces'});
