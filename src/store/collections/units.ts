import type {Unit} from '../../api/generated';
import {createCollection} from './createCollection';

export const units = createCollection<Unit>({resource: 'units'});
