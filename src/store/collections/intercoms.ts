import type {Intercom} from '../../api/generated';
import {createCollection} from './createCollection';

export const intercoms = createCollection<Intercom>({resource: 'intercoms'});
