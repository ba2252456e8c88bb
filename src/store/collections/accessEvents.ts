import type {AccessEvent} from '../../api/generated';
import {createFeed} from './createFeed';

export const accessEventFeed = createFeed<AccessEvent>({resource: 'access-events'}, ({at}) => at);
